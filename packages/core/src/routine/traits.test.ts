import { expect, test } from 'vitest';
import { readLabel } from '../label';
import { bundledReference } from '../reference';
import { productTraits } from '.';

const traits = (input) => productTraits(input, bundledReference);

test.each([
  ['a retinol after the line', { inciText: 'Aqua, Glycerin, Phenoxyethanol, Retinol' }, ['retinoid']],
  ['an acid high in the list', { inciText: 'Aqua, Glycolic Acid, Glycerin, Phenoxyethanol' }, ['aha']],
  ['an acid that only sets the pH', { inciText: 'Aqua, Glycerin, Phenoxyethanol, Lactic Acid' }, []],
  [
    'a trace scored for want of anything else',
    { inciText: 'Aqua, Glycerin, Phenoxyethanol, Ascorbic Acid' },
    [],
  ],
  [
    'an acid of unknown dose',
    { inciText: 'Aqua, Glycerin, Squalane, Propanediol, Betaine, Dimethicone, Lactic Acid' },
    ['aha'],
  ],
  ['a copolymer of acids', { inciText: 'Aqua, Lactic Acid/Glycolic Acid Copolymer, Phenoxyethanol' }, []],
  ['a name alone', { name: 'Salicylic Acid Cleanser' }, ['bha']],
  ['a tick alone', { name: 'Night cream', ticks: ['retinoid'] }, ['retinoid']],
  [
    'a list beside an impossible percentage',
    { inciText: 'Aqua, Retinol', labelPercents: [{ activeId: 'retinol', percent: 300 }] },
    ['retinoid'],
  ],
])('the classes of %s', (_, input, classes) => {
  expect(traits(input).classes).toEqual(classes);
});

test('retinoids are told apart', () => {
  const kinds = ['Retinol serum', 'Adapalene gel', 'Tretinoin cream', 'Rose toner'].map(
    (name) => traits({ name }).retinoid,
  );
  expect(kinds).toEqual(['cosmetic', 'adapalene', 'prescription', null]);
});

test('vitamin C is the acid unless a derivative is listed', () => {
  const lists = ['', 'Aqua, Ascorbic Acid, Phenoxyethanol', 'Aqua, Ascorbyl Glucoside, Phenoxyethanol'];
  expect(lists.map((inciText) => traits({ name: 'Vitamin C serum', inciText }).acidVitaminC)).toEqual([
    true,
    true,
    false,
  ]);
});

const FILTERS = 'Aqua, Zinc Oxide, Octocrylene, Glycerin, Phenoxyethanol';

test.each([
  [{ category: 'sunscreen' }, 'yes'],
  [{ name: 'Day Cream SPF30', category: 'moisturiser' }, 'yes'],
  [{ inciText: 'Active ingredients: Avobenzone 3%. Inactive ingredients: Water, Glycerin' }, 'yes'],
  [{ inciText: FILTERS }, 'ask'],
  [{ inciText: `Ingredients: ${FILTERS}. Always use SPF 30 the next day.` }, 'ask'],
  [{ inciText: FILTERS, sunscreen: true }, 'yes'],
  [{ inciText: FILTERS, sunscreen: false }, 'no'],
  [{ inciText: 'Aqua, Glycerin, Phenoxyethanol. May contain: Titanium Dioxide' }, 'no'],
])('%j is a sunscreen: %s', (input, expected) => {
  expect(traits(input).sunscreen).toBe(expected);
});

const PEEL =
  'Step 1: Aqua, Glycolic Acid, Salicylic Acid, Glycerin, Phenoxyethanol. ' +
  'Step 2: Aqua, Sodium Bicarbonate, Glycerin, Retinol, Phenoxyethanol.';

test('a kit carries what any of its lists does', () => {
  expect(readLabel(PEEL, bundledReference).error.code).toBe('severalLists');
  expect(traits({ inciText: PEEL })).toMatchObject({
    classes: ['aha', 'bha', 'retinoid'],
    retinoid: 'cosmetic',
  });
});

test('a kit with a sunscreen in it is not taken for one unasked', () => {
  const inciText =
    'Cleanser: Aqua, Glycerin, Decyl Glucoside, Phenoxyethanol. ' +
    'Day cream: Aqua, Octocrylene, Glycerin, Dimethicone, Phenoxyethanol.';
  expect(traits({ inciText }).sunscreen).toBe('ask');
});

test('a misspelling that could only be a retinoid counts as one', () => {
  expect(traits({ inciText: 'Aqua, Glycerin, Retinl, Phenoxyethanol' }).classes).toEqual(['retinoid']);
});
