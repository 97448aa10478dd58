import { expect, test } from 'vitest';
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

const FILTERS = 'Aqua, Zinc Oxide, Octocrylene, Glycerin, Phenoxyethanol';

test.each([
  [{ category: 'sunscreen' }, 'yes'],
  [{ name: 'Day Cream SPF30', category: 'moisturiser' }, 'yes'],
  [{ inciText: FILTERS }, 'ask'],
  [{ inciText: `Ingredients: ${FILTERS}. Always use SPF 30 the next day.` }, 'ask'],
  [{ inciText: FILTERS, sunscreen: true }, 'yes'],
  [{ inciText: FILTERS, sunscreen: false }, 'no'],
  [{ inciText: 'Aqua, Glycerin, Phenoxyethanol. May contain: Titanium Dioxide' }, 'no'],
])('%j is a sunscreen: %s', (input, expected) => {
  expect(traits(input).sunscreen).toBe(expected);
});
