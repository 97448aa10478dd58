import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { unwrap } from '@skingrade/contract';
import { hasRealData, realDataPath } from '@skingrade/core/testing';
import { parse } from 'csv-parse/sync';
import { describe, expect, it, onTestFinished } from 'vitest';
import { NIACINAMIDE, sheet, useCatalog } from '../catalog/testing/catalog';
import { runNextBatch } from './batch';
import { runImport } from './run';
import { BATCH_ROWS, stageImport } from './stage';

const { server, curator, upload, finish, importFile, add, list } = useCatalog();
const serums = (count, more = {}) =>
  Array.from({ length: count }, (_, index) => ({ name: `Serum ${index}`, ...more }));
const productCount = async () => (await unwrap(curator.api.getCatalogStatus())).products;
const exported = async () => (await unwrap(curator.api.exportCatalog())).text();

describe('a second import', () => {
  it('doubles nothing, and updates what changed', async () => {
    const rows = [
      { name: 'Coded', barcode: '96385074' },
      { size: '30 ml', price: 5 },
      { size: '50 ml', price: 7 },
    ];
    expect(await importFile(sheet(rows))).toMatchObject({ state: 'done', total: 3, added: 3 });
    expect(await importFile(sheet(rows))).toMatchObject({ added: 0, unchanged: 3 });
    const changed = [
      { name: 'Renamed', barcode: '96385074' },
      { name: 'SERUM', size: '1 oz/30ml', price: 6 },
    ];
    expect(await importFile(sheet(changed))).toMatchObject({ added: 0, updated: 2 });
    expect(await list()).toMatchObject([{ name: 'Renamed' }, { priceMinor: 600 }, { priceMinor: 700 }]);
  });

  it('gives a product its barcode, and erases nothing for an empty cell', async () => {
    const known = {
      price: 5,
      size: '30 ml',
      price_date: '2025-01-02',
      category: 'eye',
      label_percents: 'niacinamide=1',
    };
    await importFile(sheet([known]));
    expect(await importFile(sheet([{ size: '30 ml', barcode: '96385074' }]))).toMatchObject({ updated: 1 });
    expect(await importFile(sheet([{ size: '30 ml', price: 5 }]))).toMatchObject({ unchanged: 1 });
    expect(await list()).toMatchObject([
      { barcode: '96385074', priceDate: '2025-01-02', category: 'eye', letter: 'D' },
    ]);
  });

  it('keeps namesakes apart when the file lists each', async () => {
    const file = sheet([{ barcode: '96385074' }, ...serums(BATCH_ROWS), { barcode: '04252614' }, {}]);
    expect(await importFile(file)).toMatchObject({ added: BATCH_ROWS + 3 });
    expect(await importFile(file)).toMatchObject({ unchanged: BATCH_ROWS + 3 });
  });

  it('gives a bare product to one barcode only, when two batches ask at once', async () => {
    await importFile(sheet([{}]));
    const others = serums(BATCH_ROWS * 2 - 2);
    const { id } = await unwrap(upload(sheet([{ barcode: '96385074' }, ...others, { barcode: '04252614' }])));
    await Promise.all([runNextBatch(server.services.db), runNextBatch(server.services.db)]);
    expect(await finish(id)).toMatchObject({ updated: 1, added: others.length + 1 });
    expect(await productCount()).toBe(others.length + 2);
  });

  it("never lets Open Beauty Facts replace a curator's work, and says when a sheet does", async () => {
    await add({ name: 'Checked', barcode: '96385074' });
    const { rejections } = await importFile(
      `code\tproduct_name\tingredients_text\n96385074\tOther\t${NIACINAMIDE}`,
    );
    expect(rejections).toMatchObject([{ cause: expect.stringContaining("curator's version") }]);
    const { remarks } = await importFile(sheet([{ barcode: '96385074' }]));
    expect(remarks).toMatchObject([{ cause: expect.stringContaining('replaces') }]);
  });
});

it('lists each rejected row with its cause, and takes the rest', async () => {
  const bad = [
    { name: 'Serum 0' },
    { name: 'Prose', ingredients: 'Please see the pack.' },
    { name: 'Nul\0', price: 'free' },
  ];
  const { added, rejections } = await importFile(sheet([...serums(510), ...bad]));
  expect(added).toBe(510);
  expect(rejections).toMatchObject([
    { row: 512, product: 'Acme Serum 0', cause: 'It repeats the brand, name and size of row 2.' },
    { row: 513, product: 'Acme Prose' },
    { row: 514, cause: expect.stringContaining('"free" is not a price') },
  ]);
});

it('counts the causes that rows share, and lists the rows of one', async () => {
  const kit = `Step 1: ${NIACINAMIDE}\n\nStep 2: ${NIACINAMIDE}, Retinol`;
  const { id } = await importFile(
    sheet([{ name: 'Kit', ingredients: kit }, ...serums(3, { ingredients: '' })]),
  );
  const cause = 'A product needs an ingredient list.';
  const problems = (query) => unwrap(curator.api.listImportProblems({ params: { id }, query }));
  expect(await problems({ cause })).toMatchObject({ total: 3, causes: [{ cause, count: 3 }] });
  expect((await problems({})).items[0].cause).toContain('Give each a row of its own.');
});

