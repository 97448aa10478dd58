import { defineEndpoints } from '../endpoint';

export const adminCatalogEndpoints = defineEndpoints({});
