import { endpoints } from '@skingrade/contract/admin';
import { describe, expect, it } from 'vitest';
import { useTestServer } from '../testing/harness';
import { exampleRequest, sendTo } from '../testing/requests';

const server = useTestServer({ demo: true });

const IN = 'admitted';
const EXPECTED = {
  public: { nobody: IN, free: IN, premium: IN, curator: IN },
  account: { nobody: 401, free: IN, premium: IN, curator: 401 },
  premium: { nobody: 401, free: 402, premium: IN, curator: 401 },
  curator: { nobody: 401, free: 403, premium: 403, curator: IN },
};
const GUARD_CODES = ['signed_out', 'premium_required', 'curators_only', 'bad_csrf_token'];

async function outcome(name, headers) {
  const { status, code } = await sendTo(server.url, endpoints[name], {
    ...exampleRequest(endpoints[name]),
    headers,
  });
  // A refresh is open to all, and itself refuses the example's token.
  return status >= 500 || (GUARD_CODES.includes(code) && name !== 'refresh') ? status : IN;
}

describe.each(Object.entries(endpoints))('%s', (name, { access, method }) => {
  it.each(Object.entries(EXPECTED[access]))('for %s: %s', async (role, expected) => {
    const headers = role === 'nobody' ? {} : (await server.signIn(role)).headers;
    expect(await outcome(name, headers)).toBe(expected);
  });

  if (access === 'curator' && method !== 'GET') {
    it("for a curator's cookie without the CSRF token: 403", async () => {
      const { Cookie } = (await server.signIn('curator')).headers;
      expect(await outcome(name, { Cookie })).toBe(403);
    });
  }
});

it('opens nothing under /api/admin but the ways to sign in', () => {
  const open = Object.values(endpoints).filter(
    ({ path, access }) => path.includes('/admin') && access !== 'curator',
  );
  expect(open.map(({ path }) => path)).toEqual(['/api/admin/setup', '/api/admin/sign-in']);
});

it('has one endpoint at each method and path, with a schema for each parameter', () => {
  const routes = Object.values(endpoints).map(
    ({ method, path }) => `${method} ${path.replace(/:\w+/g, ':')}`,
  );
  expect(routes).toEqual([...new Set(routes)]);
  for (const { path, params } of Object.values(endpoints)) {
    expect(Object.keys(params?.entries ?? {}), path).toEqual(path.match(/(?<=:)\w+/g) ?? []);
  }
});
