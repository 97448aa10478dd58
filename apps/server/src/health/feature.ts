import type { healthEndpoints } from '@skingrade/contract';
import type { Feature } from '../feature';

export const health: Feature<typeof healthEndpoints> = {
  handlers: {
    async getHealth({ services: { db, config } }) {
      await db.raw('select 1').timeout(5_000);
      return { status: 'ok', demo: config.demo };
    },
  },
};
