import { randomUUID } from 'node:crypto';
import { unwrap } from '@skingrade/contract';
import { beforeAll, describe, expect, it } from 'vitest';
import { PASSWORD, useTestServer } from '../testing/harness';
import { recordAudit } from './audit';

const server = useTestServer();
let api, email;

beforeAll(async () => {
  ({ api, email } = await server.signIn('curator'));
});

const grant = ({ id }, months, seenExpiresAt = null) =>
  api.grantPlan({ params: { id }, body: { plan: 'annual', months, reason: 'A tester.', seenExpiresAt } });
const revoke = ({ id }, seenExpiresAt) => api.revokePlan({ params: { id }, body: { seenExpiresAt } });
const monthsLeft = ({ expiresAt }) => Math.round((Date.parse(expiresAt) - Date.now()) / (30.44 * 86_400_000));
const audit = (query) => unwrap(api.listAudit({ query }));

describe('plans', () => {
  it('are granted, extended and revoked, with effect in a running session', async () => {
    const user = await server.signIn('free');
    const { entitlement } = await unwrap(grant(user, 3));
    expect(await unwrap(user.api.getEntitlement())).toEqual({
      ...entitlement,
      premium: true,
      plan: 'annual',
    });
    expect(monthsLeft(entitlement)).toBe(3);

    const extended = (await unwrap(grant(user, 12, entitlement.expiresAt))).entitlement;
    expect(monthsLeft(extended)).toBe(15);

    await unwrap(revoke(user, extended.expiresAt));
    expect(await unwrap(user.api.getEntitlement())).toMatchObject({ premium: false });
    expect((await audit({ q: user.email })).items).toMatchObject([
      { actor: email, action: 'Revoked plan', subject: user.email },
      { action: 'Granted plan' },
      { action: 'Granted plan', detail: expect.stringContaining('A tester.') },
    ]);
  });

  it('are not changed by a curator who has not seen their present state', async () => {
    const user = await server.signIn('free');
    const results = await Promise.all([grant(user, 1), grant(user, 1)]);
    expect(results.map(({ failure }) => failure?.status).sort()).toEqual([409, undefined]);
    expect((await revoke(user, null)).failure.status).toBe(409);
    expect(monthsLeft(await unwrap(user.api.getEntitlement()))).toBe(1);
    expect((await grant({ id: randomUUID() }, 1)).failure.status).toBe(404);
  });

  it('are listed, while any account is found by part of its email', async () => {
    const [free, premium] = [await server.signIn('free'), await server.signIn('premium')];
    const found = async (q) => (await unwrap(api.listMembers({ query: { q } }))).items.map(({ id }) => id);
    expect(await found('')).toContain(premium.id);
    expect(await found('')).not.toContain(free.id);
    expect(await found(` ${free.id.toUpperCase()} `)).toEqual([free.id]);
    expect(await found('%')).toEqual([]);
  });
});

describe('the audit log', () => {
  it('is paged, newest first, and searched by every word', async () => {
    for (let number = 1; number <= 30; number++) {
      await recordAudit(server.services.db, { actor: null, action: 'Counted', subject: `Sheep ${number}` });
    }
    const { items, total } = await audit({ q: 'SHEEP counted', page: 2 });
    expect(total).toBe(30);
    expect(items.map(({ subject }) => subject)).toEqual([5, 4, 3, 2, 1].map((number) => `Sheep ${number}`));
    expect((await audit({ q: 'sheep _' })).total).toBe(0);
  });

  it('forgets the email of a user who deletes their account', async () => {
    const user = await server.signIn('free');
    await unwrap(grant(user, 1));
    await unwrap(user.api.deleteAccount({ body: { password: PASSWORD } }));
    expect((await audit({})).items[0]).toMatchObject({
      action: 'Granted plan',
      subject: 'A deleted account',
    });
    expect((await audit({ q: user.email })).total).toBe(0);
  });
});
