import { PLANS, type billingEndpoints } from '@skingrade/contract';
import type { Feature } from '../feature';
import { signedOut } from '../http/access';
import { HttpError } from '../http/errors';
import { grantPlan } from './plans';

export const billing: Feature<typeof billingEndpoints> = {
  handlers: {
    getOfferings: ({ services }) => ({
      items: Object.values(PLANS),
      purchases: services.config.demo ? 'sandbox' : 'unavailable',
    }),

    async purchase({ services, account, body }) {
      if (!services.config.demo) {
        const message =
          'This server takes no payments yet, so nothing was charged. Its curators can grant Premium.';
        throw new HttpError(403, 'purchases_unavailable', message);
      }
      const entitlement = await grantPlan(services.db, account.id, body.productId);
      if (!entitlement) throw signedOut();
      return entitlement;
    },

    // The account is the only record of a purchase, so there is no store to ask.
    restore: ({ account }) => account.entitlement,

    getEntitlement: ({ account }) => account.entitlement,
  },
};
