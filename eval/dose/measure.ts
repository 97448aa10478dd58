import { bundledReference, estimateDoses, onePercentLine } from '@skingrade/core';
import type { Coefficients } from '../../packages/core/src/dose/coefficients';
import { Knowledge } from '../../packages/core/src/dose/knowledge';
import { percentile } from '../../scripts/figures';
import type { Case } from './cases';
import { fit } from './fit';

export const FOLDS = 10;

export interface Outcome extends Case {
  marked: boolean;
  estimate: number | null;
  range: readonly [number, number] | null;
}

export function outcomesOf(cases: readonly Case[], coefficients: Coefficients): Outcome[] {
  const knowledge = new Knowledge(coefficients);
  return cases.map((known) => {
    const { label, activeId } = known;
    const dose = label && estimateDoses(label, new Map(), bundledReference, knowledge).get(activeId);
    const marked = label !== null && onePercentLine(label, bundledReference) !== null;
    return { ...known, marked, estimate: dose?.estimatedPercent ?? null, range: dose?.range ?? null };
  });
}

/** Each brand's cases, largest first, go to the fold that has fewest. */
function foldsOf(cases: readonly Case[]): Case[][] {
  const brands = [...new Set(cases.map(({ brand }) => brand))]
    .map((brand) => cases.filter((known) => known.brand === brand))
    .sort((a, b) => b.length - a.length);
  const folds = Array.from({ length: FOLDS }, (): Case[] => []);
  for (const own of brands) folds.reduce((a, b) => (b.length < a.length ? b : a)).push(...own);
  return folds;
}

/** Each case as estimated by a model that was fitted without its brand. */
export const crossValidate = (cases: readonly Case[]): Outcome[] =>
  foldsOf(cases).flatMap((fold) => outcomesOf(fold, fit(cases.filter((known) => !fold.includes(known)))));

export const isAtDose = ({ percent, effectiveMin }: Case): boolean => percent >= effectiveMin;

/** No estimate counts as wrong. */
export const isWrong = (outcome: Outcome): boolean =>
  outcome.estimate === null || outcome.estimate >= outcome.effectiveMin !== isAtDose(outcome);

/** Shares are in percent. */
export function summaryOf(outcomes: readonly Outcome[]) {
  const share = (test: (outcome: Outcome) => boolean): number =>
    (100 * outcomes.filter(test).length) / outcomes.length;
  const errors = outcomes.map(({ estimate, percent }) =>
    estimate === null ? Infinity : Math.max(estimate / percent, percent / estimate),
  );
  return {
    doses: outcomes.length,
    wrong: share(isWrong),
    medianError: percentile(errors, 0.5),
    held: share(({ range, percent }) => range !== null && range[0] <= percent && percent <= range[1]),
    wrongByLine: share((outcome) => outcome.baselines?.specRule !== isAtDose(outcome)),
    wrongByMarkers: share((outcome) => outcome.baselines?.markerRule !== isAtDose(outcome)),
  };
}
