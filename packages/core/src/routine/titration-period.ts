import type { Day } from '../days';
import { meanScore } from './check-ins';
import { skinReferral } from './purge';
import { coversDay } from './schedule';
import type { SkinScores, TitrationPlan, TitrationStep } from './schema';

export const TITRATION_LEVELS = [2, 3, 5, 7] as const;
export const FIRST_LEVEL = 2;
export const LAST_LEVEL = 7;
export const PERIOD_DAYS = 14;
export const MIN_CHECK_INS = 7;

type Verdict = Pick<TitrationStep, 'outcome' | 'cause' | 'nightsAfter'>;

function verdict(plan: TitrationPlan, mean: number | null, count: number, referred: boolean): Verdict {
  const nights = plan.nightsPerWeek;
  const hold = (cause: Verdict['cause']): Verdict => ({ outcome: 'hold', cause, nightsAfter: nights });
  const lower = TITRATION_LEVELS.filter((level) => level < nights).pop();
  const higher = TITRATION_LEVELS.find((level) => level > nights);

  if (mean !== null && mean > 3) {
    return lower ? { outcome: 'down', cause: 'irritated', nightsAfter: lower } : hold('irritated');
  }
  if (referred) return hold('referral');
  if (mean === null || count < MIN_CHECK_INS) return hold('fewCheckIns');
  if (!higher) return { outcome: 'complete', cause: mean > 2 ? 'unsettled' : 'calm', nightsAfter: nights };
  if (mean > 2) return hold('unsettled');
  return higher > plan.ceiling ? hold('ceiling') : { outcome: 'up', cause: 'calm', nightsAfter: higher };
}

/** What the check-ins so far make of the present period. Before `nextStepAt` it is a forecast. */
export function judgePeriod(plan: TitrationPlan, checkIns: readonly SkinScores[]): TitrationStep {
  const counts = (date: Day) =>
    date >= plan.periodStart &&
    date < plan.nextStepAt &&
    !plan.pauses.some((pause) => coversDay(pause, date));
  const counted = checkIns.filter(({ date }) => counts(date));
  const meanIrritation = meanScore(counted, 'irritation');
  const referred = skinReferral(checkIns, plan, plan.nextStepAt) !== null;
  return {
    date: plan.nextStepAt,
    ...verdict(plan, meanIrritation, counted.length, referred),
    nightsBefore: plan.nightsPerWeek,
    checkIns: counted.length,
    meanIrritation,
    peakIrritation: counted.length > 0 ? Math.max(...counted.map(({ irritation }) => irritation)) : null,
  };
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

export function describeTitrationStep(step: TitrationStep): { title: string; reason: string } {
  const nights = `${step.nightsAfter} nights a week`;
  const count = `${step.checkIns} check-in${step.checkIns === 1 ? '' : 's'}`;
  const mean = `Irritation averaged ${Number((step.meanIrritation ?? 0).toFixed(1))} over ${count}`;
  const titles = {
    up: `Stepped up to ${nights}`,
    hold: `Held at ${nights}`,
    down: `Stepped down to ${nights}`,
    complete: 'Plan complete',
  };
  const reasons = {
    calm: `${mean}, and 2 or less steps up.`,
    unsettled: `${mean}. The plan steps up only at 2 or less.`,
    irritated:
      step.outcome === 'down'
        ? `${mean}, and more than 3 steps down.`
        : `${mean}, and this is the lowest level. Consider a pause until your skin settles.`,
    fewCheckIns: `The period had ${count}. It takes ${MIN_CHECK_INS} to move on.`,
    referral: 'Nothing steps up for 14 days after a check-in that suggests seeing a dermatologist.',
    ceiling: `${mean}, but this is the most nights that you chose.`,
    stayed: 'You chose to stay at this level.',
  };
  return {
    title: titles[step.outcome],
    reason:
      step.outcome === 'complete' ? `You kept to every night for 14 days. ${mean}.` : reasons[step.cause],
  };
}
