import type { coachEndpoints } from '@skingrade/contract';
import type { Feature } from '../feature';
import { migration } from './allowance';
import { consult } from './consult';
import { cannedModel } from './model';

export const coach: Feature<typeof coachEndpoints> = {
  migrations: [migration],
  handlers: {
    askCoach: ({ services: { db }, account, body }) => consult(db, cannedModel(), account.id, body),
  },
};
