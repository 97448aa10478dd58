import { defineEndpoints } from '../endpoint';

export const referenceEndpoints = defineEndpoints({});
