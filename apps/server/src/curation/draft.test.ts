import { unwrap } from '@skingrade/contract';
import { bundledReference } from '@skingrade/core';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { changeTo, edit } from '../testing/curating';
import { useTestServer } from '../testing/harness';

const server = useTestServer();
let ana, ben;

beforeAll(async () => {
  [ana, ben] = [await server.signIn('curator'), await server.signIn('curator')];
});
beforeEach(async () => {
  await server.services.db('reference_draft').delete();
});

const draftChanges = async () => (await unwrap(ana.api.getDraft())).changes;
const save = ({ api }, ...changes) => api.editDraft({ body: { changes } });

it('keeps edits from the app, and says who made each', async () => {
  await unwrap(edit(ana.api, 'actives', 'retinol', { effectiveMin: 0.2 }));
  await unwrap(edit(ben.api, 'markers', 'chlorphenesin', null));
  await unwrap(edit(ben.api, 'ingredientGroups', 'wax', { names: ['cera alba'] }));

  expect(await draftChanges()).toMatchObject([
    { key: 'retinol', before: { effectiveMin: 0.075 }, after: { effectiveMin: 0.2 }, editedBy: ana.email },
    { key: 'chlorphenesin', after: null, editedBy: ben.email },
    { key: 'wax', before: null, after: { id: 'wax', names: ['cera alba'] } },
  ]);
  expect(await unwrap(server.api.getReference())).toEqual(bundledReference);
  const log = await unwrap(ana.api.listAudit({ query: { q: 'retinol' } }));
  expect(log.items).toMatchObject([
    {
      actor: ana.email,
      action: 'Edited active',
      subject: 'Retinol',
      detail: 'Effective minimum (%): 0.075 → 0.2',
    },
  ]);
});

it('forgets a change that is edited back', async () => {
  await unwrap(edit(ana.api, 'actives', 'retinol', { effectiveMin: 0.2 }));
  await unwrap(edit(ana.api, 'actives', 'retinol', { effectiveMin: 0.075 }));
  expect(await draftChanges()).toEqual([]);
});

it('stores only the fields that an entry has, under the key that was named', async () => {
  const rate = { perUsd: 0.9, date: '2027-01-05' };
  await unwrap(edit(ana.api, 'exchangeRates', 'EUR', { ...rate, currency: 'GBP', extra: 1 }));
  expect((await draftChanges()).map(({ after }) => after)).toEqual([{ currency: 'EUR', ...rate }]);
});

it.each([
  ['actives', 'retinol', { effectiveMin: 2 }, 'actives.retinol.effectiveMin'],
  ['actives', 'retinol', { effectiveMax: '1' }, 'actives.retinol.effectiveMax'],
  ['actives', 'retinol', { inciAliases: ['NIACINAMIDE'] }, 'actives.retinol.inciAliases'],
  ['actives', 'half-made', { name: 'Half made' }, 'actives.half-made.class'],
  ['markers', 'phenoxyethanol', { maxPercent: 5 }, 'markers.phenoxyethanol.maxPercent'],
  ['ingredientGroups', 'two words', { names: ['wax'] }, 'ingredientGroups.two words.id'],
  ['ingredientGroups', 'wax', { names: 7 }, 'ingredientGroups.wax.names'],
  ['ingredientGroups', 'constructor', { names: ['wax'] }, 'changes.0.key'],
  ['ingredientGroups', 'water', null, 'ingredientGroups'],
  ['exchangeRates', 'EUR', { perUsd: 0, date: '2027-01-05' }, 'exchangeRates.EUR.perUsd'],
])('refuses %s %s as %j, and names the field', async (section, key, fields, path) => {
  const { failure } = await edit(ana.api, section, key, fields);
  expect(failure.status).toBe(400);
  expect(Object.keys(failure.fields)).toContain(path);
  expect(await draftChanges()).toEqual([]);
});

it('takes a name with an unpaired bracket', async () => {
  const inciAliases = ['niacinamide', 'vitamin b3 (pure'];
  await unwrap(edit(ana.api, 'actives', 'niacinamide', { inciAliases }));
  expect(await draftChanges()).toMatchObject([{ after: { inciAliases } }]);
});

it('lets one of two simultaneous edits of an entry through, and refuses the other', async () => {
  const hers = await changeTo(ana.api, 'actives', 'retinol', { effectiveMin: 0.2 });
  const his = await changeTo(ben.api, 'actives', 'retinol', { effectiveMin: 0.3 });
  const [first, second] = await Promise.all([save(ana, hers), save(ben, his)]);

  expect((first.ok ? second : first).failure).toMatchObject({ status: 409, code: 'conflict' });
  expect(await draftChanges()).toMatchObject([{ after: (first.ok ? hers : his).after }]);
});

it('keeps simultaneous edits of different entries', async () => {
  const keys = bundledReference.actives.slice(0, 6).map(({ id }) => id);
  await Promise.all(keys.map((key) => unwrap(edit(ana.api, 'actives', key, { stabilityNotes: 'Checked.' }))));
  expect((await draftChanges()).map(({ key }) => key)).toEqual(keys);
});

it('saves none of a batch in which one entry is stale', async () => {
  const rate = (key, perUsd) => changeTo(ana.api, 'exchangeRates', key, { perUsd, date: '2027-01-05' });
  const batch = [await rate('JPY', 150), await rate('EUR', 0.9)];
  await unwrap(save(ben, await rate('EUR', 0.8)));

  expect((await save(ana, ...batch)).failure.status).toBe(409);
  expect(await draftChanges()).toMatchObject([{ key: 'EUR', after: { perUsd: 0.8 } }]);
});

it('discards only a draft that the curator has seen', async () => {
  const seen = await unwrap(edit(ana.api, 'actives', 'retinol', { effectiveMin: 0.2 }));
  const { fingerprint } = await unwrap(edit(ben.api, 'markers', 'chlorphenesin', null));

  expect((await ana.api.discardDraft({ body: { fingerprint: seen.fingerprint } })).failure.status).toBe(409);
  expect(await draftChanges()).toHaveLength(2);
  expect((await unwrap(ana.api.discardDraft({ body: { fingerprint } }))).changes).toEqual([]);
});
