import { bundledReference, gradeProduct } from '@skingrade/core';
import { changesBetween } from './changes';

const inciText = 'Aqua, Niacinamide 4%, Glycerin, Phenoxyethanol';
const gradeWith = (fields) =>
  gradeProduct(
    { inciText },
    {
      ...bundledReference,
      actives: bundledReference.actives.map((active) =>
        active.id === 'niacinamide' ? { ...active, ...fields } : active,
      ),
    },
  ).grade;

const before = gradeWith({ effectiveMin: 2, effectiveMax: 5 });
const stricter = gradeWith({ effectiveMin: 4.5, effectiveMax: 5 });

it('lists each fact that moved', () => {
  expect(changesBetween(before, stricter, false)).toEqual([
    { title: 'Grade', lines: ['Letter: was A, now D', 'Score: was 100, now 40'] },
    {
      title: 'Niacinamide',
      lines: [
        'Status: was working, now under-dosed',
        'Effective range: was 2% to 5%, now 4.5% to 5%',
        'Subscore: was 100, now 40',
      ],
    },
  ]);
  expect(changesBetween(before, before, false)).toEqual([]);
});

it('tells a locked report only of its letter, its actives and its cautions', () => {
  expect(changesBetween(before, stricter, true)).toEqual([
    { title: 'Grade', lines: ['Letter: was A, now D'] },
  ]);
  expect(changesBetween(before, gradeWith({ graded: false, pregnancyCaution: true }), true)).toEqual([
    { title: 'Grade', lines: ['Letter: was A, now none'] },
    { title: 'New cautions', lines: [expect.stringMatching(/pregnant/)] },
    { title: 'Niacinamide', lines: ['No longer counts towards the grade'] },
  ]);
});
