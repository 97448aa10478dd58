import { unwrap } from '@skingrade/contract';
import { productFormSchema } from '@skingrade/contract/admin';
import { CATEGORIES } from '@skingrade/core';
import * as v from 'valibot';
import { beforeEach, expect, it } from 'vitest';
import { selectProducts } from '../store';
import { sheet, useCatalog } from '../testing/catalog';
import { sampleProducts } from './products';
import { seedSamples } from './seed';

const { server, curator, importFile, add, list } = useCatalog({ demo: true });
const COUNT = sampleProducts().length;
const status = () => unwrap(curator.api.getCatalogStatus());

it('starts a demo with valid samples of every category and letter', async () => {
  for (const form of sampleProducts()) expect(v.parse(productFormSchema, form).barcode).toMatch(/^2\d{12}$/);
  const products = await selectProducts(server.services.db, '');
  expect(products).toHaveLength(COUNT);
  expect(new Set(products.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
  expect(new Set(products.map(({ letter }) => letter))).toEqual(new Set([...'ABCDF', 'none']));
});

beforeEach(async () => {
  if ((await status()).samples > 0) return;
  await server.services.db('catalog_products').delete();
  await seedSamples(server.services.db);
});

it.each(['niacinamide', 'retinoid', 'vitaminC', 'aha', 'bha', 'humectant'])(
  'has dupes for a %s serum',
  async (name) => {
    const body = {
      profile: { [name]: 100 },
      letter: 'A',
      priceMinor: 4000,
      sizeMl: 30,
      category: 'serum',
      sameCategory: true,
    };
    const { items } = await unwrap(server.api.findDupes({ body }));
    expect(items.filter(({ sample }) => sample).length).toBeGreaterThanOrEqual(3);
  },
);

it('stay through a dry run, a file with no good row, and their own export', async () => {
  await importFile(sheet([{}]), { mode: 'dryRun' });
  await importFile(sheet([{ ingredients: '' }]));
  const exported = await (await unwrap(curator.api.exportCatalog())).text();
  expect(await importFile(exported)).toMatchObject({ unchanged: COUNT });
  expect(await status()).toMatchObject({ products: COUNT, samples: COUNT });
});

it("give way to an import, even of a product with a sample's barcode, and do not return", async () => {
  const exported = await (await unwrap(curator.api.exportCatalog())).text();
  expect(await importFile(sheet([{ name: 'Real', barcode: '2990000010018' }]))).toMatchObject({ added: 1 });
  await seedSamples(server.services.db);
  expect(await importFile(exported)).toMatchObject({ rejected: COUNT });
  expect(await list()).toMatchObject([{ name: 'Real', sample: false }]);
});

it('give way to a product that a curator adds, but not to one that is refused', async () => {
  await expect(add({ inciText: 'Nothing to read here.' })).rejects.toThrow();
  expect(await status()).toMatchObject({ samples: COUNT });
  await add();
  expect(await status()).toMatchObject({ products: 1, samples: 0 });
});
