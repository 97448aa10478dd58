import { defineEndpoints } from '../endpoint';

export const coachEndpoints = defineEndpoints({});
