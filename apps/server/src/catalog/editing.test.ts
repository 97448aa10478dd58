import { unwrap } from '@skingrade/contract';
import { bundledReference, localDay } from '@skingrade/core';
import { describe, expect, it } from 'vitest';
import { previewGrades, startRegrade } from './regrade';
import { NIACINAMIDE, sheet, useCatalog } from './testing/catalog';

const { server, curator, add, list, importFile, publish } = useCatalog();

const edit = ({ id, revision }, form) =>
  curator.api.editProduct({
    params: { id },
    query: { revision },
    body: { name: 'Serum', inciText: NIACINAMIDE, ...form },
  });

describe('editing', () => {
  it('reads a typed price and size, and grades the product', async () => {
    expect(await add({ price: '19,90', currency: 'eur', size: '7,5' })).toMatchObject({
      priceMinor: 1990,
      price: '19.90',
      currency: 'EUR',
      priceDate: localDay(new Date()),
      sizeMl: 7.5,
      category: 'serum',
      letter: 'A',
    });
  });

  it.each([
    [{ name: ' ' }, 'name'],
    [{ barcode: '0012345678906' }, 'barcode'],
    [{ price: '1,299', currency: 'USD' }, 'price'],
    [{ price: '5' }, 'price'],
    [{ currency: 'ABC' }, 'currency'],
    [{ priceDate: '2026-02-30' }, 'priceDate'],
    [{ size: '1,000 ml' }, 'size'],
    [{ inciText: 'Please see the pack for details.' }, 'inciText'],
    [{ labelPercents: [{ activeId: 'niacinamide', percent: 101 }] }, 'labelPercents'],
  ])('refuses %o on its field', async (form, field) => {
    const { failure } = await curator.api.addProduct({
      body: { name: 'Serum', inciText: NIACINAMIDE, ...form },
    });
    expect(Object.keys(failure.fields)).toEqual([field]);
    expect(await list()).toEqual([]);
  });

  it('refuses a second product with the same barcode, or the same name and size', async () => {
    await add({ name: 'First', barcode: '04252614' });
    await add({ name: 'Second', size: '30 ml' });
    await expect(add({ barcode: '042100005264' })).rejects.toThrow('"First" already has this barcode.');
    await expect(add({ name: 'SECOND', size: '1 oz / 30 mL' })).rejects.toThrow(
      'already has this brand, name and size',
    );
  });

  it('lets one of two simultaneous edits through, and no stale deletion', async () => {
    const product = await add();
    const results = await Promise.all([edit(product, { brand: 'One' }), edit(product, { brand: 'Two' })]);
    expect(results.map(({ failure }) => failure?.status).sort()).toEqual([409, undefined]);
    const stale = await curator.api.deleteProduct({ params: product, query: { revision: product.revision } });
    expect(stale.failure.status).toBe(409);
    expect(await list()).toEqual([results.find(({ ok }) => ok).value]);
  });

  it('writes each change to the audit log', async () => {
    const product = await add({ name: 'Logged' });
    const { revision } = await unwrap(edit(product, { name: 'Logged', size: '50 ml' }));
    await curator.api.deleteProduct({ params: product, query: { revision } });
    expect((await unwrap(curator.api.listAudit({ query: { q: 'Logged' } }))).items).toMatchObject([
      { action: 'Deleted product' },
      { action: 'Edited product', detail: 'Size: 50 ml', actor: curator.email },
      { action: 'Added product' },
    ]);
  });
});

describe('re-grading', () => {
  const STRICTER = { effectiveMin: 4.5 };
  const status = () => unwrap(curator.api.getCatalogStatus());
  const importSerums = (count) =>
    importFile(
      sheet([
        { name: 'Niacinamide 5%' },
        ...Array.from({ length: count }, (_, index) => ({ name: `Niacinamide 3% no. ${index}` })),
      ]),
    );

  it('previews what a draft would move, and moves nothing', async () => {
    await importSerums(300);
    const actives = bundledReference.actives.map((active) =>
      active.id === 'niacinamide' ? { ...active, ...STRICTER } : active,
    );
    const preview = await previewGrades(server.services, { ...bundledReference, actives });
    expect(preview).toMatchObject({
      total: 301,
      checked: 301,
      moved: 300,
      moves: [{ from: 'A', to: 'D', count: 300 }],
    });
    expect(preview.examples).toHaveLength(100);
    expect((await list('3'))[0].letter).toBe('A');
  });

  it('takes up grades that an older engine left', async () => {
    const { id } = await add();
    await server.services.db('catalog_products').where({ id }).update({ ruleset: '0/old', letter: 'F' });
    await startRegrade(server.services);
    await server.services.jobs.drain();
    expect(await list()).toMatchObject([{ letter: 'A' }]);
  });

  it('has nothing to do for a new exchange rate', async () => {
    await add();
    await publish('exchangeRates', { EUR: { currency: 'EUR', perUsd: 0.9, date: '2026-01-02' } });
    expect(await status()).toMatchObject({ products: 1, outdated: 0 });
  });

  it("follows a publication, in dupes too, and leaves curators' open forms valid", async () => {
    await importSerums(1100);
    await publish('actives', { niacinamide: STRICTER });
    expect(await status()).toMatchObject({ outdated: 1101 });
    await server.services.jobs.drain();
    expect(await status()).toMatchObject({ products: 1101, outdated: 0 });
    expect((await list('3'))[0]).toMatchObject({ letter: 'D', revision: 1 });
    const { items } = await unwrap(
      server.api.findDupes({ body: { profile: { niacinamide: 100 }, letter: 'F' } }),
    );
    expect(items.map(({ name }) => name)).toEqual(['Niacinamide 5%']);
  });
});
