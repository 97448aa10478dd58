import { readFileSync } from 'node:fs';
import { unwrap } from '@skingrade/contract';
import { CATEGORIES, similarity } from '@skingrade/core';
import { catalogRows, hasRealData, realDataPath } from '@skingrade/core/testing';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { GroupIndex } from './groups';
import { selectProducts } from './store';
import { sheet, useCatalog } from './testing/catalog';

const { server, curator, importFile, add, publish } = useCatalog();
const PER_USD = { USD: 1, EUR: 0.8, JPY: 160 };
const rate = (currency) => ({ currency, perUsd: PER_USD[currency], date: '2026-05-01' });
beforeAll(() => publish('exchangeRates', { EUR: rate('EUR'), JPY: rate('JPY') }));

const SOURCE = { profile: { niacinamide: 100 }, letter: 'A', priceMinor: 9000, sizeMl: 30 };
const dupes = (changes = {}) => unwrap(server.api.findDupes({ body: { ...SOURCE, ...changes } }));
const names = async (changes) => (await dupes(changes)).items.map(({ name }) => name);

it('leaves out a weaker product, and a small one that costs more per ml', async () => {
  await importFile(
    sheet([
      { name: 'weak', price: 6, size: '30 ml', label_percents: 'niacinamide=1' },
      { name: 'mini', price: 20, size: '5 ml' },
      { name: 'good', price: 15, size: '30 ml', price_date: '2026-03-01', source: 'A shop', licence: 'CC0' },
    ]),
  );
  const { items, reason } = await dupes();
  expect(reason).toBeNull();
  expect(items).toHaveLength(1);
  expect(items[0]).toMatchObject({
    name: 'good',
    letter: 'A',
    similarity: 1,
    profile: { niacinamide: 100 },
    pricePerMl: 0.5,
    savingsPercent: 83,
    priceDate: '2026-03-01',
    source: 'A shop',
    licence: 'CC0',
    sample: false,
  });
});

it('takes a similarity of exactly 0.7, and no product of equal price', async () => {
  await importFile(
    sheet([
      { name: 'equal', price: 150, size: '50 ml' },
      { name: 'equal in euros', price: 72, size: '30 ml', currency: 'EUR' },
      { name: 'a cent less', price: 89.99, size: '30 ml' },
    ]),
  );
  expect(await names({ profile: { niacinamide: 70 } })).toEqual(['a cent less']);
  expect(await names({ profile: { niacinamide: 69 } })).toEqual([]);
});

it("compares in the request's currency, and by name alone without a price", async () => {
  await importFile(
    sheet([
      { name: 'dollars', price: 15, size: '30 ml' },
      { name: 'Yen', price: '1,600', size: '30 ml', currency: 'JPY' },
      { name: 'No rate', price: 1, size: '30 ml', currency: 'MNT' },
      { name: 'a count', price: 1, size: '60 pads' },
    ]),
  );
  expect((await dupes({ currency: 'EUR', priceMinor: 2400 })).items).toMatchObject([
    { name: 'Yen', pricePerMl: expect.closeTo(8 / 30), savingsPercent: 67, rateDate: '2026-05-01' },
    { name: 'dollars', pricePerMl: 0.4, savingsPercent: 50 },
  ]);
  expect((await dupes({ priceMinor: null })).items).toMatchObject([
    { name: 'a count', pricePerMl: null },
    { name: 'dollars', pricePerMl: 0.5, savingsPercent: null, rateDate: null },
    { name: 'No rate', pricePerMl: null },
    { name: 'Yen' },
  ]);
});

it('says why there are none', async () => {
  const reason = async (changes) => (await dupes(changes)).reason;
  expect(await reason({})).toBe('emptyCatalog');
  await add({ name: 'Toner', price: '10', currency: 'USD', size: '100 ml' });
  expect(await reason({ letter: 'none', profile: {} })).toBe('noActives');
  expect(await reason({ letter: 'F', profile: { niacinamide: 0 } })).toBe('onlyDecorative');
  expect(await reason({ profile: { caffeine: 100 } })).toBe('noneSimilar');
  expect(await reason({ category: 'cleanser' })).toBe('noneSimilar');
  expect(await reason({ category: 'serum', sameCategory: true })).toBe('otherCategories');
  expect(await reason({ priceMinor: 100 })).toBe('noneCheaper');
  expect(await reason({ currency: 'ISK' })).toBe('noExchangeRate');
});

it("says so when it is the catalog's currency that lacks a rate", async () => {
  await importFile(sheet([{ price: 500, currency: 'ISK', size: '30 ml' }]));
  expect((await dupes()).reason).toBe('noExchangeRate');
});

it('follows a price cut and a deletion at once', async () => {
  const form = { name: 'Eye Gel', currency: 'USD', size: '30 ml' };
  const { id, inciText } = await add({ ...form, price: '200' });
  expect(await names()).toEqual([]);
  await curator.api.editProduct({
    params: { id },
    query: { revision: 1 },
    body: { ...form, inciText, price: '20' },
  });
  expect(await names()).toEqual(['Eye Gel']);
  await curator.api.deleteProduct({ params: { id }, query: { revision: 2 } });
  expect(await names()).toEqual([]);
});

