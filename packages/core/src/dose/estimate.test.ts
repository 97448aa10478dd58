import fc from 'fast-check';
import { expect, it } from 'vitest';
import { estimateDoses } from '.';
import { readLabel } from '../label';
import { bundledReference } from '../reference';

const BASE = [
  'Glycerin',
  'Propanediol',
  'Squalane',
  'Dimethicone',
  'Betaine',
  'Cetearyl Alcohol',
  'Butylene Glycol',
  'Tocopherol',
  'Citric Acid',
  'Silica',
];

function doseIn(names, id) {
  return estimateDoses(readLabel(names.join(', '), bundledReference).label, new Map(), bundledReference).get(
    id,
  );
}

it('keeps every estimate within its bounds, and names its side of the line', () => {
  const actives = fc.constantFrom(
    ...bundledReference.actives.filter(({ graded, id }) => graded && id !== 'adenosine'),
  );
  const property = fc.property(actives, fc.shuffledSubarray(BASE), fc.nat(), (active, base, place) => {
    const names = ['Water', ...base, 'Phenoxyethanol', 'Carbomer'];
    const index = 1 + (place % names.length);
    const after = index > names.indexOf('Phenoxyethanol');
    const { estimatedPercent, range, explanation, basis } = doseIn(
      names.toSpliced(index, 0, active.inciAliases[0]),
      active.id,
    );

    expect(basis).toBe('position');
    expect(estimatedPercent).toBeLessThanOrEqual(
      Math.min(after ? 1 : 100, 100 / (index + 1), active.irritationMax ?? 100),
    );
    expect(range[0] <= estimatedPercent && estimatedPercent <= range[1]).toBe(true);
    expect(explanation).toContain(`${after ? 'after' : 'before'} phenoxyethanol`);
    expect(explanation.includes(', but ')).toBe(!after && estimatedPercent < 1);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

it('says why a dose is unknown', () => {
  expect(doseIn(['Water', 'Niacinamide', 'Glycerin'], 'niacinamide')).toMatchObject({
    estimatedPercent: null,
    explanation: expect.stringContaining('no marker'),
  });
});
