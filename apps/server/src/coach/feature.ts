import type { coachEndpoints } from '@skingrade/contract';
import { currentReference } from '../curation/current';
import type { Feature } from '../feature';
import { migration } from './allowance';
import { consult } from './consult';
import { topicIndex } from './reading/search';
import { ruleModel } from './rule-model';

export const coach: Feature<typeof coachEndpoints> = {
  migrations: [migration],
  prepare: () => Promise.resolve(void topicIndex()),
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
