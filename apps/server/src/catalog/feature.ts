import type { catalogEndpoints } from '@skingrade/contract';
import type { adminCatalogEndpoints } from '@skingrade/contract/admin';
import type { Feature } from '../feature';

export const catalog: Feature<typeof catalogEndpoints & typeof adminCatalogEndpoints> = {
  migrations: [],
  jobs: [],
  handlers: {},
};
