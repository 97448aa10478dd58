import { addDays, daysFrom, type Day } from '../days';
import type { SkinType } from '../skin';
import { repeatDays, TITRATION_SOURCE, unassign, USER_SOURCE, nextUse } from './calendar';
import { carries, isExfoliant, isSunscreen } from './classes';
import { mergeClashes, type Block, type Clash } from './conflicts';
import { routineEntry, type CycleType } from './entries';
import { placeAround } from './placing';
import { activeRun } from './protocols/runs';
import { ALL_WEEKDAYS, bestWeekdays, countShared, dailyFrom, unevenness, weeklyFrom } from './schedule';
import { SLOTS, type Routine, type RoutineProduct, type Slot } from './schema';
import { canTitrate } from './titration';
import { chooseNights, writeNights } from './titration-nights';
import { FIRST_LEVEL } from './titration-period';

/** The part that a product plays in a week. Its strongest active decides, and otherwise its category. */
function roleOf(product: RoutineProduct) {
  const { category, acidVitaminC } = product.traits;
  if (carries(product, 'retinoid')) return 'retinoid';
  if (isSunscreen(product)) return 'sunscreen';
  const peroxide = carries(product, 'benzoylPeroxide');
  if (category === 'cleanser') return peroxide || isExfoliant(product) ? 'activeCleanser' : category;
  if (peroxide) return 'peroxide';
  if (carries(product, 'aha', 'bha')) return 'exfoliant';
  if (acidVitaminC || (category === 'serum' && carries(product, 'vitaminC'))) return 'vitaminC';
  return isExfoliant(product) ? 'exfoliant' : category;
}
type Role = ReturnType<typeof roleOf>;

const ACID_NIGHTS: Record<SkinType, number> = { sensitive: 1, dry: 1, normal: 2, combination: 2, oily: 3 };
const THREE_MORNINGS = [1, 3, 5];
const BASICS = ['cleanser', 'moisturiser', 'sunscreen'] as const;

export interface CyclePlan {
  routine: Routine;
  /** Today, or the day after a running protocol, whose rest nights it must not fill. */
  from: Day;
  /** The products that it plans around and never moves: a prescription, and the retinoid under titration. */
  fixedIds: string[];
  leftOut: { product: RoutineProduct; reason: string }[];
  /** Days given up to a step that planning does not move: a prescription, or one already taken. */
  skipped: Clash<Block>[];
  /** The basics that the plan lacks. */
  missing: (typeof BASICS)[number][];
}

/** What to plan with at first: the products in use, and from the shelf one for each part they leave open. */
export function suggestForCycle<T extends RoutineProduct>(
  routine: Routine,
  shelf: readonly T[],
  today: Day,
): T[] {
  const chosen = shelf.filter(({ id }) => id === routine.titration?.productId || nextUse(routine, id, today));
  // A retinol eye cream or wash is the week's retinoid only where the shelf has none to leave on the face overnight.
  const minor = (product: T) =>
    isSunscreen(product) && carries(product, 'retinoid')
      ? 2
      : Number(['eye', 'cleanser'].includes(product.traits.category));
  for (const product of [...shelf].sort((a, b) => minor(a) - minor(b))) {
    const role = roleOf(product);
    const places = role === 'serum' ? 2 : 1;
    if (!chosen.includes(product) && chosen.filter((other) => roleOf(other) === role).length < places) {
      chosen.push(product);
    }
  }
  return chosen;
}

/** The days that a product gets when it is first given a slot: all, but two for a retinoid or a leave-on acid, and one for a peel or mask. */
export function startingWeekdays(routine: Routine, product: RoutineProduct, today: Day): number[] {
  const { category } = product.traits;
  if (category === 'peel' || category === 'mask') return chooseNights(routine, product, 1, today);
  const strong = canTitrate(product) || roleOf(product) === 'exfoliant';
  return strong ? chooseNights(routine, product, FIRST_LEVEL, today) : ALL_WEEKDAYS;
}

const without = (weekdays: readonly number[]) => ALL_WEEKDAYS.filter((day) => !weekdays.includes(day));

/** Acid nights leave two for recovery where they can, and otherwise keep one. */
function roomForAcids(retinoidNights: number): number {
  const free = 7 - retinoidNights;
  return Math.max(free - 2, Math.min(free, 1));
}

/** Whether titration has grown until the coming week holds more acid nights than planning would leave it. */
export function acidsCrowdTitration(routine: Routine, today: Day): boolean {
  const plan = routine.titration;
  if (!plan || plan.state === 'paused' || activeRun(routine)) return false;
  const nights = daysFrom(today, 7).map((date) => routineEntry(routine, date, 'PM').cycleType);
  const count = (type: CycleType) => nights.filter((night) => night === type).length;
  // A night that an acid takes from the retinoid is an obstacle, which has its own advice.
  return plan.skipped.length === 0 && count('exfoliation') > roomForAcids(plan.nightsPerWeek);
}

/** Robust skin has its acid nights just before a retinoid night. */
function chooseAcidNights(retinoidNights: number[], skinType: SkinType, delicate: boolean): number[] {
  const count = Math.min(ACID_NIGHTS[skinType], roomForAcids(retinoidNights.length));
  const eves = retinoidNights.map((night) => (night + 6) % 7);
  const morrows = retinoidNights.map((night) => (night + 1) % 7);
  return bestWeekdays(count, (nights) => [
    countShared(nights, retinoidNights),
    countShared(nights, morrows),
    unevenness(nights),
    countShared(nights, eves) * (delicate ? 1 : -1),
  ]);
}

