import { addDays, daysBetween, daysFrom, type Day } from '../days';
import { meanScore } from './check-ins';
import { skinReferral } from './purge';
import { coversDay } from './schedule';
import type { SkinScores, TitrationPlan, TitrationStep } from './schema';

export const TITRATION_LEVELS = [2, 3, 5, 7] as const;
export type TitrationLevel = (typeof TITRATION_LEVELS)[number];
export const FIRST_LEVEL = 2;
export const LAST_LEVEL = 7;
export const PERIOD_DAYS = 14;
export const MIN_CHECK_INS = 7;
/** The highest mean irritation that steps up, and the highest that holds. */
export const MEAN_LIMITS = { up: 2, hold: 3 } as const;

type Verdict = Pick<TitrationStep, 'outcome' | 'cause' | 'nightsAfter'>;
type Findings = Omit<TitrationStep, keyof Verdict>;

export function verdictOn(findings: Findings, ceiling: number, referred: boolean): Verdict {
  const { nightsBefore: nights, meanIrritation: mean, checkIns, skippedNights } = findings;
  const hold = (cause: Verdict['cause']): Verdict => ({ outcome: 'hold', cause, nightsAfter: nights });
  const lower = TITRATION_LEVELS.filter((level) => level < nights).pop();
  const higher = TITRATION_LEVELS.find((level) => level > nights);

  if (mean !== null && mean > MEAN_LIMITS.hold) {
    return lower ? { outcome: 'down', cause: 'irritated', nightsAfter: lower } : hold('irritated');
  }
  if (referred) return hold('referral');
  if (mean === null || checkIns < MIN_CHECK_INS) return hold('fewCheckIns');
  const calm = mean <= MEAN_LIMITS.up;
  if (higher && !calm) return hold('unsettled');
  if (higher && higher > ceiling) return hold('ceiling');
  // Calm skin says nothing of a level if conflicts left it no more nights than the level below has.
  if (skippedNights >= ((nights - (lower ?? 0)) * PERIOD_DAYS) / 7) return hold('skipped');
  return higher
    ? { outcome: 'up', cause: 'calm', nightsAfter: higher }
    : { outcome: 'complete', cause: calm ? 'calm' : 'unsettled', nightsAfter: nights };
}

/** The 14 days that count toward the present period. While the plan is paused, only those before the pause. */
export const periodDays = ({ periodStart, nextStepAt, pauses }: TitrationPlan): Day[] =>
  daysFrom(periodStart, daysBetween(periodStart, nextStepAt)).filter(
    (day) => !pauses.some((pause) => coversDay(pause, day)),
  );

/** How many of the present period's nights, up to that day, conflicts keep the retinoid from. */
export const nightsSkipped = (plan: TitrationPlan, until: Day): number =>
  plan.skippedEarlier +
  periodDays(plan).filter((day) => day <= until && plan.skipped.some((nights) => coversDay(nights, day)))
    .length;

/** What the check-ins so far make of the present period. Before `nextStepAt` it is a forecast. */
export function judgePeriod(plan: TitrationPlan, checkIns: readonly SkinScores[]): TitrationStep {
  const days = new Set(periodDays(plan));
  const counted = checkIns.filter(({ date }) => days.has(date));
  const findings: Findings = {
    date: plan.nextStepAt,
    nightsBefore: plan.nightsPerWeek,
    checkIns: counted.length,
    meanIrritation: meanScore(counted, 'irritation'),
    peakIrritation: counted.length > 0 ? Math.max(...counted.map(({ irritation }) => irritation)) : null,
    skippedNights: nightsSkipped(plan, addDays(plan.nextStepAt, -1)),
  };
  const referred = skinReferral(checkIns, plan, plan.nextStepAt) !== null;
  return { ...findings, ...verdictOn(findings, plan.ceiling, referred) };
}

/** A step up that follows a day of irritation 4 or more comes with an offer to stay. */
export function offersToStay(plan: TitrationPlan): boolean {
  const last = plan.steps.at(-1);
  return (
    plan.state === 'active' &&
    last?.outcome === 'up' &&
    last.nightsAfter === plan.nightsPerWeek &&
    (last.peakIrritation ?? 0) >= 4
  );
}

/** The last period called for a step down from the lowest level, and the plan has not been paused since. */
export function suggestsPause(plan: TitrationPlan): boolean {
  const last = plan.steps.at(-1);
  return plan.pauses.length === 0 && last?.outcome === 'hold' && last.cause === 'irritated';
}

/** Tolerance may fade in a pause of two whole periods, so the plan then offers to begin again. */
export function suggestsRestart({ state, pauses, nightsPerWeek }: TitrationPlan, today: Day): boolean {
  const pausedOn = pauses.at(-1)?.from ?? today;
  return state === 'paused' && nightsPerWeek > FIRST_LEVEL && daysBetween(pausedOn, today) >= 2 * PERIOD_DAYS;
}
