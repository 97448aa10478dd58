import { bundledReference } from '@skingrade/core';
import { openFreshDatabase } from '../testing/database';
import { refusal, serve } from '../testing/server';
import { downloadedReference, readReference, updateReference } from './reference';

const NEWER = `${bundledReference.version}+2`;
const reference = (version, fields = {}) => ({ ...bundledReference, version, ...fields });

const publish = (version, fields) =>
  serve({
    reference: ({ headers }) =>
      headers['If-None-Match'] === `"${version}"`
        ? new Response(null, { status: 304 })
        : Response.json(reference(version, fields), { headers: { ETag: `"${version}"` } }),
  });

beforeEach(openFreshDatabase);

it('takes a newer reference, and afterwards only asks whether it has changed', async () => {
  const calls = publish(NEWER);
  await updateReference();
  const first = await readReference();
  await updateReference();

  expect(first).toEqual(reference(NEWER));
  expect(await readReference()).toBe(first);
  expect(calls.map(({ headers }) => headers['If-None-Match'])).toEqual([undefined, `"${NEWER}"`]);
});

it("prefers the bundled reference to an older edition's", async () => {
  publish('2026.9+14');
  await updateReference();
  expect(await readReference()).toBe(bundledReference);
});

it('falls back from a stored reference that no longer parses, and fetches it whole', async () => {
  await downloadedReference.update(() => ({
    etag: `"${NEWER}"`,
    version: NEWER,
    json: '{"actives":"other"}',
  }));
  expect(await readReference()).toBe(bundledReference);

  publish(NEWER);
  await updateReference();
  expect((await readReference()).version).toBe(NEWER);
});

it.each([
  ['no network', undefined],
  ['a refusal', () => refusal(403, 'forbidden')],
  ['a page', () => new Response('<html>')],
  ['a reference without actives', () => reference('2099.1', { actives: [] })],
  [
    'an upside-down range',
    () =>
      reference('2099.1', {
        actives: [{ ...bundledReference.actives[0], effectiveMin: 9, effectiveMax: 1 }],
      }),
  ],
])('keeps the cached reference after %s', async (_, answer) => {
  publish(NEWER);
  await updateReference();
  serve({ reference: answer });

  await expect(updateReference()).rejects.toThrow(/server|No\./);
  expect((await readReference()).version).toBe(NEWER);
});

it('gives up after 8 seconds', async () => {
  const timers = jest.spyOn(globalThis, 'setTimeout');
  serve({
    reference: async ({ signal }) => {
      for (const [fire, delay] of timers.mock.calls) if (delay === 8_000) fire();
      if (signal.aborted) throw new Error('Aborted');
      return reference(NEWER);
    },
  });
  await expect(updateReference()).rejects.toThrow(/too long/);
});
