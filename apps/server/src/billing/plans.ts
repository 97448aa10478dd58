import { PLANS, type Entitlement, type ProductId } from '@skingrade/contract';
import type { Knex } from 'knex';

interface PlanRow {
  plan: ProductId | null;
  plan_expires_at: Date | null;
}

export const entitlementOf = ({ plan, plan_expires_at: expiry }: PlanRow): Entitlement => ({
  premium: expiry !== null && expiry.getTime() > Date.now(),
  plan,
  expiresAt: expiry?.toISOString() ?? null,
});

async function updatePlan(
  db: Knex,
  accountId: string,
  plan: ProductId | null,
  expiry: Date | Knex.Raw | null,
) {
  const [row] = await db('accounts')
    .where({ id: accountId })
    .update({ plan, plan_expires_at: expiry })
    .returning<PlanRow[]>(['plan', 'plan_expires_at']);
  return row && entitlementOf(row);
}

/**
 * Gives a plan until `expiresAt`, or else for its own period from now. The latter never shortens a
 * running plan, and a repeat adds nothing, so it is safe to retry. Undefined if the account is gone.
 */
export function grantPlan(db: Knex, accountId: string, plan: ProductId, expiresAt?: Date) {
  const onePeriod = db.raw('greatest(plan_expires_at, now() + make_interval(months => ?))', [
    PLANS[plan].months,
  ]);
  return updatePlan(db, accountId, plan, expiresAt ?? onePeriod);
}

export const revokePlan = (db: Knex, accountId: string) => updatePlan(db, accountId, null, null);
