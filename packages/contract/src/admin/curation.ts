import { defineEndpoints } from '../endpoint';

export const curationEndpoints = defineEndpoints({});
