import { defineEndpoints } from '../endpoint';

export const catalogEndpoints = defineEndpoints({});
