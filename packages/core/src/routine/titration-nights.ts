import { addDays, weekday, type Day } from '../days';
import { repeatDays, routineProduct, TITRATION_SOURCE, unassign, USER_SOURCE, usesOf } from './calendar';
import { allBlocksOf, blocksOf, mergeClashes, type Block, type Clash } from './conflicts';
import { placeAround } from './placing';
import {
  ALL_WEEKDAYS,
  bestWeekdays,
  countShared,
  dailyFrom,
  standingWeekdays,
  subtract,
  unevenness,
  weeklyFrom,
  within,
} from './schedule';
import type { Routine, RoutineProduct, Schedule, TitrationPlan } from './schema';
import { nightsSkipped } from './titration-period';

/** Free nights first, then evenly spaced, then the nights already in use, then the soonest start. */
export function chooseNights(routine: Routine, product: RoutineProduct, count: number, from: Day): number[] {
  const blocked = allBlocksOf(routine, { product, slot: 'PM', schedule: dailyFrom(from) }).flatMap(
    ({ days }) => days,
  );
  const always = standingWeekdays(blocked);
  const sometimes = blocked.flatMap(({ weekdays }) => weekdays);
  const repeats = repeatDays(routine, product.id, 'PM');
  const plan = routine.titration;
  const inUse = repeats.length === 0 && plan?.productId === product.id ? plan.pausedWeekdays : repeats;
  return bestWeekdays(count, (nights) => [
    countShared(nights, always),
    // Five nights always leave the same gaps, and differ only in how the nights off are spread.
    unevenness(nights) + unevenness(ALL_WEEKDAYS.filter((day) => !nights.includes(day))),
    -countShared(nights, inUse),
    countShared(nights, sometimes),
    Math.min(...nights.map((night) => (night - weekday(from) + 7) % 7)),
  ]);
}

const planProduct = (routine: Routine) =>
  routine.titration && routineProduct(routine, routine.titration.productId);

const cleared = (routine: Routine, from: Day) =>
  unassign(
    routine,
    dailyFrom(from),
    ({ productId, slot }) => productId === routine.titration?.productId && slot === 'PM',
  );

/** Writes those of the wanted nights that come from that day on, and notes the ones that are blocked. */
function placeNights(routine: Routine, wanted: readonly Schedule[], from: Day): Routine {
  const plan = routine.titration;
  const product = planProduct(routine);
  if (!plan || !product) return routine;
  let next = routine;
  const skipped: Schedule[] = [];
  for (const schedule of within(wanted, dailyFrom(from))) {
    const placed = placeAround(next, { product, slot: 'PM', schedule }, TITRATION_SOURCE);
    next = placed.routine;
    for (const days of placed.skipped.flatMap((block) => block.days))
      skipped.push(...subtract(days, skipped));
  }
  const skippedEarlier = nightsSkipped(plan, addDays(from, -1));
  return { ...next, titration: { ...plan, skipped, skippedEarlier } };
}

/** Replaces the retinoid's nights, from that day on, with those of the plan's level: none while paused. */
export function writeNights(routine: Routine, from: Day): Routine {
  const plan = routine.titration;
  const product = planProduct(routine);
  if (!plan || !product) return routine;
  const nights = plan.state === 'paused' ? [] : chooseNights(routine, product, plan.nightsPerWeek, from);
  return placeNights(cleared(routine, from), [weeklyFrom(from, nights)], from);
}

/** The retinoid's nights from that day on, the skipped ones included. */
export const wantedNights = (routine: Routine, plan: TitrationPlan, from: Day): Schedule[] =>
  within([...usesOf({ ...routine, ticks: [] }, plan.productId, 'PM'), ...plan.skipped], dailyFrom(from));

export const restoreNights = (routine: Routine, from: Day): Routine =>
  placeNights(cleared(routine, from), routine.titration?.earlierNights ?? [], from);

/** Takes the skipped nights that have since become free. */
export const fillSkippedNights = (routine: Routine, today: Day): Routine =>
  routine.titration?.skipped.length ? placeNights(routine, routine.titration.skipped, today) : routine;

/** Ends the plan and leaves its nights in the calendar as the user's own. */
export const releaseNights = (routine: Routine): Routine => ({
  ...routine,
  titration: null,
  assignments: routine.assignments.map((one) =>
    one.source === TITRATION_SOURCE ? { ...one, source: USER_SOURCE } : one,
  ),
});

export type Obstacle = Clash<Block> & { inTheWay: RoutineProduct };

/** What keeps the plan from some of its nights. `moveAside` clears one. */
export function titrationObstacles(routine: Routine, today: Day): Obstacle[] {
  const product = planProduct(routine);
  if (!routine.titration || !product) return [];
  const blocks = within(routine.titration.skipped, dailyFrom(today)).flatMap((schedule) =>
    blocksOf(routine, { product, slot: 'PM', schedule }),
  );
  return mergeClashes(blocks).flatMap((block) =>
    routine.products
      .filter(({ id }) => id !== product.id && block.productIds.includes(id))
      .map((inTheWay) => ({ ...block, inTheWay })),
  );
}
