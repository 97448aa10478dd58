import { serverBilling, unwrap } from '@skingrade/contract';
import { describe, expect, it } from 'vitest';
import { useTestServer } from '../testing/harness';
import { grantPlan, revokePlan } from './plans';

const FREE = { premium: false, plan: null, expiresAt: null };
const daysLeft = ({ expiresAt }) => Math.round((Date.parse(expiresAt) - Date.now()) / 86_400_000);

describe('in demo mode', () => {
  const server = useTestServer({ demo: true });
  const newBilling = async () => serverBilling((await server.signIn('free')).api);

  it('offers both plans to someone who is not signed in', async () => {
    const { items, purchases } = await unwrap(serverBilling(server.api).getOfferings());
    expect(items.map((item) => item.productId)).toEqual(['monthly', 'annual']);
    expect(purchases).toBe('sandbox');
  });

  it.each([
    ['monthly', [28, 29, 30, 31]],
    ['annual', [365, 366]],
  ])('grants the %s plan for its period, to the buyer alone', async (plan, days) => {
    const [buyer, other] = [await newBilling(), await newBilling()];
    const bought = await unwrap(buyer.purchase(plan));
    expect(bought).toMatchObject({ premium: true, plan });
    expect(days).toContain(daysLeft(bought));
    expect(await unwrap(buyer.getEntitlement())).toEqual(bought);
    expect(await unwrap(buyer.restore())).toEqual(bought);
    expect(await unwrap(other.restore())).toEqual(FREE);
  });

  it('neither stacks a repeated purchase nor shortens a running plan', async () => {
    const billing = await newBilling();
    const first = await unwrap(billing.purchase('annual'));
    expect(daysLeft(await unwrap(billing.purchase('annual')))).toBe(daysLeft(first));
    expect(daysLeft(await unwrap(billing.purchase('monthly')))).toBe(daysLeft(first));
  });
});

describe('outside demo mode', () => {
  const server = useTestServer();

  it('refuses a purchase and grants nothing', async () => {
    const billing = serverBilling((await server.signIn('free')).api);
    expect(await unwrap(billing.getOfferings())).toMatchObject({ purchases: 'unavailable' });
    expect(await billing.purchase('annual')).toMatchObject({
      failure: { status: 403, code: 'purchases_unavailable' },
    });
    expect(await unwrap(billing.restore())).toEqual(FREE);
  });

  it('ends premium at the expiry or on revocation, within a running session', async () => {
    const { id, api } = await server.signIn('premium');
    const past = new Date(Date.now() - 1);
    await grantPlan(server.services.db, id, 'annual', past);
    expect(await unwrap(api.getEntitlement())).toEqual({
      premium: false,
      plan: 'annual',
      expiresAt: past.toISOString(),
    });
    await revokePlan(server.services.db, id);
    expect(await unwrap(api.getEntitlement())).toEqual(FREE);
  });
});
