import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { stringify } from 'csv-stringify/sync';
import exceljs from 'exceljs';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { possibleDays } from './dates';
import { readRows } from './rows';
import { openTable } from './table';

const LIST = 'Aqua, Niacinamide, 1,2-Hexanediol';
const HEADER = ['brand', 'name', 'price', 'currency', 'size', 'barcode', 'price_date', 'ingredients'];
const ROW = ['Acmé', 'Sérum "B3"', '1299.50', 'EUR', '7.5 ml', '042100005264', '2026-03-25', LIST];
const FACTS = {
  brand: 'Acmé',
  name: 'Sérum "B3"',
  priceMinor: 129950,
  currency: 'EUR',
  sizeMl: 7.5,
  barcode: '00042100005264',
  priceDate: '2026-03-25',
  inciText: LIST,
};

async function read(content, defaults = {}) {
  const bytes = Buffer.from(content);
  const chunks = Array.from({ length: Math.ceil(bytes.length / 999) }, (_, at) =>
    bytes.subarray(at * 999, (at + 1) * 999),
  );
  const table = await openTable(Readable.from(chunks));
  const rows = [];
  for await (const row of readRows(table, {
    currency: '',
    priceDate: '',
    source: '',
    licence: '',
    ...defaults,
  })) {
    rows.push({ ...row, ...row.facts });
  }
  return rows;
}

const rowWith = (cells) => HEADER.map((column, index) => cells[column] ?? ROW[index]);
const csv = (cells = {}, options = {}) => stringify([HEADER, rowWith(cells)], options);

function workbook(sheets) {
  const book = new exceljs.Workbook();
  for (const [name, rows] of Object.entries(sheets)) book.addWorksheet(name).addRows(rows);
  return book.xlsx.writeBuffer();
}

describe("a curator's sheet", () => {
  it.each(
    Object.entries({
      commas: () => csv(),
      'tabs, gzipped': () => gzipSync(csv({}, { delimiter: '\t' })),
      'semicolons and German figures': () =>
        csv({ price: '1.299,50 €', size: '7,5 ml', price_date: '25.03.2026' }, { delimiter: ';' }),
      'a byte order mark and CRLF': () => csv({}, { bom: true, record_delimiter: 'windows' }),
      'UTF-16': () => Buffer.from(csv({}, { bom: true, delimiter: '\t' }), 'utf16le'),
      'a title, empty rows and a repeated header': () =>
        `Our range, 2026\n\n${csv()},,,\n\n${HEADER.join()}\n`,
      'other headings': () =>
        csv().replace(/.*/, ' Brand,Product Name,PRICE,Currency,Size,EAN,Price date,INCI'),
      'units in the headings': () =>
        csv({ currency: '', size: '7.5' }).replace('price,', 'Price (EUR),').replace('size', 'Size (g)'),
      'a barcode without its leading zero': () => csv({ barcode: '42100005264' }),
      'a workbook with typed cells': () =>
        workbook({
          Notes: [['Read me']],
          Products: [
            ['Our range'],
            [],
            HEADER,
            rowWith({
              name: { richText: [{ text: 'Sérum ' }, { text: '"B3"', font: { bold: true } }] },
              price: { formula: '1+1', result: 1299.5000000000002 },
              size: 7.5,
              barcode: 42100005264,
              price_date: new Date('2026-03-25'),
            }),
          ],
        }),
    }),
  )('reads the same with %s', async (_, file) => expect(await read(await file())).toMatchObject([FACTS]));

  it('keeps characters whole throughout a long file', async () => {
    const rows = [
      HEADER,
      ...Array.from({ length: 3000 }, (_, index) => rowWith({ name: `수분 크림 ${index}` })),
    ];
    for (const file of [stringify(rows), gzipSync(stringify(rows)), await workbook({ Products: rows })]) {
      expect((await read(file)).map(({ name }) => name)).toEqual(rows.slice(1).map(([, name]) => name));
    }
  });

  it.each([
    [csv({ price: '1.299' }), 'could mean 1.299 or 1299. Write 1.30 or 1299.'],
    [csv({ currency: '' }), 'needs a currency'],
    [csv({ price_date: '03/04/2026' }), 'could mean 2026-04-03 or 2026-03-04'],
    [csv({ price_date: 'spring' }), 'year-month-day'],
    [csv({ barcode: '4.21E+10' }), 'spreadsheet rounded'],
    [csv({ barcode: '042100005265' }), 'check digit'],
    [csv().replace(`"${LIST}"`, LIST), '11 cells where the header has 8'],
    [Buffer.from(csv(), 'latin1'), 'not UTF-8'],
  ])('rejects a row that it could misread (%#)', async (file, cause) => {
    expect(await read(file)).toEqual([
      { row: 2, product: expect.any(String), cause: expect.stringContaining(cause) },
    ]);
  });

  it("applies the import's defaults only where a row is silent", async () => {
    const defaults = { currency: 'GBP', priceDate: '2020-01-01', source: 'A shop' };
    expect(await read(csv(), defaults)).toMatchObject([{ ...FACTS, source: 'A shop' }]);
    expect(await read(csv({ currency: '', price_date: '' }), defaults)).toMatchObject([defaults]);
  });

  it.each([
    [() => '', 'empty'],
    [() => 'brand,name\nAcme,Serum', 'No header row'],
    [() => 'name,inci,ingredients\n', 'Two columns'],
    [() => `${csv()}Acme,"Serum\n`, 'Row 3 never ends'],
    [() => gzipSync(csv()).subarray(0, -12), 'damaged or incomplete'],
    [() => zipSync({ 'a.txt': new Uint8Array(51e6) }, { level: 1 }), '50 MB'],
    [async () => (await workbook({ A: [HEADER] })).subarray(0, 500), 'not a readable xlsx'],
    [() => workbook({ A: [HEADER, ROW], B: [HEADER, ROW] }), 'one sheet at a time'],
  ])('refuses a whole file (%#)', async (file, cause) => expect(read(await file())).rejects.toThrow(cause));
});

