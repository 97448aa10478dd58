// How well the dose estimate matches the doses that makers declared, on brands that it was not fitted to.
import { isDeepStrictEqual } from 'node:util';
import { hasRealData } from '@skingrade/core/testing';
import { COEFFICIENTS } from '../packages/core/src/dose/coefficients';
import { printFigures, type Figure } from '../scripts/figures';
import { catalogCases, declaredCases } from './dose/cases';
import { fit } from './dose/fit';
import { crossValidate, FOLDS, isAtDose, isWrong, outcomesOf, summaryOf, type Outcome } from './dose/measure';

const percent = (share: number): string => `${share.toFixed(1)}%`;

function figuresOf(outcomes: readonly Outcome[]): Figure[] {
  const { wrong, medianError, held, wrongByLine, wrongByMarkers } = summaryOf(outcomes);
  const flattered = outcomes.filter((one) => isWrong(one) && one.estimate !== null && !isAtDose(one));
  return [
    {
      what: 'Wrong or no verdict',
      measured: `${percent(wrong)} (${outcomes.filter(isWrong).length}, of which ${flattered.length} too generous)`,
      baseline: `${percent(wrongByLine)} for the 1% line alone, ${percent(wrongByMarkers)} for the marker rule`,
      target: { text: 'at most 8%', met: wrong <= 8 },
    },
    {
      what: 'Median error',
      measured: `${medianError.toFixed(2)}x`,
      target: { text: 'at most 1.6x', met: medianError <= 1.6 },
    },
    {
      what: 'Range holds the dose',
      measured: percent(held),
      target: { text: '70 to 90%', met: held >= 70 && held <= 90 },
    },
  ];
}

function inBrief(what: string, outcomes: readonly Outcome[]): Figure {
  const { doses, medianError, held } = summaryOf(outcomes);
  const wrong = outcomes.filter(isWrong).length;
  return {
    what,
    measured: `${wrong} of ${doses} wrong, ${medianError.toFixed(2)}x, range holds ${percent(held)}`,
  };
}

if (hasRealData) {
  const cases = declaredCases();
  const outcomes = crossValidate(cases);
  const marked = outcomes.filter((one) => one.marked);
  console.log(`All ${outcomes.length} doses, cross-validated by brand in ${FOLDS} folds`);
  printFigures(figuresOf(outcomes));
  console.log(`The ${marked.length} whose list has a marker`);
  printFigures(figuresOf(marked));

  console.log('In parts');
  const actives = [...new Set(cases.map(({ activeId }) => activeId))]
    .map((id) => ({ id, own: outcomes.filter(({ activeId }) => activeId === id) }))
    .filter(({ own }) => own.length >= 15);
  printFigures([
    ...actives.map(({ id, own }) => inBrief(id, own)),
    inBrief('The shipped model, on the cases that it was fitted to', outcomesOf(cases, COEFFICIENTS)),
    inBrief(
      "The shipped model, on other brands' doses in the US catalog",
      outcomesOf(catalogCases(), COEFFICIENTS),
    ),
  ]);

  const fitted = fit(cases);
  if (!isDeepStrictEqual(fitted, COEFFICIENTS))
    console.log('The fit to all cases is not the shipped one:', fitted);
}
