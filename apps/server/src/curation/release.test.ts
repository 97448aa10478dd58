import { unwrap } from '@skingrade/contract';
import { applyChanges, entryOf } from '@skingrade/contract/admin';
import { bundledReference } from '@skingrade/core';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { edit, publish } from '../testing/curating';
import { useTestServer } from '../testing/harness';
import { takeBundle } from './release';

const server = useTestServer();
let api, email;

beforeAll(async () => {
  ({ api, email } = await server.signIn('curator'));
});
beforeEach(async () => {
  await server.services.db('reference_draft').delete();
  await server.services.db('reference_versions').where('number', '>', 1).delete();
});

const served = () => unwrap(server.api.getReference());
const retinolOf = (reference) => entryOf(reference, 'actives', 'retinol');

async function release(version, retinolFields) {
  const after = { ...retinolOf(bundledReference), ...retinolFields };
  const bundle = {
    ...applyChanges(bundledReference, [{ section: 'actives', key: 'retinol', after }]),
    version,
  };
  await takeBundle(server.services.db, bundle);
  return bundle;
}

it('takes a newer bundle as it is where curators changed nothing', async () => {
  const bundle = await release('9000.1', { effectiveMin: 0.1 });
  expect(await served()).toEqual(bundle);
});

it('ignores the same bundle, and the older one of a process that is not yet upgraded', async () => {
  const bundle = await release('9000.2', { effectiveMin: 0.1 });
  await release('9000.2', { effectiveMin: 0.3 });
  await release('9000.1', { effectiveMin: 0.3 });
  expect(await served()).toEqual(bundle);

  await unwrap(edit(api, 'markers', 'chlorphenesin', null));
  expect((await unwrap(publish(api))).version).toBe('9000.2+3');
});

it('keeps what curators published and drafted, through two releases', async () => {
  await unwrap(edit(api, 'actives', 'retinol', { effectiveMin: 0.2 }));
  await unwrap(edit(api, 'markers', 'chlorphenesin', null));
  await unwrap(edit(api, 'exchangeRates', 'EUR', { perUsd: 0.9, date: '2027-01-05' }));
  await unwrap(publish(api));
  await unwrap(edit(api, 'actives', 'retinol', { name: 'Vitamin A' }));
  await release('9000.1', { effectiveMin: 0.1, evidenceTier: 2 });
  await release('9000.2', { effectiveMin: 0.1, evidenceTier: 3 });

  const reference = await served();
  expect(reference.version).toBe('9000.2+4');
  expect(retinolOf(reference)).toMatchObject({ name: 'Retinol', effectiveMin: 0.2, evidenceTier: 3 });
  expect(entryOf(reference, 'markers', 'chlorphenesin')).toBeNull();
  expect(entryOf(reference, 'exchangeRates', 'EUR')).toMatchObject({ perUsd: 0.9 });
  expect((await unwrap(api.getDraft())).changes).toMatchObject([
    { after: { name: 'Vitamin A', effectiveMin: 0.2, evidenceTier: 3 }, editedBy: email },
  ]);
});

it('leaves a release in the draft if it would break a rule together with curators’ edits', async () => {
  await unwrap(edit(api, 'actives', 'retinol', { effectiveMin: 0.6 }));
  await unwrap(publish(api));
  await release('9000.1', { effectiveMax: 0.5 });

  expect(retinolOf(await served())).toMatchObject({ effectiveMin: 0.6, effectiveMax: 1 });
  expect((await unwrap(api.getDraft())).changes).toMatchObject([
    { after: { effectiveMax: 0.5 }, editedBy: null },
  ]);
  expect((await publish(api)).failure.code).toBe('invalid_reference');

  await unwrap(edit(api, 'actives', 'retinol', { effectiveMin: 0.3 }));
  await unwrap(publish(api));
  expect(retinolOf(await served())).toMatchObject({ effectiveMin: 0.3, effectiveMax: 0.5 });
});
