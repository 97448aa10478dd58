import { bundledReference, onePercentLine } from '@skingrade/core';
import { forEachBelief } from '../../packages/core/src/dose/beliefs';
import type { Coefficients } from '../../packages/core/src/dose/coefficients';
import { Knowledge } from '../../packages/core/src/dose/knowledge';
import { LEVELS } from '../../packages/core/src/dose/levels';
import { lineupOf } from '../../packages/core/src/dose/lineup';
import type { Case } from './cases';

/** Where every fit begins: round guesses, and not the shipped numbers, which have seen every fold. */
const GUESSES: Coefficients = {
  neighbourSpread: 1.5,
  spreadGrowth: 1.5,
  tie: 0.3,
  outOfOrder: 0.01,
  activeOutOfOrder: 0.01,
  microActiveOutOfOrder: 0.01,
  heldBack: 0.3,
  amongShowpieces: 2,
  commonDose: 1,
  claimDose: 1,
  modestDose: 0.2,
  token: 0.3,
  helper: 2,
  fifthPlace: 2,
  fallInKorea: 1.5,
  fallElsewhere: 1.5,
  holdDown: 1,
  holdUp: 1,
  side: 0.5,
};

/** The factors by which the search tries each number, from coarse to fine. */
const STEPS = [2, 1.4, 1.2];
/** How dearly a number pays for leaving its guess. With so few cases, it should need a reason to. */
const CAUTION = 8;
/** The finest difference that counts, on the log scale, and the floor under a chance that one case can cost. */
const CLOSE = 0.3;
const NEVER_SURE = 0.005;

/** How surprised the model is by the dose and by the verdict: a log score of each. */
function surprise(known: Case, knowledge: Knowledge): number {
  const { label, activeId, percent, effectiveMin } = known;
  const line = label && onePercentLine(label, bundledReference);
  if (!label || line === null) return 0;
  const lineup = lineupOf(label.ingredients, new Map(), line, bundledReference, knowledge);
  for (const entry of lineup.entries) if (entry.ingredient.activeId !== activeId) entry.profile = null;

  let [near, sameVerdict] = [0, 0];
  forEachBelief(lineup, knowledge, ({ weights, total }) => {
    LEVELS.forEach((level, index) => {
      const chance = (weights[index] ?? 0) / total;
      near += chance * Math.exp(-((Math.log(level / percent) / CLOSE) ** 2) / 2);
      if (level >= effectiveMin === percent >= effectiveMin) sameVerdict += chance;
    });
  });
  return -Math.log(NEVER_SURE + near) - Math.log(NEVER_SURE + sameVerdict);
}

/** The coefficients that these cases find least surprising, by a search along one number at a time. */
export function fit(cases: readonly Case[]): Coefficients {
  const names = Object.keys(GUESSES) as (keyof Coefficients)[];
  const costOf = (coefficients: Coefficients): number => {
    const knowledge = new Knowledge(coefficients);
    const straying = names.reduce((all, name) => all + Math.log(coefficients[name] / GUESSES[name]) ** 2, 0);
    return cases.reduce((all, known) => all + surprise(known, knowledge), CAUTION * straying);
  };

  let [best, lowest] = [GUESSES, costOf(GUESSES)];
  const improves = (name: keyof Coefficients, factor: number): boolean => {
    const tried = { ...best, [name]: Number((best[name] * factor).toPrecision(2)) };
    const cost = costOf(tried);
    if (!(cost < lowest)) return false;
    [best, lowest] = [tried, cost];
    return true;
  };
  for (const step of STEPS)
    for (const name of names) {
      const factor = improves(name, step) ? step : 1 / step;
      while (improves(name, factor));
    }
  return best;
}
