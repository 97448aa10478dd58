import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { exchange, minorUnits, parseDecimal, parsePrice, parseSize, pricePerMl, priceText } from '.';

const refusal = (text) => expect.objectContaining({ ok: false, message: expect.stringContaining(text) });

describe('parseDecimal', () => {
  it.each([
    ['0,3', 0.3],
    [' 7.5 ', 7.5],
    ['.5', 0.5],
    ['5.', 5],
    ['0,025', 0.025],
    ['10 %', 10],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1\u202f234,5', 1234.5],
    ['1’234.50', 1234.5],
    ['1,234,567', 1234567],
    ['1,23,456', 123456],
    ['１２．５', 12.5],
    ['١٢٫٥', 12.5],
    ['1.2340', 1.234],
  ])('reads %s', (text, value) => expect(parseDecimal(text)).toEqual({ ok: true, value }));

  it.each(['abc', '-1', '1e3', '1,2,3', '1.234.5', '12 34', '0x10', '.'])('refuses %s', (text) =>
    expect(parseDecimal(text)).toEqual(refusal('not a number')),
  );

  it('names both readings of an ambiguous number, unless a ceiling leaves one', () => {
    expect(parseDecimal('1,234')).toEqual(refusal('1.234 or 1234'));
    expect(parseDecimal('2,125', 100)).toEqual({ ok: true, value: 2.125 });
  });
});

describe('parsePrice', () => {
  it.each([
    ['19,99', 'EUR', 1999],
    ['19,99 €', 'EUR', 1999],
    ['$1,299.00', 'USD', 129900],
    ['usd 8.2', 'USD', 820],
    ['19.-', 'CHF', 1900],
    ['¥1,500', 'JPY', 1500],
    ['1500.00', 'JPY', 1500],
    ['25.000원', 'KRW', 25000],
    ['1.250', 'KWD', 1250],
  ])('reads %s in %s', (text, currency, value) =>
    expect(parsePrice(text, currency)).toEqual({ ok: true, value }),
  );

  it.each([
    ['1,299', 'USD', 'could mean'],
    ['€20', 'USD', 'not a price in USD'],
    ['20k', 'USD', 'not a price in USD'],
    ['19.5', 'JPY', 'no decimals'],
    ['0.125', 'USD', 'at most 2'],
    ['-5', 'USD', 'not a price'],
    ['10-20', 'USD', 'not a price'],
    ['0', 'USD', 'more than 0'],
    ['99999999999', 'USD', 'too large'],
  ])('refuses %s in %s', (text, currency, cause) =>
    expect(parsePrice(text, currency)).toEqual(refusal(cause)),
  );

  it('reads back any price as it is stored, and as any locale writes it', () => {
    const currencies = fc.constantFrom('USD', 'JPY', 'KWD');
    const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG');
    const property = fc.property(
      fc.integer({ min: 1, max: 2e9 }),
      currencies,
      locales,
      (value, code, locale) => {
        const places = minorUnits(code);
        const local = (value / 10 ** places).toLocaleString(locale, { minimumFractionDigits: places });
        expect(parsePrice(local, code)).toEqual({ ok: true, value });
        expect(parsePrice(priceText(value, code), code)).toEqual({ ok: true, value });
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('parseSize', () => {
  it.each([
    ['7,5', 7.5],
    ['30ML', 30],
    ['1 oz/ 30 mL', 30],
    ['.5 oz / 14 g', 14],
    ['48 g (50 ml)', 50],
    ['1 FL. OZ.', 29.574],
    ['1.014 fl oz', 29.988],
    ['2 oz', 56.699],
    ['1/2 fl oz', 14.787],
    ['1½ oz', 42.524],
    ['0,25 l', 250],
    ['1 000 ml', 1000],
    ['3 x 0.17 oz/ 5 mL', 15],
    ['40mlx2', 80],
    ['1 mask, 25 ml', 25],
    ['Refill 50 ml', 50],
    ['100 мл', 100],
  ])('reads %s', (text, ml) => expect(parseSize(text)).toEqual({ ok: true, value: expect.closeTo(ml, 2) }));

  it.each([
    ['60 pads', 'no volume'],
    ['2 large sheets', 'no volume'],
    ['500 mg', 'no volume'],
    ['30 ml + 15 ml', 'several sizes'],
    ['30 ml / 50 ml', 'several sizes'],
    ['30-50 ml', 'several sizes'],
    ['5 masks 20 ml', 'several sizes'],
    ['-30 ml', 'several sizes'],
    ['1,000 ml', '1 or 1000'],
    ['0', 'between'],
    ['50 kg', 'between'],
  ])('refuses %s', (text, cause) => expect(parseSize(text)).toEqual(refusal(cause)));
});

describe('comparing prices', () => {
  const rates = [
    { currency: 'EUR', perUsd: 0.9, date: '2026-06-01' },
    { currency: 'EUR', perUsd: 0.5, date: '2025-06-01' },
    { currency: 'JPY', perUsd: 150, date: '2026-06-01' },
  ];

  it('converts at the newest rate, and not at all without one', () => {
    expect(exchange(9, 'EUR', 'JPY', rates)).toBe(1500);
    expect(exchange(1, 'USD', 'EUR', rates)).toBe(0.9);
    expect(exchange(1, 'GBP', 'USD', rates)).toBeNull();
    expect(exchange(1, 'GBP', 'GBP', rates)).toBe(1);
  });

  it('gives three bottles at three times the price the same price per ml', () => {
    const size = fc.integer({ min: 1, max: 999 }).map((tenths) => tenths / 10);
    const property = fc.property(fc.integer({ min: 1, max: 50_000 }), size, (price, ml) => {
      expect(pricePerMl(price * 3, 'USD', ml * 3)).toBe(pricePerMl(price, 'USD', ml));
    });
    fc.assert(property, { seed: 1 });
    expect(pricePerMl(1500, 'JPY', 30)).toBe(50);
  });
});
