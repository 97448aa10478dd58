import { addDays, type Day } from '../days';
import type { SkinScores, TitrationPlan, TitrationStep } from './schema';
import {
  FIRST_LEVEL,
  judgePeriod,
  MIN_CHECK_INS,
  PERIOD_DAYS,
  periodDays,
  TITRATION_LEVELS,
} from './titration-period';

export interface LadderRung {
  nights: number;
  /** `capped`: above the user's ceiling. */
  standing: 'passed' | 'current' | 'ahead' | 'capped';
  /** When it was last reached or, for one ahead, the earliest that it can be. A pause leaves that open. */
  date: Day | null;
}

/** The first review that can still step up, were every check-in from here on a calm one. */
export function earliestStepUp(plan: TitrationPlan, checkIns: readonly SkinScores[], today: Day): Day {
  const calm = periodDays(plan)
    .filter((date) => date >= today && !checkIns.some((checkIn) => checkIn.date === date))
    .map((date) => ({ date, irritation: 0, breakouts: 0, dryness: 0 }));
  const { outcome } = judgePeriod(plan, [...checkIns, ...calm]);
  const periodsLost = { up: 0, complete: 0, hold: 1, down: 2 }[outcome];
  return addDays(plan.nextStepAt, periodsLost * PERIOD_DAYS);
}

export function titrationLadder(plan: TitrationPlan, firstStepUp = plan.nextStepAt): LadderRung[] {
  const ahead = TITRATION_LEVELS.filter((nights) => nights > plan.nightsPerWeek);
  return TITRATION_LEVELS.map((nights) => {
    if (nights > plan.ceiling) return { nights, standing: 'capped', date: null };
    if (nights > plan.nightsPerWeek) {
      const earliest = addDays(firstStepUp, ahead.indexOf(nights) * PERIOD_DAYS);
      return { nights, standing: 'ahead', date: plan.state === 'active' ? earliest : null };
    }
    const reached = plan.steps.filter((step) => step.nightsAfter === nights && step.nightsBefore !== nights);
    return {
      nights,
      standing: nights === plan.nightsPerWeek ? 'current' : 'passed',
      date: reached.at(-1)?.date ?? (nights === FIRST_LEVEL ? plan.startedAt : null),
    };
  });
}

export interface PeriodProgress {
  /** Each day that counts, with the irritation of its check-in. */
  days: { date: Day; irritation: number | null }[];
  /** The verdict, were the period to end with these check-ins. */
  forecast: TitrationStep;
  /** How many more check-ins it takes to move on, and how many days are left to make them. */
  checkInsNeeded: number;
  chancesLeft: number;
}

export function periodProgress(
  plan: TitrationPlan,
  checkIns: readonly SkinScores[],
  today: Day,
): PeriodProgress {
  const days = periodDays(plan).map((date) => ({
    date,
    irritation: checkIns.find((checkIn) => checkIn.date === date)?.irritation ?? null,
  }));
  const forecast = judgePeriod(plan, checkIns);
  const gone = days.filter(({ date, irritation }) => date < today || irritation !== null);
  return {
    days,
    forecast,
    checkInsNeeded: Math.max(0, MIN_CHECK_INS - forecast.checkIns),
    chancesLeft: PERIOD_DAYS - gone.length,
  };
}