/**
 * Builds a week with no blocking conflict from the chosen products, in place of the user's own steps.
 * A prescription's steps stay where they are, and titration keeps its level.
 */
export function planCycle(
  routine: Routine,
  chosen: readonly RoutineProduct[],
  skinType: SkinType | null,
  today: Day,
): CyclePlan {
  const run = activeRun(routine);
  const from = run ? addDays(run.endsAt, 1) : today;
  const delicate = skinType === 'sensitive' || skinType === 'dry';
  const having = (...roles: Role[]) => chosen.filter((product) => roles.includes(roleOf(product)));
  const prescribed = routine.products.filter(
    ({ id, traits }) => traits.retinoid === 'prescription' && nextUse(routine, id, from),
  );
  const titrated = routine.products.filter(({ id }) => id === routine.titration?.productId);
  const fixedIds = [...prescribed, ...titrated].map(({ id }) => id);

  let next = unassign(
    routine,
    dailyFrom(from),
    ({ source, productId }) =>
      [USER_SOURCE, TITRATION_SOURCE].includes(source) && !fixedIds.includes(productId),
  );
  next = writeNights(next, from);
  const skipped: Clash<Block>[] = [];
  const leftOut: CyclePlan['leftOut'] = [];
  const place = (product: RoutineProduct, slot: Slot, weekdays: readonly number[]) => {
    // An old "Use anyway" is no reason to plan the pair together again.
    const placed = placeAround(
      { ...next, overrides: [] },
      { product, slot, schedule: weeklyFrom(from, weekdays) },
      USER_SOURCE,
    );
    next = { ...placed.routine, overrides: routine.overrides };
    skipped.push(...placed.skipped);
  };

  const retinoidIds = [...fixedIds];
  for (const product of having('retinoid').filter(({ id }) => !fixedIds.includes(id))) {
    if (product.traits.retinoid === 'prescription') {
      leftOut.push({
        product,
        reason: 'Follow your prescriber: add it on the nights they gave you, then plan around it.',
      });
    } else if (retinoidIds.length > 0) {
      leftOut.push({ product, reason: 'One retinoid at a time is enough.' });
    } else if (isSunscreen(product)) {
      leftOut.push({
        product,
        reason: 'Its retinoid suits the night, and its sunscreen the day. Add it where its label says.',
      });
    } else {
      place(product, 'PM', chooseNights(next, product, FIRST_LEVEL, from));
      retinoidIds.push(product.id);
    }
  }

  const retinoidNights = without(without(retinoidIds.flatMap((id) => repeatDays(next, id, 'PM'))));
  const acidNights =
    having('exfoliant').length > 0 ? chooseAcidNights(retinoidNights, skinType ?? 'normal', delicate) : [];
  having('exfoliant').forEach((product, index, all) => {
    const share = acidNights.filter((_, night) => night % all.length === index);
    if (share.length > 0)
      place(product, 'PM', product.traits.category === 'peel' ? share.slice(0, 1) : share);
    else if (acidNights.length === 0) leftOut.push({ product, reason: 'Your retinoid takes every night.' });
    else
      leftOut.push({
        product,
        reason: 'Another acid already takes the exfoliation nights that your week has room for.',
      });
  });

  // Strong morning products take turns where they would sting together, and rest on delicate skin.
  const strongMornings = having('activeCleanser', 'peroxide');
  const takeTurns =
    strongMornings.some(isExfoliant) && having('vitaminC').some(({ traits }) => traits.acidVitaminC);
  const strongDays = delicate || takeTurns ? THREE_MORNINGS : ALL_WEEKDAYS;
  const shareOf = (days: readonly number[], index: number, count: number) =>
    days.filter((_, day) => day % count === index);
  for (const role of ['activeCleanser', 'peroxide'] as const) {
    having(role).forEach((product, index, all) =>
      place(product, 'AM', shareOf(strongDays, index, all.length)),
    );
  }
  for (const product of having('vitaminC'))
    place(product, 'AM', takeTurns ? without(strongDays) : ALL_WEEKDAYS);

  for (const product of having('cleanser')) {
    place(product, 'AM', having('activeCleanser').length > 0 ? without(strongDays) : ALL_WEEKDAYS);
    place(product, 'PM', ALL_WEEKDAYS);
  }
  for (const product of having('toner', 'moisturiser'))
    for (const slot of SLOTS) place(product, slot, ALL_WEEKDAYS);
  for (const product of having('serum'))
    place(product, carries(product, 'niacinamide', 'azelaic') ? 'AM' : 'PM', ALL_WEEKDAYS);
  for (const product of having('eye', 'other')) place(product, 'PM', ALL_WEEKDAYS);
  for (const product of having('sunscreen')) place(product, 'AM', ALL_WEEKDAYS);
  for (const product of having('mask', 'peel')) {
    const restNight = without([...retinoidNights, ...acidNights]).slice(-1);
    if (restNight.length > 0) place(product, 'PM', restNight);
    else leftOut.push({ product, reason: 'The week has no recovery night for it.' });
  }

  return {
    routine: next,
    from,
    fixedIds,
    leftOut,
    skipped: mergeClashes(skipped),
    missing: BASICS.filter((role) => having(role).length === 0),
  };
}
