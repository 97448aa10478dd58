import { PLANS, type Billing, type Entitlement } from '@skingrade/contract';
import { addMonths, localDate, localDay } from '@skingrade/core';
import { entitlement } from './entitlement';

const given = <Value>(value: Value) => ({ ok: true as const, value });

const FREE: Entitlement = { premium: false, plan: null, expiresAt: null };

const current = async () => given((await entitlement.read()) ?? FREE);

/** Fixed offerings, and a sandbox plan on purchase, with no server and no payment. */
export const billing: Billing = {
  getOfferings: () => Promise.resolve(given({ items: Object.values(PLANS), purchases: 'sandbox' })),
  purchase: (plan) => {
    const expiresAt = localDate(addMonths(localDay(new Date()), PLANS[plan].months)).toISOString();
    return Promise.resolve(given({ premium: true, plan, expiresAt }));
  },
  restore: current,
  getEntitlement: current,
};
