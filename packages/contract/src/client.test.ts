import { afterEach, expect, it, vi } from 'vitest';
import { createAppClient } from './app/client';
import { ApiError, unwrap } from './result';

const ACCOUNT = { id: '1', email: 'someone@example.com' };
const refusal = (status, code) => Response.json({ error: { code, message: 'No.' } }, { status });
const hang = (_, { signal }) =>
  new Promise((_, reject) =>
    signal.aborted ? reject(signal.reason) : signal.addEventListener('abort', reject),
  );

function clientOn(fetch, options = {}) {
  vi.stubGlobal('fetch', fetch);
  return createAppClient({ baseUrl: 'https://skingrade.example', token: () => 'first', ...options });
}

afterEach(() => {
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

it.each([
  ['no network', () => Promise.reject(new TypeError('Network request failed')), { kind: 'offline' }],
  ["a Wi-Fi sign-in page's 200", () => new Response('<html>'), { kind: 'unavailable' }],
  ['a reply of another shape', () => Response.json({ id: 1 }), { kind: 'unavailable' }],
  ["a proxy's 404", () => new Response('Not found', { status: 404 }), { kind: 'unavailable' }],
  ["the server's 500", () => refusal(500, 'internal'), { kind: 'unavailable', message: 'No.' }],
  ['a refusal', () => refusal(429, 'slow_down'), { kind: 'refused', status: 429, code: 'slow_down' }],
])('turns %s into a failure', async (_, fetch, failure) => {
  const api = clientOn(fetch);
  expect(await api.getAccount()).toMatchObject({ ok: false, failure });
  await expect(unwrap(api.getAccount())).rejects.toBeInstanceOf(ApiError);
});

it('gives up after 8 seconds, and not before', async () => {
  vi.useFakeTimers();
  const settled = vi.fn();
  void clientOn(hang).getHealth().then(settled);
  await vi.advanceTimersByTimeAsync(7_999);
  expect(settled).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(settled.mock.calls).toMatchObject([[{ failure: { kind: 'timeout' } }]]);
});

it('tells a cancelled call from a timeout', async () => {
  const controller = new AbortController();
  const call = clientOn(hang).getHealth({}, { signal: controller.signal });
  controller.abort();
  expect((await call).failure.kind).toBe('cancelled');
});

it('sends no token with a public call', async () => {
  const fetch = vi.fn(() => Response.json({}));
  await clientOn(fetch).getOfferings();
  expect(fetch.mock.calls[0][1].headers).toEqual({});
});

it('renews once for all the calls that meet an expired token, and repeats them', async () => {
  let token = 'first';
  const renew = vi.fn(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    token = 'second';
    return { ok: true };
  });
  const fetch = (_, { headers }) =>
    headers.Authorization === 'Bearer second' ? Response.json(ACCOUNT) : refusal(401, 'signed_out');
  const api = clientOn(fetch, { token: () => token, renew });
  expect(await Promise.all([unwrap(api.getAccount()), unwrap(api.getAccount())])).toEqual([ACCOUNT, ACCOUNT]);
  expect(renew).toHaveBeenCalledOnce();
});

it('reports a renewal that found no network as offline, not as signed out', async () => {
  const renew = async () => ({ ok: false, failure: { kind: 'offline' } });
  const api = clientOn(() => refusal(401, 'signed_out'), { renew });
  expect((await api.getAccount()).failure.kind).toBe('offline');
});
