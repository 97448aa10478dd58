import type { coachEndpoints } from '@skingrade/contract';
import { currentReference } from '../curation/current';
import type { Feature } from '../feature';
import { migration } from './allowance';
import { consult } from './consult';
import { ruleModel } from './rule-model';
import { warmUp } from './warm-up';

export const coach: Feature<typeof coachEndpoints> = {
  migrations: [migration],
  warmUp,
  handlers: {
    askCoach: ({ services: { db }, account, body }) =>
      consult(
        db,
        ruleModel(() => currentReference(db)),
        account.id,
        body,
      ),
  },
};
