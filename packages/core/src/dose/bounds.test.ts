import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { estimateDoses } from '.';
import { readLabel } from '../label';
import { bundledReference } from '../reference';

const graded = bundledReference.actives.filter((active) => active.graded);
// prettier-ignore
const OTHERS = [
  'Glycerin', 'Propanediol', 'Squalane', 'Dimethicone', 'Betaine', 'Cetearyl Alcohol', '1,2-Hexanediol',
  'Dipropylene Glycol', 'Tromethamine', 'Tocopherol', 'Citric Acid', 'Silica', 'Panax Ginseng Root Extract',
  'Centella Asiatica Extract', 'Biotin', 'Zzyzx', 'Carbomer', 'Linalool', 'Methyl Gluceth-20 3%', 'Xylitol 0.5%',
  'Panthenol', 'Sodium Hyaluronate', 'Hydrolyzed Hyaluronic Acid', 'Niacinamide', 'Retinol', 'Adenosine',
];

/** An active, and a list with a marker that it is to be put into. */
const trials = fc
  .tuple(fc.constantFrom(...graded), fc.shuffledSubarray(OTHERS), fc.nat())
  .map(([active, others, line]) => {
    const rest = others.filter((name) => name.toLowerCase() !== active.inciAliases[0]);
    return { active, names: ['Water', ...rest.toSpliced(line % (rest.length + 1), 0, 'Phenoxyethanol')] };
  });

/** The active's dose at each place after the water, with the list as read. */
function atEachPlace({ active, names }) {
  return names.map((_, index) => {
    const { label } = readLabel(
      names.toSpliced(index + 1, 0, active.inciAliases[0]).join(', '),
      bundledReference,
    );
    const own = label.ingredients.findIndex(({ activeId }) => activeId === active.id);
    const dose = estimateDoses(label, new Map(), bundledReference).get(active.id);
    return {
      ...dose,
      label,
      ahead: label.ingredients.slice(0, own),
      behind: label.ingredients.slice(own + 1),
    };
  });
}

const LINE_MARKERS = ['phenoxyethanol', 'carbomer', 'linalool', 'adenosine'];

function holds(rule) {
  const property = fc.property(trials, (trial) => {
    const doses = atEachPlace(trial);
    fc.pre(doses.every(({ label }) => !label.alphabetical));
    rule(doses, trial.active);
  });
  fc.assert(property, { seed: 1, numRuns: 150 });
}

const isAfterLine = ({ ahead }, { id }) =>
  id === 'adenosine' || ahead.some(({ name }) => LINE_MARKERS.includes(name));

describe('an estimate from position', () => {
  it('lies within its range, under 100/n, under the irritation limit, and after the line under 1%', () =>
    holds((doses, active) => {
      for (const dose of doses) {
        const { estimatedPercent, range, ahead } = dose;
        const limit = Math.min(isAfterLine(dose, active) ? 1 : 100, 100 / (ahead.length + 1));
        expect(0 < range[0] && range[0] <= estimatedPercent && estimatedPercent <= range[1]).toBe(true);
        expect(range[1]).toBeLessThanOrEqual(limit);
        expect(estimatedPercent).toBeLessThanOrEqual(active.irritationMax ?? 100);
      }
    }));

  it('names its side of the marker in one sentence, with a reason for less than 1% before it', () =>
    holds((doses, active) => {
      for (const dose of doses) {
        const { explanation, estimatedPercent, label } = dose;
        const marker = label.ingredients.find(({ name }) => LINE_MARKERS.includes(name)).name;
        const after = isAfterLine(dose, active);
        expect(explanation).toMatch(/^It is listed (?:[^.]|\.\d)+\.$/);
        expect(explanation).toContain(
          marker === active.id ? 'itself the first marker' : `${after ? 'after' : 'before'} ${marker}`,
        );
        expect(explanation.includes(', but ')).toBe(!after && estimatedPercent < 1);
      }
    }));

  it('never falls when the active moves earlier', () =>
    holds((doses) => {
      const percents = doses.map(({ estimatedPercent }) => estimatedPercent);
      expect(percents).toEqual(percents.toSorted((a, b) => b - a));
    }));

  it('keeps between the doses that are declared ahead of it and behind it', () =>
    holds((doses, active) => {
      for (const { estimatedPercent, ahead, behind, label } of doses) {
        const line = label.ingredients.findIndex(({ name }) => LINE_MARKERS.includes(name));
        const ranked = label.ingredients.slice(0, line).filter(({ percent }) => percent !== null);
        const most = Math.min(
          ...ranked.filter((each) => ahead.includes(each)).map(({ percent }) => Math.max(1, percent)),
        );
        expect(estimatedPercent).toBeLessThanOrEqual(most);
        for (const { percent } of ranked.filter((each) => behind.includes(each) && each.percent > 1))
          expect(estimatedPercent).toBeGreaterThanOrEqual(
            Math.min(percent, most, active.typicalUse[1], active.irritationMax ?? 100),
          );
      }
    }));
});
