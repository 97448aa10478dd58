import fc from 'fast-check';
import { expect, it } from 'vitest';
import { gtinCheckDigit, printedBarcode, readBarcode } from '.';

it.each([
  ['04252614', '042100005264'],
  ['01234505', '012000003455'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
])('reads UPC-E %s as UPC-A %s, and so its EAN-13 and GTIN-14', (upcE, upcA) => {
  for (const form of [upcE, upcA, `0${upcA}`, `00${upcA}`]) expect(readBarcode(form).gtin).toBe(`00${upcA}`);
});

it('reads EAN-8, and digits spaced as on the pack', () => {
  expect(readBarcode('9638 5074')).toEqual({ ok: true, gtin: '00000096385074', alternative: null });
});

it("keeps both meanings of eight digits, unless the scanner's format says which", () => {
  expect(readBarcode('01234565')).toMatchObject({ gtin: '00012345000065', alternative: '00000001234565' });
  expect(readBarcode('01234565', 'ean8')).toMatchObject({ gtin: '00000001234565', alternative: null });
  expect(readBarcode('01234565', 'upc_e')).toMatchObject({ gtin: '00012345000065', alternative: null });
});

it('tells a misread digit from a wrong length', () => {
  expect(readBarcode('0012345678905').ok).toBe(true);
  expect(readBarcode('0012345678906').code).toBe('badCheckDigit');
  expect(readBarcode('0012345').code).toBe('badLength');
});

it('takes no QR code for a product, even one of digits', () => {
  expect(readBarcode('https://brand.example/offer?id=7', 'qr').code).toBe('notAProductCode');
  expect(readBarcode('0012345678905', 'qr').code).toBe('notAProductCode');
});

it('catches any one wrong digit, and reads any printed code back', () => {
  const bodies = fc.stringMatching(/^(\d{7}|\d{12,13})$/).map((body) => body.padStart(13, '0'));
  const property = fc.property(bodies, fc.nat(13), fc.integer({ min: 1, max: 9 }), (body, at, shift) => {
    const gtin = body + gtinCheckDigit(body);
    const misread = gtin.slice(0, at) + ((Number(gtin[at]) + shift) % 10) + gtin.slice(at + 1);
    expect(readBarcode(printedBarcode(gtin)).gtin).toBe(gtin);
    expect(readBarcode(misread).code).toBe('badCheckDigit');
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