it.each([
  ['2026/3/5', '2026-03-05'],
  ['20260305', '2026-03-05'],
  ['05.03.2026', '2026-03-05'],
  ['5.3.26', '2026-03-05'],
  ['3/25/2026', '2026-03-25'],
  ['25/03/2026 00:00', '2026-03-25'],
  ['2026-03-05T23:30:00-05:00', '2026-03-05'],
  ['March 5th, 2026', '2026-03-05'],
  ['5-Mar-26', '2026-03-05'],
  ['46086', '2026-03-05'],
])('reads the date %s', (cell, day) => expect(possibleDays(cell)).toEqual([day]));

describe('Open Beauty Facts', () => {
  const CREDIT = { source: 'Open Beauty Facts', licence: 'ODbL 1.0' };

  it('reads the full export, in which a quotation mark opens nothing', async () => {
    const lines = [
      'code|url|created_t|product_name|quantity|brands|categories_en|ingredients_text',
      `42100005264|u|1|"Clear &amp; Calm|150ml|Acme, Acme Group|Face,Cleansers|${LIST}`,
      `123|u|1|Night Oil|2|||${LIST}`,
    ];
    expect(await read(gzipSync(lines.join('\n').replaceAll('|', '\t')))).toMatchObject([
      {
        name: '"Clear & Calm',
        brand: 'Acme',
        barcode: FACTS.barcode,
        sizeMl: 150,
        category: 'cleanser',
        ...CREDIT,
      },
      {
        name: 'Night Oil',
        barcode: null,
        sizeMl: null,
        notes: [expect.stringContaining('without its code')],
      },
    ]);
  });

  it('restores a code that a spreadsheet made a number, and rejects one that it rounded', async () => {
    const rows = ['42100005264.0', '4,21E+10'].map((code) => `${code};Serum;${LIST}`);
    expect(await read(['code;product_name;ingredients_text', ...rows].join('\n'))).toMatchObject([
      { barcode: FACTS.barcode },
      { cause: expect.stringContaining('spreadsheet rounded') },
    ]);
  });

  it("reads a search export in English, else in the product's own language", async () => {
    const rows = [
      ['code', 'lc', 'product_name_de', 'product_name_en', 'product_name_fr', 'ingredients_text_fr'],
      ['96385074', 'fr', 'Creme', 'Cream', 'Crème', 'Aqua,\nGlycerin'],
      ['04252614', 'fr', 'Seife', '', 'Savon', LIST],
      ['4006381333931', 'fr', '', '', '', LIST],
      ['0012345678905', 'en', '', 'No list', '', ''],
    ];
    expect(await read(stringify(rows, { delimiter: '\t' }))).toMatchObject([
      { name: 'Cream', inciText: 'Aqua,\nGlycerin', ...CREDIT },
      { name: 'Savon' },
      { name: 'Product 4006381333931' },
      { row: 5, cause: 'A product needs an ingredient list.' },
    ]);
  });
});
