import { addDays, daysBetween, type Day } from '../days';
import { repeatDays, routineProduct, unassign, withProduct } from './calendar';
import { skinReferral } from './purge';
import { dailyFrom } from './schedule';
import type { Routine, RoutineProduct, SkinScores, TitrationPlan, TitrationStep } from './schema';
import {
  fillSkippedNights,
  releaseNights,
  restoreNights,
  wantedNights,
  writeNights,
} from './titration-nights';
import {
  FIRST_LEVEL,
  judgePeriod,
  LAST_LEVEL,
  offersToStay,
  PERIOD_DAYS,
  verdictOn,
  type TitrationLevel,
} from './titration-period';

export const FOLLOW_PRESCRIBER =
  'This is a prescription retinoid. Follow your prescriber on how often to use it: SkinGrade makes no plan for it.';

export const canTitrate = ({ traits }: RoutineProduct): boolean =>
  traits.retinoid !== null && traits.retinoid !== 'prescription';

const periodFrom = (day: Day) => ({
  periodStart: day,
  nextStepAt: addDays(day, PERIOD_DAYS),
  pauses: [],
  skippedEarlier: 0,
});

const rewritten = (routine: Routine, titration: TitrationPlan, from: Day) =>
  writeNights({ ...routine, titration }, from);

/** Ends the plan and takes its retinoid out of the calendar from today. */
export const stopTitration = (routine: Routine, today: Day): Routine =>
  releaseNights(
    unassign(routine, dailyFrom(today), ({ productId }) => productId === routine.titration?.productId),
  );

/** Starts at two nights a week, in place of any earlier plan and of the product's own repeats. */
export function startTitration(
  routine: Routine,
  product: RoutineProduct,
  today: Day,
  ceiling: number = LAST_LEVEL,
): Routine {
  if (!canTitrate(product)) {
    throw new Error(product.traits.retinoid ? FOLLOW_PRESCRIBER : `${product.name} has no retinoid.`);
  }
  const plan: TitrationPlan = {
    productId: product.id,
    state: 'active',
    startedAt: today,
    nightsPerWeek: FIRST_LEVEL,
    ceiling,
    ...periodFrom(today),
    skipped: [],
    pausedWeekdays: [],
    earlierNights: [],
    steps: [],
  };
  const cleared = unassign(
    stopTitration(routine, today),
    dailyFrom(today),
    ({ productId, slot }) => productId === product.id && slot === 'AM',
  );
  return rewritten(withProduct(cleared, product), plan, today);
}

export function pauseTitration(routine: Routine, today: Day): Routine {
  const plan = routine.titration;
  if (plan?.state !== 'active') return routine;
  const pause = dailyFrom(today > plan.periodStart ? today : plan.periodStart);
  const pausedWeekdays = repeatDays(routine, plan.productId, 'PM');
  return rewritten(
    routine,
    { ...plan, state: 'paused', pauses: [...plan.pauses, pause], pausedWeekdays },
    today,
  );
}

export function resumeTitration(routine: Routine, today: Day): Routine {
  const plan = routine.titration;
  const pause = plan?.pauses.at(-1);
  if (plan?.state !== 'paused' || !pause) return routine;
  const daysPaused = Math.max(0, daysBetween(pause.from, today));
  const ended = daysPaused > 0 ? [{ ...pause, until: addDays(today, -1) }] : [];
  const pauses = [...plan.pauses.slice(0, -1), ...ended];
  return rewritten(
    routine,
    { ...plan, state: 'active', pauses, nextStepAt: addDays(plan.nextStepAt, daysPaused) },
    today,
  );
}

/** A ceiling under the present level takes effect at once. */
export function setTitrationCeiling(routine: Routine, ceiling: TitrationLevel, today: Day): Routine {
  const plan = routine.titration;
  if (!plan) return routine;
  if (ceiling >= plan.nightsPerWeek) return { ...routine, titration: { ...plan, ceiling } };
  const reopened = plan.state === 'complete' ? { state: 'active' as const, ...periodFrom(today) } : {};
  return rewritten(routine, { ...plan, ...reopened, ceiling, nightsPerWeek: ceiling }, today);
}

/** Puts another verdict in place of the last one. */
function amendLastStep(routine: Routine, plan: TitrationPlan, step: TitrationStep, from: Day): Routine {
  const state = step.outcome === 'complete' ? 'complete' : 'active';
  const steps = [...plan.steps.slice(0, -1), step];
  const titration: TitrationPlan = { ...plan, state, steps, nightsPerWeek: step.nightsAfter };
  if (step.cause === 'referral' || step.cause === 'stayed')
    return restoreNights({ ...routine, titration }, from);
  return step.nightsAfter === plan.nightsPerWeek
    ? { ...routine, titration }
    : rewritten(routine, titration, from);
}

/** Takes the offer to stay at the level before the last step up. */
export function stayAtLevel(routine: Routine, today: Day): Routine {
  const plan = routine.titration;
  const last = plan?.steps.at(-1);
  if (!plan || !last || !offersToStay(plan)) return routine;
  const stayed: TitrationStep = { ...last, outcome: 'hold', cause: 'stayed', nightsAfter: last.nightsBefore };
  return amendLastStep(routine, plan, stayed, today);
}

/**
 * Opening the app judges a period before that day's check-in exists. If the check-in then raises a referral,
 * or is corrected so that it no longer does, the verdict becomes the one that an absence would have led to.
 */
function heedReferral(routine: Routine, checkIns: readonly SkinScores[], today: Day): Routine {
  const plan = routine.titration;
  const last = plan?.steps.at(-1);
  if (!plan || last?.date !== today || last.cause === 'stayed' || last.cause === 'irritated') return routine;
  if (plan.state === 'paused' || last.nightsAfter !== plan.nightsPerWeek) return routine;
  const referred = skinReferral(checkIns, plan, today) !== null;
  return referred === (last.cause === 'referral')
    ? routine
    : amendLastStep(routine, plan, { ...last, ...verdictOn(last, plan.ceiling, referred) }, today);
}

/** Judges each period that has ended, in order, and writes the nights from the day of each change. */
export function advanceTitration(
  routine: Routine,
  checkIns: readonly SkinScores[],
  today: Day,
): { routine: Routine; steps: TitrationStep[] } {
  const product = routine.titration && routineProduct(routine, routine.titration.productId);
  if (!product) return { routine, steps: [] };
  if (!canTitrate(product)) return { routine: releaseNights(routine), steps: [] };

  let next = heedReferral(routine, checkIns, today);
  const steps: TitrationStep[] = [];
  while (next.titration?.state === 'active' && next.titration.nextStepAt <= today) {
    const plan = next.titration;
    const step = judgePeriod(plan, checkIns);
    steps.push(step);
    const earlierNights = wantedNights(next, plan, step.date);
    const judged = { ...plan, ...periodFrom(step.date), earlierNights, steps: [...plan.steps, step] };
    next = amendLastStep(next, judged, step, step.date);
  }
  return { routine: fillSkippedNights(next, today), steps };
}
