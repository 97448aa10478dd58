import { describe, expect, test, vi } from 'vitest';
import { readLabel } from '../label';
import { bundledReference as reference } from '../reference';
import { isLegible } from './compare';
import { listInPhoto, rereadDoubts } from './reading';

const listIn = (...rows) =>
  listInPhoto(
    rows.map((text, index) => ({ text, left: 0, top: index * 40, width: 600, height: 30 })),
    reference,
  );

describe('finding the list', () => {
  const list = ['Ingredients: Aqua, Niacinamide, Glycerin,', 'Xanthan Gum, Phenoxyethanol.'];

  test('claims above it and small print below it are left out', () => {
    const above = ['Apply morning and evening to clean skin.', 'Retinol, Peptides, Ceramides'];
    expect(listIn(...above, ...list, 'Made in France. Keep out of reach of children.').rows).toEqual(list);
  });

  test.each(['Composition :', 'Ingrédients :', 'Składniki:', 'INCI:'])('"%s" starts it', (heading) => {
    const rows = [`${heading} Aqua, Niacinamide, Glycerin,`, 'Xanthan Gum, Phenoxyethanol.'];
    expect(listIn('Key ingredients: Retinol, Peptides, Ceramides', ...rows).rows).toEqual(rows);
  });

  test('it needs no heading', () => {
    const bare = ['Aqua, Niacinamide, Glycerin,', 'Xanthan Gum, Phenoxyethanol.'];
    expect(listIn('Smooth over the face every night.', ...bare, 'www.brand.example').rows).toEqual(bare);
  });

  test('unknown names at its end stay in view', () => {
    const rows = ['Ingredients: Aqua, Niacinamide, Glycerin,', 'Zzyzxqwert Blorptang, Frobnitz Quux.'];
    expect(listIn(...rows, 'Distributed by Sample Co, Springfield').rows).toEqual(rows);
  });

  test('a Drug Facts panel keeps its actives and loses its warnings', () => {
    const actives = ['Active ingredient', 'Salicylic Acid 2%'];
    const inactive = [
      'Inactive ingredients: Water, Glycerin, Butylene Glycol,',
      'Sodium Hydroxide, Disodium EDTA',
    ];
    const prose = [
      'Warnings: for external use only. When using this',
      'product, skin irritation is more likely to occur',
    ];
    expect(listIn('Drug Facts', ...actives, ...prose, ...inactive).rows).toEqual([...actives, ...inactive]);
  });

  test('prose alone holds none', () => {
    expect(listIn('Apply to clean skin every morning', 'and keep away from the eyes').rows).toEqual([]);
  });
});

test.each([
  ['48213 B - THMGREDIENTS: AQUA, GLYCERIN, SQUALANE', 'Ingredients: AQUA, GLYCERIN, SQUALANE'],
  ['AQUA « GLYCERIN + SQUALANE* » TOCOPHEROL © MICA', 'AQUA • GLYCERIN • SQUALANE • TOCOPHEROL • MICA'],
  [
    'Aqua, Glycerin*, Squalane*, Tocopherol*, Mica* [+/- CI 77491]',
    'Aqua, Glycerin*, Squalane*, Tocopherol*, Mica* [+/- CI 77491]',
  ],
  ['Aqua, Glycerin, (177891, C1 77492, 077499', 'Aqua, Glycerin, CI 77891, CI 77492, CI 77499'],
  [
    'Aqua, Glycerin, Retinol (15000 ppm), Squalane (110000 ppm)',
    'Aqua, Glycerin, Retinol (15000 ppm), Squalane (110000 ppm)',
  ],
  [
    '| Aqua, Cocamidopropy! Betaine, Cocos Nucifera Qil ~',
    'Aqua, Cocamidopropyl Betaine, Cocos Nucifera Oil',
  ],
  ['Aqua, Glycerin, Squalane, (ETRIMONIUM (HLORIDE', 'Aqua, Glycerin, Squalane, CETRIMONIUM CHLORIDE'],
  [
    'Aqua, Glycerin, Lavandula Angustifoha {Lavender) Oil',
    'Aqua, Glycerin, Lavandula Angustifolia (Lavender) Oil',
  ],
])('%s is tidied to %s', (seen, tidied) => {
  expect(listIn(seen).rows).toEqual([tidied]);
});

test('a speck does not make two lists of one, and two real lists stay two', () => {
  const first = 'Ingredients: Aqua, Glycerin, Squalane, Betaine, Allantoin,';
  const errorOf = (...rows) => readLabel(listIn(...rows).rows.join('\n'), reference).error?.code;
  expect(errorOf(first, 'Rosa Damascena Flower. Water, Bisabolol, Niacinamide, Carbomer')).toBeUndefined();
  expect(
    errorOf(first, 'Rosa Damascena Flower = I', 'Water, Bisabolol, Niacinamide, Carbomer'),
  ).toBeUndefined();
  expect(errorOf(first, 'Bisabolol. Aqua, Glycerin, Niacinamide, Carbomer')).toBe('severalLists');
});

test('a letter at the end of a row stays where it starts a broken name', () => {
  const rows = ['Aqua, Glycerin, Squalane, Ni', 'acinamide, Phenoxyethanol'];
  expect(listIn(...rows).rows).toEqual(rows);
});

describe('reading again', () => {
  const reread = (list, ...ways) => rereadDoubts(list, ways, reference, () => undefined);

  test('each reading gives the names that it got right, and sure rows are left alone', async () => {
    const again = vi.fn(async () => 'Squalane, Allantoin, Panthenol, Dxmxthxcxnx');
    const rows = await reread(
      listIn(
        'Aqua, Niacinamide, Glycerin, Betaine,',
        'Xanthan Gum, Tocopherol, Carbomer,',
        'Sqxxlxnx, Allantoin, Panthenol, Dimethicone',
      ),
      again,
    );
    expect(rows[2]).toBe('Squalane, Allantoin, Panthenol, Dimethicone');
    expect(again.mock.calls.map(([[{ top }]]) => top)).not.toContain(0);
  });

  test('an unreadable name is not dropped for a reading that skips it', async () => {
    const row = 'Aqua, Glycerin, Zzyzxqwert, Niacinamide, Phenoxyethanol';
    expect(await reread(listIn(row), async () => 'Aqua, Glycerin, Niacinamide, Phenoxyethanol')).toEqual([
      row,
    ]);
  });

  test('a row that reads the same twice is settled', async () => {
    const row = 'Aqua, Glycerin, Zzyzxqwert, Niacinamide, Phenoxyethanol';
    const third = vi.fn();
    await reread(listIn(row), async () => row, third);
    expect(third).not.toHaveBeenCalled();
  });
});

test('upside-down print is not legible', () => {
  expect(isLegible(['loueyjaAxouayd apiweuioeiN enby'], reference)).toBe(false);
  expect(isLegible(['Aqua, Niacinamide, Phenoxyethanol'], reference)).toBe(true);
});
