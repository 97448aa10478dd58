import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inReadingOrder } from './order';

const piece = (text, left, top, width = 300) => ({ text, left, top, width, height: 30 });
const read = (pieces) => inReadingOrder(pieces).map((row) => row.map(({ text }) => text).join(' '));

test('the pieces of a justified row are joined from left to right', () => {
  const pieces = [piece('c', 220, 37, 80), piece('d', 0, 80), piece('b', 0, 42, 80), piece('a', 0, 0)];
  expect(read(pieces)).toEqual(['a', 'b c', 'd']);
});

test('tightly set rows whose frames overlap stay apart', () => {
  expect(read([piece('b', 0, 15), piece('a', 0, 0)])).toEqual(['a', 'b']);
});

test('columns under a wide title are read one after the other, in whatever order they were found', () => {
  const pieces = [
    piece('title', 0, 0, 700),
    ...[0, 1, 2].flatMap((row) => [
      piece(`left${row}`, 0, 100 + row * 40),
      piece(`right${row}`, 400, 100 + row * 40),
    ]),
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(pieces, { minLength: pieces.length }), (shuffled) => {
      expect(read(shuffled)).toEqual(['title', 'left0', 'left1', 'left2', 'right0', 'right1', 'right2']);
    }),
    { seed: 1 },
  );
});

test('no piece is lost or repeated, however they lie', () => {
  const anywhere = fc.tuple(fc.nat(900), fc.nat(900), fc.nat(400));
  fc.assert(
    fc.property(fc.array(anywhere, { maxLength: 30 }), (places) => {
      const pieces = places.map((place, index) => piece(String(index), ...place));
      const ordered = inReadingOrder(pieces).flat();
      expect(ordered.sort((a, b) => a.text - b.text)).toEqual(pieces);
    }),
    { seed: 1 },
  );
});