it('prunes no profile that is similar enough', async () => {
  const classes = fc.constantFrom('aha', 'bha', 'niacinamide', 'peptide', 'retinoid');
  const profiles = fc.dictionary(classes, fc.constantFrom(0, 20, 40, 50, 70, 80, 100), { minKeys: 1 });
  const rows = fc
    .sample(profiles, { seed: 1, numRuns: 2000 })
    .map((profile, id) => ({ id, profile, revision: id + 1 }));
  const index = new GroupIndex({ raw: async () => ({ rows }) });
  await index.catchUp();

  const property = fc.property(profiles, (source) => {
    const found = index
      .matches(source)
      .flatMap((match) => match.groups.map(({ id }) => [id, match.similarity]));
    const scored = rows.map(({ id, profile }) => [id, similarity(source, profile)]);
    expect(found.sort(([a], [b]) => a - b)).toEqual(scored.filter(([, score]) => score >= 0.7));
  });
  fc.assert(property, { seed: 1 });
});

/** The rules once more, sharing no code with the search. */
function bruteForce(products, query) {
  const total = (pick, a, b) =>
    Object.keys({ ...a, ...b }).reduce((sum, key) => sum + pick(a[key] ?? 0, b[key] ?? 0), 0);
  const rinsed = (category) => ['cleanser', 'mask', 'peel'].includes(category);
  const dollarsPerMl = ({ priceMinor, currency, sizeMl }) =>
    Number((priceMinor / (currency === 'JPY' ? 1 : 100) / PER_USD[currency] / sizeMl).toFixed(9));
  const plain = (name) =>
    name
      .normalize('NFD')
      .replace(/[\p{M}'’®™]/gu, '')
      .toLowerCase();
  const order = (a, b) => (a < b ? -1 : Number(a > b));
  const priced = query.priceMinor !== undefined;

  return products
    .filter(({ letter }) => letter !== 'none' && letter <= query.letter)
    .filter(({ category }) =>
      query.sameCategory ? category === query.category : rinsed(category) === rinsed(query.category),
    )
    .map((product) => ({
      ...product,
      similarity:
        total(Math.min, query.profile, product.profile) / total(Math.max, query.profile, product.profile),
      cost: priced ? dollarsPerMl(product) : 0,
    }))
    .filter(
      ({ similarity, cost, priceMinor }) =>
        similarity >= 0.7 && (!priced || (priceMinor && cost < dollarsPerMl(query))),
    )
    .sort(
      (a, b) =>
        b.similarity - a.similarity ||
        a.cost - b.cost ||
        order(plain(a.name), plain(b.name)) ||
        order(a.id, b.id),
    )
    .slice(0, 10);
}

describe.runIf(hasRealData)('on real products', () => {
  it('equals a brute-force search on 1,000 random queries', { timeout: 300_000 }, async () => {
    const abroad = catalogRows()
      .filter((_, index) => index % 4 === 0)
      .map((row, index) => {
        const currency = ['EUR', 'JPY', 'MNT'][index % 3];
        return {
          ...row,
          brand: `${row.brand} abroad`,
          currency,
          price: Math.round(row.price * (PER_USD[currency] ?? 1)),
        };
      });
    await importFile(readFileSync(realDataPath('catalog-us-2023.csv')));
    await importFile(readFileSync(realDataPath('open-beauty-facts-2024.tsv')));
    await importFile(sheet(abroad));
    const products = await selectProducts(server.services.db, 'order by match_key, barcode');
    const graded = products.filter(({ letter }) => letter !== 'none');

    const choices = fc.record({
      like: fc.nat(graded.length - 1),
      letter: fc.option(fc.constantFrom(...'ABCDF'), { freq: 2 }),
      category: fc.option(fc.constantFrom(...CATEGORIES), { freq: 2 }),
      extra: fc.dictionary(fc.constantFrom('aha', 'niacinamide', 'peptide'), fc.nat(100), { maxKeys: 1 }),
      sameCategory: fc.boolean(),
      currency: fc.constantFrom('USD', 'EUR', 'JPY'),
      priceMinor: fc.option(
        fc.integer({ min: 2, max: 150 }).map((units) => units * 100),
        { nil: undefined },
      ),
      sizeMl: fc.constantFrom(15, 30, 50, 150),
    });
    let answered = 0;
    for (const { like, letter, category, extra, ...rest } of fc.sample(choices, {
      seed: 1,
      numRuns: 1000,
      unbiased: true,
    })) {
      const source = graded[like];
      const query = {
        ...rest,
        letter: letter ?? source.letter,
        category: category ?? source.category,
        profile: { ...source.profile, ...extra },
      };
      const { items } = await unwrap(server.api.findDupes({ body: query }));
      const summary = ({ id, name, similarity }) => ({ id, name, similarity });
      expect(items.map(summary), JSON.stringify(query)).toEqual(bruteForce(graded, query).map(summary));
      if (items.length > 0) answered++;
    }
    expect(answered).toBeGreaterThan(400);
  });
});
