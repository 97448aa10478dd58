import { bundledReference, gradeProduct, readLabel, vocabulary } from '@skingrade/core';
import { hasRealData } from '@skingrade/core/testing';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { labelLikeText, longestText } from './fuzz';
import { activesFound, cosingReadings, namesRecognised, realLists, sameGrade, shareOf } from './measures';
import { RETYPINGS } from './retypings';

describe.runIf(hasRealData)('on real lists', { timeout: 120_000 }, () => {
  const lists = () => Object.values(realLists()).flat();

  it('finds at least 99.5% of the actives', () => {
    expect(shareOf(activesFound(lists()))).toBeGreaterThanOrEqual(0.995);
  });

  it('recognises at least 95% of the names', () => {
    expect(shareOf(namesRecognised(lists()))).toBeGreaterThanOrEqual(0.95);
  });

  it('takes no CosIng name for an active that it is not, and respells none', () => {
    const { actives, respelt } = cosingReadings();
    expect(actives.misses).toEqual([]);
    expect(respelt.misses).toEqual([]);
  });

  it('gives the same grade in at least 99% of retypings', () => {
    const tallies = Object.values(sameGrade(lists().filter((_, index) => index % 5 === 0)));
    const mean = tallies.reduce((sum, tally) => sum + shareOf(tally), 0) / tallies.length;
    expect(mean).toBeGreaterThanOrEqual(0.99);
  });
});

describe('on any list of known names', () => {
  const known = [
    ...vocabulary().map(({ name }) => name),
    ...bundledReference.actives.flatMap(({ inciAliases }) => inciAliases),
  ];
  const printed = known
    .filter((name) => name !== 'water')
    .map((name) => name.replace(/\b[a-z]/g, (letter) => letter.toUpperCase()));
  const lists = fc
    .uniqueArray(fc.constantFrom(...printed), { minLength: 5, maxLength: 25 })
    .map((names) => ['Aqua', ...names]);
  const decisiveIn = (text) =>
    readLabel(text, bundledReference).label?.ingredients.flatMap(({ position, activeId, markerId }) =>
      activeId || markerId ? [[position, activeId, markerId]] : [],
    );

  it.each(Object.entries(RETYPINGS))('puts the actives and markers in the same places: %s', (_, retype) => {
    fc.assert(
      fc.property(lists, (names) => {
        expect(decisiveIn(retype(names))).toEqual(decisiveIn(names.join(', ')));
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});

describe('on any text', { timeout: 120_000 }, () => {
  function staysSound(text) {
    gradeProduct({ inciText: text, name: text.slice(0, 100) }, bundledReference);
    const result = readLabel(text, bundledReference);
    if (!result.ok) {
      expect(result.error.message).not.toBe('');
      return;
    }
    for (const marked of [result.label.ingredients, result.label.repairs]) {
      const offsets = [0, ...marked.flatMap(({ span }) => span), text.length];
      expect(offsets).toEqual(offsets.toSorted((a, b) => a - b));
    }
  }

  it('never crashes, and marks spans in order and within the text', () => {
    fc.assert(fc.property(labelLikeText, staysSound), { seed: 1, numRuns: 1500 });
  });

  it('does so at the length limit', () => {
    fc.assert(fc.property(longestText, staysSound), { seed: 1, numRuns: 25, endOnFailure: true });
  });
});
