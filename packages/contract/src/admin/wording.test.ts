import { expect, it } from 'vitest';
import { describeChanges } from './wording';

it.each([
  [{ typicalUse: [2, 10] }, { typicalUse: [1, 10] }, 'Typical use (%): 2 to 10 → 1 to 10'],
  [{ graded: true, kind: 'legal' }, { graded: false, kind: 'legal' }, 'Graded: Yes → No'],
  [{ names: ['a'] }, { names: ['a', 'b'] }, 'Names on labels: added b'],
  [{ irritationMax: 5 }, { irritationMax: null }, 'Irritation limit (%): removed 5'],
  [{}, { currency: 'EUR', perUsd: 0.92 }, 'Currency: EUR\nUnits to 1 USD: 0.92'],
  [
    { studies: [{ year: 1 }, { year: 2 }] },
    { studies: [{ year: 1 }, { year: 3 }] },
    'Studies, no. 2, Year: 2 → 3',
  ],
  [
    { studies: [{ year: 1, title: 'A' }] },
    { studies: [{ title: 'A', year: 1 }, { title: 'B' }] },
    'Studies: added Title: B',
  ],
  [{ inciText: 'Aqua' }, { inciText: 'Aqua, '.repeat(20) }, 'Ingredient list changed'],
])('words a change for the audit log (%#)', (before, after, words) =>
  expect(describeChanges(before, after)).toBe(words),
);
