import { PLANS, type ProductId } from '@skingrade/contract';
import type { Member } from '@skingrade/contract/admin';
import type { Knex } from 'knex';
import { toAccount, type AccountRow } from '../accounts/account';
import { grantPlan, revokePlan } from '../billing/plans';
import { HttpError, notFound } from '../http/errors';
import { recordAudit } from './audit';
import { readPage } from './paging';

export async function listMembers(db: Knex, { q, page }: { q: string; page: number }) {
  const query = q
    ? db('accounts').whereRaw('strpos(email, ?) > 0', [q.toLowerCase()]).orderByRaw('length(email), email')
    : db('accounts').whereNotNull('plan').orderByRaw('plan_expires_at desc, email');
  const { rows, total } = await readPage<AccountRow>(query, page);
  return { items: rows.map(toAccount), total };
}

interface PlanChange {
  actor: string;
  accountId: string;
  seenExpiresAt: string | null;
}

/** Holds the account until the transaction ends, if its plan is still the one that the curator saw. */
async function lockMember(trx: Knex.Transaction, { accountId, seenExpiresAt }: PlanChange): Promise<Member> {
  const row = await trx<AccountRow>('accounts').where({ id: accountId }).forUpdate().first();
  if (!row) throw notFound('This account has been deleted.');
  const member = toAccount(row);
  if (member.entitlement.expiresAt !== seenExpiresAt) {
    throw new HttpError(
      409,
      'conflict',
      'This plan has just been changed by someone else. Check it, then try again.',
    );
  }
  return member;
}

export function grantMonths(
  db: Knex,
  grant: PlanChange & { plan: ProductId; months: number; reason: string },
) {
  const { actor, accountId, plan, months, reason } = grant;
  return db.transaction(async (trx): Promise<Member> => {
    const member = await lockMember(trx, grant);
    const { end } = await trx('accounts')
      .where({ id: accountId })
      .first<{ end: Date }>(
        trx.raw('greatest(plan_expires_at, now()) + make_interval(months => ?) as end', [months]),
      );
    const entitlement = await grantPlan(trx, accountId, plan, end);
    const detail = `${PLANS[plan].title}, until ${end.toISOString().slice(0, 10)}. ${reason}`.trim();
    await recordAudit(trx, { actor, action: 'Granted plan', subject: { accountId }, detail });
    return { ...member, ...(entitlement && { entitlement }) };
  });
}

export function endPlan(db: Knex, change: PlanChange) {
  const { actor, accountId } = change;
  return db.transaction(async (trx): Promise<Member> => {
    const member = await lockMember(trx, change);
    const { premium, expiresAt } = member.entitlement;
    if (!premium) throw new HttpError(409, 'conflict', 'This account has no running plan.');
    const entitlement = await revokePlan(trx, accountId);
    const detail = `It would have run until ${String(expiresAt).slice(0, 10)}.`;
    await recordAudit(trx, { actor, action: 'Revoked plan', subject: { accountId }, detail });
    return { ...member, ...(entitlement && { entitlement }) };
  });
}