it('tells the command that an import which broke off will go on, as it then does', async () => {
  const { db } = server.services;
  const request = {
    bytes: Readable.from([Buffer.from(sheet(serums(3)))]),
    fileName: 'a.csv',
    dryRun: false,
    defaults: {},
    actor: null,
  };
  await db.raw('alter table catalog_words rename to out_of_reach');
  await expect(runImport(server.services, request, () => undefined)).rejects.toThrow('Nothing is lost');
  await db.raw('alter table out_of_reach rename to catalog_words');
  await server.services.jobs.drain();
  expect(await productCount()).toBe(3);
});

it('changes nothing in a dry run, which can then be applied once', async () => {
  const counts = { state: 'done', added: 1, rejected: 1, rejections: [{ row: 3 }] };
  const dry = await importFile(sheet([{}, { name: '' }]), { mode: 'dryRun' });
  expect(dry).toMatchObject({ ...counts, canApply: true });
  expect(await productCount()).toBe(0);

  await unwrap(curator.api.applyImport({ params: dry }));
  expect(await finish(dry.id)).toMatchObject({ ...counts, dryRun: false, canApply: false });
  expect(await productCount()).toBe(1);
  expect((await curator.api.applyImport({ params: dry })).failure.status).toBe(409);
  expect(await server.services.db('import_batches').first()).toBeUndefined();
});

describe('an interrupted import', () => {
  it('imports nothing of a file that breaks off', async () => {
    async function* bytes() {
      yield Buffer.from(sheet(serums(4000)));
      throw new Error('Connection lost');
    }
    const request = { bytes: bytes(), fileName: 'cut.csv', defaults: {}, dryRun: false, actor: null };
    await expect(stageImport(server.services, request)).rejects.toThrow('Connection lost');
    const { failure } = await upload(`${sheet(serums(600))}Acme,"Unclosed`);
    expect(failure).toMatchObject({ status: 400, code: 'unreadable_file' });

    await server.services.jobs.drain();
    expect(await productCount()).toBe(0);
    const { items } = await unwrap(curator.api.listImports({ query: {} }));
    expect(items.slice(0, 2)).toMatchObject([{ state: 'failed' }, { state: 'failed', fileName: 'cut.csv' }]);
  });

  it('resumes where it stopped, and before a newer file', async () => {
    const older = await unwrap(upload(sheet(serums(600, { price: 1 }))));
    await runNextBatch(server.services.db);
    expect(await productCount()).toBe(BATCH_ROWS);
    await importFile(sheet([{ name: 'Serum 599', price: 2 }]));
    expect(await finish(older.id)).toMatchObject({ state: 'done', added: 600 });
    expect(await list('599')).toMatchObject([{ priceMinor: 200 }]);
  });

  it('keeps nothing of a batch that fails, and gives up on one that always does', async () => {
    const { db } = server.services;
    await db.raw(`alter table import_problems add constraint broken check (product <> 'Acme Bad')`);
    onTestFinished(() => db.raw('alter table import_problems drop constraint broken'));
    const { id } = await unwrap(upload(sheet([{}, { name: 'Bad', ingredients: '' }])));
    for (let attempt = 0; attempt < 5; attempt++) await expect(runNextBatch(db)).rejects.toThrow('broken');
    expect(await finish(id)).toMatchObject({ state: 'failed', added: 0 });
    expect(await productCount()).toBe(0);
  });

  it('stops when it is cancelled', async () => {
    const { id } = await unwrap(upload(sheet(serums(BATCH_ROWS + 1))));
    await runNextBatch(server.services.db);
    await unwrap(curator.api.cancelImport({ params: { id } }));
    expect(await finish(id)).toMatchObject({ state: 'cancelled', added: BATCH_ROWS });
  });
});

describe('the export', () => {
  it('holds no formula, and imports again unchanged', async () => {
    const names = [
      '=1+1',
      '+Serum',
      '-Serum',
      '@Serum',
      "'=quoted",
      "'plain",
      '＝wide',
      'N/A',
      'a "b", c; d',
      'lost \ufffd',
    ];
    for (const name of names)
      await add({ name, brand: name, source: name, licence: name, inciText: `- ${NIACINAMIDE}` });
    await add({ price: '1.250', currency: 'KWD', size: '-', barcode: '0000001234565', category: 'peel' });
    await add({
      inciText: 'Aqua,\r\nGlycolic Acid, Lactic Acid',
      labelPercents: [{ activeId: 'glycolic-acid', percent: 12.125, classTotal: true }],
    });

    const file = await exported();
    expect(
      parse(file)
        .flat()
        .filter((cell) => /^\s*[=+\-@＝]/.test(cell)),
    ).toEqual([]);
    expect(await importFile(file)).toMatchObject({ total: 12, unchanged: 12 });
    await server.services.db('catalog_products').delete();
    expect(await importFile(file)).toMatchObject({ added: 12 });
    expect(await exported()).toBe(file);
  });

  it.runIf(hasRealData)(
    'does so for the real catalog and Open Beauty Facts',
    { timeout: 300_000 },
    async () => {
      const retail = await importFile(readFileSync(realDataPath('catalog-us-2023.csv')));
      const open = await importFile(readFileSync(realDataPath('open-beauty-facts-2024.tsv')));
      expect([retail.total, open.total]).toEqual([1958, 3776]);
      expect(retail.added).toBeGreaterThan(1850);
      expect(open.added).toBeGreaterThan(550);
      const count = retail.added + open.added;
      expect(await importFile(await exported())).toMatchObject({ total: count, unchanged: count });
    },
  );
});
