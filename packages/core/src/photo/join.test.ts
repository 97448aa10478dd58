import fc from 'fast-check';
import { expect, test } from 'vitest';
import { joinPhotos } from './join';

const LIST = [
  'Aqua, Niacinamide, Glycerin, Butylene Glycol, Squalane,',
  'Centella Asiatica Leaf Extract, Sodium Hyaluronate, Zinc',
  'PCA, Camellia Sinensis Leaf Extract, Allantoin, Xanthan',
  'Gum, Disodium EDTA, Ethylhexylglycerin, Phenoxyethanol.',
];
const columns = (from, to) => LIST.map((row) => row.slice(from, to).trim());

test('the two sides of a bottle give the whole list, wherever they overlap and in either order', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 10, max: 30 }),
      fc.integer({ min: 8, max: 20 }),
      fc.boolean(),
      (cut, overlap, swap) => {
        const sides = [columns(0, cut + overlap), columns(cut)];
        expect(joinPhotos(...(swap ? sides.reverse() : sides))).toEqual({ rows: LIST, overlapped: true });
      },
    ),
    { seed: 1 },
  );
});

test('what is misread where a photo turns away is taken from the other photo', () => {
  const left = columns(0, 32).map((row) => `${row}ii!`);
  const right = columns(18).map((row) => `%l${row}`);
  expect(joinPhotos(left, right).rows).toEqual(LIST);
});

test('a heading and a short last row that only one side shows keep their places', () => {
  const left = ['Ingredients:', ...columns(0, 34), 'Parfum'];
  expect(joinPhotos(left, columns(22)).rows).toEqual(['Ingredients:', ...LIST, 'Parfum']);
});

test('the top and the bottom of a long list share their rows once', () => {
  expect(joinPhotos(LIST.slice(0, 3), LIST.slice(2)).rows).toEqual(LIST);
  expect(joinPhotos(LIST.slice(2), LIST.slice(0, 3)).rows).toEqual(LIST);
  expect(joinPhotos(LIST, LIST).rows).toEqual(LIST);
});

test('words that merely recur are no overlap', () => {
  expect(joinPhotos(LIST.slice(0, 2), LIST.slice(2))).toEqual({ rows: LIST, overlapped: false });
});
