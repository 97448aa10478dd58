import type { referenceEndpoints } from '@skingrade/contract';
import type { curationEndpoints } from '@skingrade/contract/admin';
import type { Feature } from '../feature';

export const curation: Feature<typeof referenceEndpoints & typeof curationEndpoints> = {
  migrations: [],
  handlers: {},
};
