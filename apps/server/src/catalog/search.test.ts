import { unwrap } from '@skingrade/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { NIACINAMIDE, sheet, useCatalog } from './testing/catalog';

const { server, importFile, list } = useCatalog();

beforeEach(() =>
  importFile(
    sheet([
      { brand: 'L’Étoile Rose-Bleue', name: 'Crème Hydratante', barcode: '042100005264' },
      { brand: 'Plainly', name: 'Niacinamide 10% Serum', barcode: '96385074' },
      { brand: 'Plainly', name: 'Niacinamide 5% Serum for Oily Skin', barcode: '0012345678905' },
      { brand: 'Plainly', name: 'Retinol 0.3% Cream' },
      { brand: 'Plainly', name: 'Retinal Cream' },
      { brand: 'Clearday', name: 'Salicylic Acid Toner' },
      { brand: '맑은', name: '수분 크림' },
    ]),
  ),
);

describe('barcode look-up', () => {
  const lookUp = (barcode) => server.api.lookUpBarcode({ params: { barcode } });

  it('finds one product by every form of its code', async () => {
    for (const form of ['04252614', '042100005264', '0042100005264', '00042100005264']) {
      expect((await lookUp(form)).value).toMatchObject({
        found: true,
        name: 'Crème Hydratante',
        brand: 'L’Étoile Rose-Bleue',
        inciText: NIACINAMIDE,
      });
    }
    for (const form of ['96385074', '0000096385074'])
      expect((await lookUp(form)).value.barcode).toBe('96385074');
  });

  it('gives each of many callers at once their own product', async () => {
    const names = {
      96385074: 'Niacinamide 10% Serum',
      '04252614': 'Crème Hydratante',
      4006381333931: undefined,
    };
    const codes = Array.from({ length: 20 }, () => Object.keys(names)).flat();
    const replies = await Promise.all(codes.map(lookUp));
    expect(replies.map(({ value }) => value.name)).toEqual(codes.map((code) => names[code]));
  });

  it('finds an EAN-8 that also reads as a UPC-E', async () => {
    await importFile(sheet([{ name: 'Own brand', barcode: '0000001234565' }]));
    expect((await lookUp('01234565')).value.name).toBe('Own brand');
  });

  it('tells an unknown product from a misread digit, and from a QR code', async () => {
    expect((await lookUp('4006381333931')).value).toEqual({ found: false });
    expect((await lookUp('0012345678906')).failure).toMatchObject({ status: 400, code: 'bad_check_digit' });
    expect((await lookUp('https://brand.example/offer?id=7')).failure).toMatchObject({
      status: 400,
      code: 'bad_barcode',
    });
  });
});

describe('search', () => {
  const search = async (q) =>
    (await unwrap(server.api.searchCatalog({ query: { q } }))).items.map(({ name }) => name);

  it.each([
    ['letoile creme', ['Crème Hydratante']],
    ["L'ETOILEROSE", ['Crème Hydratante']],
    ['serum plainly', ['Niacinamide 10% Serum', 'Niacinamide 5% Serum for Oily Skin']],
    ['niac 5%', ['Niacinamide 5% Serum for Oily Skin']],
    ['niacinimide sreum oily', ['Niacinamide 5% Serum for Oily Skin']],
    ['salycilic', ['Salicylic Acid Toner']],
    ['retinol 0,3', ['Retinol 0.3% Cream']],
    ['retinol', ['Retinol 0.3% Cream', 'Retinal Cream']],
    ['크림', ['수분 크림']],
    ['96385074', ['Niacinamide 10% Serum']],
    ['toothpaste', []],
    ['plainly toothpaste', []],
    ['clearday salicylic face toner', ['Salicylic Acid Toner']],
    ['acme clearday toner', ['Salicylic Acid Toner']],
    ['clearday salicylic face wash', []],
    [`' & !(:* | \\ % ?`, []],
  ])('for %s', async (q, names) => expect(await search(q)).toEqual(names));

  it('finds a name that is spaced or joined otherwise', async () => {
    const names = ['G.L.O. Oil-Free Gel', 'MultiVitamin + Zinc Mist'];
    await importFile(sheet(names.map((name) => ({ name }))));
    for (const q of ['glo gel', 'oilfree']) expect(await search(q)).toEqual([names[0]]);
    for (const q of ['multi vitamin', 'and zinc 30ml']) expect(await search(q)).toEqual([names[1]]);
  });

  it('completes a start that many words share', async () => {
    const letters = [...'abcdefgh'];
    await importFile(
      sheet(letters.flatMap((a) => letters.map((b) => ({ brand: `Zo${a}${b}`, name: `${a}${b} gel` })))),
    );
    expect(await search('hh zo')).toEqual(['hh gel']);
  });

  it('gives curators near spellings only where nothing matches as typed', async () => {
    expect(await list('retinol')).toHaveLength(1);
    expect(await list('retinul')).toHaveLength(2);
    expect(await list('')).toHaveLength(7);
  });
});
