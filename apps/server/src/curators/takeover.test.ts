import { unwrap } from '@skingrade/contract';
import { expect, it, vi } from 'vitest';
import { verifyPassword } from '../accounts/passwords';
import { PASSWORD, useTestServer } from '../testing/harness';
import { inviteCurator } from './invitations';

vi.mock('../accounts/passwords', { spy: true });

const server = useTestServer();

// Anyone can register a future curator's email, and then keep a request open on that account.
it.each([
  ['changePassword', { currentPassword: PASSWORD, newPassword: "the squatter's password" }],
  ['deleteAccount', { password: PASSWORD }],
])("refuses a squatter's %s that was under way when the curator arrived", async (endpoint, body) => {
  const squatter = await server.signIn('free');
  const curator = { email: squatter.email, password: "the curator's password" };
  const [, token] = /token=([\w-]+)/.exec(await inviteCurator(server.services.db, curator.email));
  vi.mocked(verifyPassword).mockImplementationOnce(async () => {
    await unwrap(server.api.setUpCurator({ body: { token, ...curator } }));
    return true;
  });

  expect((await squatter.api[endpoint]({ body })).failure).toMatchObject({ status: 401 });
  expect((await server.api.signInCurator({ body: curator })).ok).toBe(true);
});
