import { expect, it } from 'vitest';
import { className, formatPercent, subject } from './words';

it('writes percentages plainly', () => {
  expect([4, 100, 0.03, 12.5, 0.1 + 0.2, 0.0003, 1e-7].map(formatPercent).join(' ')).toBe(
    '4% 100% 0.03% 12.5% 0.3% 0.0003% 0.0000001%',
  );
});

it('names a class that a curator adds', () => {
  expect(['vitaminC', 'aha', 'growthFactor'].map(className)).toEqual(['Vitamin C', 'AHA', 'Growth factor']);
});

it.each([
  [['Retinal (retinaldehyde)'], 'retinal is'],
  [['Ceramides'], 'ceramides are'],
  [['L-ascorbic acid', 'Urea'], 'L-ascorbic acid and urea are'],
  [['Urea', 'Ectoin', 'Sulfur', 'Caffeine'], 'urea, ectoin and 2 more are'],
])('makes %j the subject of a sentence', (names, words) => {
  expect(
    subject(
      names.map((name) => ({ name })),
      'is',
      'are',
    ),
  ).toBe(words);
});
