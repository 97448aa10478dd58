import { isNewerReference, unwrap } from '@skingrade/contract';
import { entryOf } from '@skingrade/contract/admin';
import { bundledReference } from '@skingrade/core';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { edit, publish } from '../testing/curating';
import { useTestServer } from '../testing/harness';
import { currentReference } from './current';

const server = useTestServer();
const edition = bundledReference.version;
let api, email;

beforeAll(async () => {
  ({ api, email } = await server.signIn('curator'));
});
beforeEach(async () => {
  await server.services.db('reference_draft').delete();
  await server.services.db('reference_versions').where('number', '>', 1).delete();
});

const served = () => unwrap(server.api.getReference());
const retinol = async () => entryOf(await served(), 'actives', 'retinol');
const rollBack = async (number) =>
  api.rollBack({ params: { number }, body: { currentVersion: (await served()).version } });

async function publishMinimum(effectiveMin) {
  await unwrap(edit(api, 'actives', 'retinol', { effectiveMin }));
  return unwrap(publish(api, 'A newer trial.'));
}

it('serves the bundled reference at first, under the same version', async () => {
  expect(await served()).toEqual(bundledReference);
});

it('answers 304 to its ETag until something is published', async () => {
  const get = (etag = '') => fetch(`${server.url}/api/reference`, { headers: { 'If-None-Match': etag } });
  const etag = (await get()).headers.get('ETag');
  expect((await get(etag)).status).toBe(304);
  await publishMinimum(0.2);
  expect((await get(etag)).status).toBe(200);
});

it('publishes the draft as a newer version, and keeps what it changed', async () => {
  const version = `${edition}+2`;
  expect(await publishMinimum(0.2)).toMatchObject({
    number: 2,
    version,
    publishedBy: email,
    note: 'A newer trial.',
  });
  expect(await retinol()).toMatchObject({ effectiveMin: 0.2 });
  expect(await unwrap(api.getDraft())).toMatchObject({ published: { version }, changes: [] });
  expect(await unwrap(api.getVersion({ params: { number: 2 } }))).toMatchObject({
    changes: [{ key: 'retinol', before: { effectiveMin: 0.075 }, after: { effectiveMin: 0.2 } }],
    rollbackChanges: [],
  });
  expect(await unwrap(api.listVersions({ query: {} }))).toMatchObject({
    total: 2,
    items: [{ version }, { version: edition }],
  });
});

it('publishes nothing that the curator has not seen, and nothing twice', async () => {
  const seen = await unwrap(edit(api, 'actives', 'retinol', { effectiveMin: 0.2 }));
  const { fingerprint } = await unwrap(edit(api, 'markers', 'chlorphenesin', null));
  const send = (fingerprint) => api.publishDraft({ body: { fingerprint, note: 'Seen.' } });

  expect((await send(seen.fingerprint)).failure.status).toBe(409);
  expect((await Promise.all([send(fingerprint), send(fingerprint)])).filter(({ ok }) => ok)).toHaveLength(1);
  expect((await publish(api)).failure.message).toMatch(/no changes/);
  expect((await served()).version).toBe(`${edition}+2`);
});

it('rolls back as a newer version, and keeps only the edited fields of the draft', async () => {
  const { version: undone } = await publishMinimum(0.2);
  await unwrap(edit(api, 'actives', 'retinol', { stabilityNotes: 'Keep it dark.' }));
  const { version } = await unwrap(rollBack(1));

  expect(isNewerReference(version, undone)).toBe(true);
  expect(await served()).toEqual({ ...bundledReference, version });
  expect((await unwrap(api.getDraft())).changes).toMatchObject([
    { after: { effectiveMin: 0.075, stabilityNotes: 'Keep it dark.' } },
  ]);
});

it('refuses a roll-back that is stale, idle or to no version', async () => {
  await publishMinimum(0.2);
  expect(
    (await api.rollBack({ params: { number: 1 }, body: { currentVersion: edition } })).failure.status,
  ).toBe(409);
  expect((await rollBack(2)).failure.status).toBe(409);
  expect((await rollBack(9)).failure.status).toBe(404);
  expect(await retinol()).toMatchObject({ effectiveMin: 0.2 });
});

it('does not publish a draft that a roll-back has made invalid', async () => {
  await unwrap(edit(api, 'actives', 'retinol', { effectiveMax: 2, irritationMax: 2 }));
  await unwrap(publish(api));
  await unwrap(edit(api, 'actives', 'retinol', { effectiveMin: 1.5 }));
  await unwrap(rollBack(1));

  expect((await publish(api)).failure.fields).toHaveProperty(['actives.retinol.effectiveMin']);
  expect(await served()).toMatchObject({ actives: bundledReference.actives });
});

it('gives one object until the reference changes, even where another process changed it', async () => {
  const { db } = server.services;
  const first = await currentReference(db);
  expect(await currentReference(db)).toBe(first);

  const content = JSON.stringify({ ...first, version: 'elsewhere' });
  await db('reference_versions').insert({
    number: 2,
    version: 'elsewhere',
    kind: 'publication',
    content,
    note: '',
  });
  expect((await currentReference(db)).version).toBe('elsewhere');
});

it('previews the letters that publishing then gives the catalog, and that rolling back takes away', async () => {
  const inciText = 'Aqua, Glycerin, Retinol 0.1%, Tocopherol, Phenoxyethanol';
  const { id } = await unwrap(api.addProduct({ body: { name: 'Night Serum', inciText } }));
  const letter = async () => {
    await server.services.jobs.drain();
    return (await unwrap(api.getProduct({ params: { id } }))).letter;
  };
  await unwrap(edit(api, 'actives', 'retinol', { effectiveMin: 0.2 }));

  expect(await unwrap(api.previewDraft())).toMatchObject({
    moved: 1,
    examples: [{ id, from: 'A', to: 'D' }],
  });
  expect(await letter()).toBe('A');
  await unwrap(publish(api));
  expect(await letter()).toBe('D');
  await unwrap(rollBack(1));
  expect(await letter()).toBe('A');
});
