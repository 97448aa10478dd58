import type { coachEndpoints } from '@skingrade/contract';
import type { Feature } from '../feature';

export const coach: Feature<typeof coachEndpoints> = {
  migrations: [],
  handlers: {},
};
