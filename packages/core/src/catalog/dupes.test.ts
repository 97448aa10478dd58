import fc from 'fast-check';
import { expect, it } from 'vitest';
import { canReplace, profileOf, savingsPercent, similarity, whyUnmatchable } from '.';

it('takes the highest subscore of each class', () => {
  const items = [
    { class: 'aha', subscore: 100 },
    { class: 'aha', subscore: 40 },
    { class: 'retinoid', subscore: 0 },
  ];
  expect(profileOf({ items })).toEqual({ aha: 100, retinoid: 0 });
});

it('weighs strength, not just overlap', () => {
  expect(similarity({ niacinamide: 100 }, { niacinamide: 40 })).toBe(0.4);
  expect(similarity({ aha: 100, bha: 40 }, { aha: 80, pha: 20 })).toBe(0.5);
  expect(similarity({ aha: 0 }, {})).toBe(0);
  expect(similarity({ constructor: 100 }, { aha: 100 })).toBe(0);
});

it('is symmetric, and 1 for a profile against itself', () => {
  const classes = fc.constantFrom('aha', 'bha', 'retinoid');
  const profile = fc.dictionary(classes, fc.integer({ min: 1, max: 100 }), { minKeys: 1 });
  const property = fc.property(profile, profile, (a, b) => {
    expect(similarity(a, b)).toBe(similarity(b, a));
    expect(similarity(a, b)).toBeLessThanOrEqual(1);
    expect(similarity(a, a)).toBe(1);
  });
  fc.assert(property, { seed: 1 });
});

it.each([
  [{ category: 'serum' }, 'B', 'toner', true],
  [{ category: 'serum' }, 'A', 'serum', true],
  [{ category: 'serum' }, 'C', 'serum', false],
  [{ category: 'serum' }, 'A', 'cleanser', false],
  [{ category: 'serum', sameCategory: true }, 'A', 'toner', false],
  [{ category: 'peel' }, 'A', 'mask', true],
  [{ category: 'peel' }, 'A', 'serum', false],
  [{ sameCategory: true }, 'A', 'serum', true],
  [{}, 'A', 'cleanser', false],
])('for a B with %o, a %s %s may stand in: %s', (source, letter, category, expected) => {
  expect(canReplace({ profile: {}, letter: 'B', ...source }, { letter, category })).toBe(expected);
});

it('says why a product can have no dupes', () => {
  expect(whyUnmatchable({ letter: 'none', profile: {} })).toBe('noActives');
  expect(whyUnmatchable({ letter: 'F', profile: { retinoid: 0 } })).toBe('onlyDecorative');
  expect(whyUnmatchable({ letter: 'D', profile: { retinoid: 40 } })).toBeNull();
});

it('gives savings in whole percent', () => expect(savingsPercent(3, 0.5)).toBe(83));
