import { beforeEach, expect, it } from 'vitest';
import { PASSWORD, useTestServer } from '../testing/harness';
import { visitor } from '../testing/visitor';
import { inviteCurator, inviteFirstCurator, listCurators, removeCurator } from './invitations';

const server = useTestServer();
let db;
beforeEach(async () => {
  db = server.services.db;
  await db('accounts').delete();
});

const setUp = (link, email, browser = visitor(server.url)) =>
  browser('/api/admin/setup', {
    token: new URL(link, server.url).searchParams.get('token'),
    email,
    password: 'the curator’s own',
  });

it("makes one curator with the demo's link, and offers none after that", async () => {
  const link = await inviteFirstCurator(db);
  const replies = await Promise.all(['a@example.com', 'b@example.com'].map((email) => setUp(link, email)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  expect(await listCurators(db)).toHaveLength(1);
  expect(await inviteFirstCurator(db)).toBeUndefined();
});

it('refuses a link that was replaced, withdrawn, has expired or names someone else', async () => {
  const email = 'a@example.com';
  const [replaced, current] = [await inviteCurator(db, email), await inviteCurator(db, email)];
  expect((await setUp(replaced, email)).body.error.code).toBe('link_expired');
  expect((await setUp(current, 'b@example.com')).body.error.fields).toHaveProperty('email');
  await db('curator_invitations').update({ expires_at: new Date(0) });
  expect((await setUp(current, email)).body.error.code).toBe('link_expired');

  const withdrawn = await inviteCurator(db, email);
  await removeCurator(db, email);
  expect((await setUp(withdrawn, email)).body.error.code).toBe('link_expired');
  expect(await listCurators(db)).toEqual([]);
});

it("gives nothing to someone who registered the curator's email first", async () => {
  const { email, api } = await server.signIn('free');
  expect((await setUp(await inviteCurator(db, email), email)).status).toBe(200);
  expect((await api.getAccount()).failure.status).toBe(401);
  expect((await server.api.signInCurator({ body: { email, password: PASSWORD } })).failure.status).toBe(401);
});

it("answers a member's right password as it does a wrong one", async () => {
  const { email } = await server.signIn('premium');
  const signIn = (password) => server.api.signInCurator({ body: { email, password } });
  expect(await signIn(PASSWORD)).toEqual(await signIn('a guess'));
});

it("keeps the session in a cookie, and takes a change only with that session's CSRF token", async () => {
  const { email, headers: otherSession } = await server.signIn('curator');
  const browser = visitor(server.url);
  const { body, setCookies } = await browser('/api/admin/sign-in', { email, password: PASSWORD });
  expect(setCookies.at(-1)).toMatch(/^skingrade_admin=.*path=\/api\/admin;.*samesite=strict; httponly$/);
  expect((await browser('/api/admin/session')).body).toEqual(body);

  const signOut = (token) => browser('/api/admin/sign-out', {}, { 'X-CSRF-Token': token });
  expect((await signOut(otherSession['X-CSRF-Token'])).body.error.code).toBe('bad_csrf_token');
  expect((await signOut(body.csrfToken)).status).toBe(200);
  const replayed = await browser('/api/admin/session', undefined, { Cookie: setCookies.at(-1) });
  expect(replayed.status).toBe(401);
});

it("does not take a curator's app token for the admin, as a header or as a cookie", async () => {
  const { email } = await server.signIn('curator');
  const { value } = await server.api.signIn({ body: { email, password: PASSWORD } });
  const statusWith = async (headers) => (await visitor(server.url, headers)('/api/admin/session')).status;
  expect(await statusWith({ Authorization: `Bearer ${value.token}` })).toBe(403);
  expect(await statusWith({ Cookie: `skingrade_admin=${value.token}` })).toBe(401);
});

it('shuts out a removed curator at once', async () => {
  const { email, api } = await server.signIn('curator');
  expect(await removeCurator(db, email)).toBe(true);
  expect((await api.getCuratorSession()).failure.status).toBe(403);
  expect(await removeCurator(db, email)).toBe(false);
});

it('records in the audit log who became a curator and who was removed', async () => {
  const email = 'audited@example.com';
  await setUp(await inviteCurator(db, email), email);
  await removeCurator(db, email);
  const { value } = await (await server.signIn('curator')).api.listAudit({ query: { q: email } });
  expect(value.items.map(({ action }) => action)).toEqual(['Removed curator', 'Added curator']);
});
