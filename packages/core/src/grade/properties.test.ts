import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { catalogRows, hasRealData } from '../../testing';
import { bundledReference } from '../reference';
import { gradeProduct, gradeSchema, inferCategory } from '.';

const graded = bundledReference.actives.filter((active) => active.graded);
const others = [
  'Glycerin',
  'Squalane',
  'Phenoxyethanol',
  'Parfum',
  'Tocopherol',
  'Sodium Hydroxide',
  'Zzyzx',
];
const ingredient = fc.oneof(
  fc.constantFrom(...bundledReference.actives.map((active) => active.inciAliases[0])),
  fc.constantFrom(...others),
);
const inputs = fc.record({
  inciText: fc.uniqueArray(ingredient, { maxLength: 20 }).map((names) => ['Aqua', ...names].join(', ')),
  name: fc.constantFrom('', 'Vitamin C 15% Serum', 'AHA 10% Toner', 'Retinol Cream', 'Gentle Cleanser'),
  labelPercents: fc.uniqueArray(
    fc.record({
      activeId: fc.constantFrom(...graded.map(({ id }) => id)),
      percent: fc.integer({ min: 1, max: 2500 }).map((hundredths) => hundredths / 100),
    }),
    { maxLength: 3, selector: ({ activeId }) => activeId },
  ),
});

function holds(rule) {
  fc.assert(
    fc.property(inputs, (input) => {
      rule(gradeProduct(input, bundledReference).grade, input);
    }),
    { seed: 2027, numRuns: 400 },
  );
}

describe('any grade', () => {
  it('fits its schema, survives JSON and comes out the same again', () =>
    holds((grade, input) => {
      const again = gradeProduct(input, bundledReference).grade;
      expect(v.parse(gradeSchema, JSON.parse(JSON.stringify(again)))).toEqual(grade);
    }));

  it('accounts for each active exactly once', () =>
    holds(({ items, helpers, ungraded, ingredients }, { labelPercents }) => {
      const shown = [...items, ...helpers, ...ungraded].flatMap((each) => [
        each.activeId,
        ...(each.otherActiveIds ?? []),
      ]);
      const present = new Set([...ingredients, ...labelPercents].flatMap(({ activeId }) => activeId ?? []));
      expect(shown.sort()).toEqual([...present].sort());
    }));

  it('takes each subscore from the dose and the thresholds', () =>
    holds(({ items }) => {
      for (const { estimatedPercent: dose, thresholds, instabilities, subscore } of items) {
        let expected = dose > (thresholds.irritationMax ?? 100) ? 70 : 100;
        if (dose < thresholds.effectiveMin) expected = dose < 0.25 * thresholds.effectiveMin ? 0 : 40;
        if (dose === null) expected = 50;
        if (instabilities.some(({ penalised }) => penalised)) expected = Math.max(0, expected - 20);
        expect(subscore).toBe(expected);
      }
    }));

  it('scores between its weakest and its strongest active', () =>
    holds(({ items, score, letter }) => {
      const subscores = items.map(({ subscore }) => subscore);
      expect(letter === 'none').toBe(items.length === 0);
      expect(score).toBeLessThanOrEqual(Math.max(0, ...subscores));
      if (items.length > 0) expect(score).toBeGreaterThanOrEqual(Math.min(...subscores));
    }));

  it('scores whatever the form states', () =>
    holds(({ items }, { labelPercents }) => {
      for (const { activeId } of labelPercents)
        expect(items.map((item) => item.activeId)).toContain(activeId);
    }));

  it('voices doubt just when the range spans a threshold, and never about a label', () =>
    holds(({ items }) => {
      for (const { range, doubt, thresholds } of items) {
        const { effectiveMin, irritationMax } = thresholds;
        const [low, high] = range ?? [];
        const spans =
          [effectiveMin / 4, effectiveMin].some((threshold) => low < threshold && threshold <= high) ||
          high > (irritationMax ?? 100);
        expect(doubt).toEqual(spans ? expect.stringContaining('If the label gives a percentage') : null);
      }
    }));

  it('has a verdict of one sentence', () =>
    holds(({ verdict }) => expect(verdict).toMatch(/^[A-Z\d][^.]+\.$/)));
});

it.runIf(hasRealData)('grades each product of a real catalog, or refuses it with its cause', () => {
  const results = catalogRows().map(({ name, category, ingredients }) =>
    gradeProduct(
      { inciText: ingredients, name, category: inferCategory({ name, sourceCategory: category }) },
      bundledReference,
    ),
  );
  for (const result of results) {
    if (result.ok) {
      const { verdict, items } = v.parse(gradeSchema, result.grade);
      const words = [verdict, ...items.flatMap((item) => [item.reason, item.explanation, item.doubt ?? ''])];
      expect(words.join(' ')).not.toMatch(/undefined|null|NaN|\de-\d/);
    } else {
      expect(result.error.code).toMatch(
        /^(severalLists|nothingRecognised|empty|tooLong|tooManyIngredients)$/,
      );
      expect(result.error.message).toMatch(/\w+ \w+/);
    }
  }
  expect(results.filter(({ ok }) => ok).length / results.length).toBeGreaterThan(0.95);
});
