import type { Day } from '../days';
import type { Category } from '../grade';
import { carries, isExfoliant, isSunscreen } from './classes';
import { coversDay, dailyFrom, intersect, onceOn, standingWeekdays, subtract, within } from './schedule';
import type { Assignment, Routine, RoutineProduct, Schedule, Slot, Tick } from './schema';

export const USER_SOURCE = 'user';
export const TITRATION_SOURCE = 'titration';

/** A product in a slot on some days. */
export interface Placement {
  product: RoutineProduct;
  slot: Slot;
  schedule: Schedule;
}

const isOf = (productId: string, slot: Slot) => (entry: Assignment | Tick) =>
  entry.productId === productId && entry.slot === slot;

export const routineProduct = (routine: Routine, productId: string): RoutineProduct | undefined =>
  routine.products.find(({ id }) => id === productId);

/** Adds the product to those that the routine knows, or replaces it after an edit. */
export const withProduct = (routine: Routine, { id, name, traits }: RoutineProduct): Routine => ({
  ...routine,
  products: [...routine.products.filter((other) => other.id !== id), { id, name, traits }],
});

const assignmentsOf = (routine: Routine, productId: string, slot: Slot): Assignment[] =>
  routine.assignments.filter(isOf(productId, slot));

/** When a product is used in a slot. A ticked step was taken, whatever became of its assignment. */
export function usesOf(routine: Routine, productId: string, slot: Slot): Schedule[] {
  const planned = assignmentsOf(routine, productId, slot).map(({ from, until, weekdays }) => ({
    from,
    until,
    weekdays,
  }));
  const unplanned = routine.ticks
    .filter(isOf(productId, slot))
    .filter(({ date }) => !planned.some((schedule) => coversDay(schedule, date)));
  return [...planned, ...unplanned.map(({ date }) => onceOn(date))];
}

/** The weekdays on which a product repeats in a slot. */
export const repeatDays = (routine: Routine, productId: string, slot: Slot): number[] =>
  standingWeekdays(assignmentsOf(routine, productId, slot));

/** The first day, from `from` on, on which the product is used. */
export const nextUse = (routine: Routine, productId: string, from: Day): Day | null =>
  within([...usesOf(routine, productId, 'AM'), ...usesOf(routine, productId, 'PM')], dailyFrom(from))
    .map((use) => use.from)
    .sort()[0] ?? null;

/** Thin before thick, and sunscreen last. */
const LAYERS: readonly Category[] = [
  'cleanser',
  'peel',
  'mask',
  'toner',
  'serum',
  'other',
  'eye',
  'moisturiser',
];

function layer(product: RoutineProduct): number {
  const ofCategory = isSunscreen(product) ? LAYERS.length : LAYERS.indexOf(product.traits.category);
  // Within a layer, acids go on bare skin, hydration next, and a retinoid is cushioned by the rest.
  const acidic = isExfoliant(product) || product.traits.acidVitaminC;
  const rank = carries(product, 'retinoid') ? 3 : acidic ? 0 : carries(product, 'humectant') ? 1 : 2;
  return ofCategory * 4 + rank;
}

export const inOrderOfApplication = <T extends RoutineProduct>(products: readonly T[]): T[] =>
  [...products].sort((a, b) => layer(a) - layer(b) || (a.name + a.id < b.name + b.id ? -1 : 1));

/** The products of one slot of one day, in order of application. */
export function productsOn(routine: Routine, date: Day, slot: Slot): RoutineProduct[] {
  const ids = new Set(
    [
      ...routine.assignments.filter((assignment) => assignment.slot === slot && coversDay(assignment, date)),
      ...routine.ticks.filter((tick) => tick.slot === slot && tick.date === date),
    ].map(({ productId }) => productId),
  );
  return inOrderOfApplication(routine.products.filter(({ id }) => ids.has(id)));
}

export const isTicked = (routine: Routine, { productId, slot, date }: Tick): boolean =>
  routine.ticks.some((tick) => tick.date === date && isOf(productId, slot)(tick));

/** Ticks a step or takes the tick back. A step that is not in the calendar cannot be ticked. */
export function setTick(routine: Routine, tick: Tick, done: boolean): Routine {
  const { productId, slot, date } = tick;
  const others = routine.ticks.filter((other) => other.date !== date || !isOf(productId, slot)(other));
  const planned = productsOn(routine, date, slot).some(({ id }) => id === productId);
  return { ...routine, ticks: done && planned ? [...others, tick] : others };
}

/** Writes a placement with no check for conflicts. */
export function assign(routine: Routine, { product, slot, schedule }: Placement, source: string): Routine {
  const { from, until, weekdays } = schedule;
  const written = assignmentsOf(routine, product.id, slot).filter((other) => other.source === source);
  const added = subtract({ productId: product.id, slot, from, until, weekdays, source }, written);
  return { ...withProduct(routine, product), assignments: [...routine.assignments, ...added] };
}

/** Takes the days of `schedule` out of the assignments that `chosen` picks. */
export const unassign = (
  routine: Routine,
  schedule: Schedule,
  chosen: (one: Assignment) => boolean,
): Routine => ({
  ...routine,
  assignments: routine.assignments.flatMap((assignment) =>
    chosen(assignment) && intersect(assignment, schedule) ? subtract(assignment, [schedule]) : [assignment],
  ),
});

/** Takes a product out of a slot on some days. Earlier days, and steps already ticked, stay. */
export function removeStep(routine: Routine, { product, slot, schedule }: Placement, today: Day): Routine {
  const ahead = intersect(schedule, dailyFrom(today));
  if (!ahead) return routine;
  const left = {
    ...unassign(routine, ahead, isOf(product.id, slot)),
    runs: routine.runs.map((run) => ({
      ...run,
      setAside: run.setAside.flatMap((one) => (isOf(product.id, slot)(one) ? subtract(one, [ahead]) : one)),
    })),
  };
  const plan = left.titration;
  if (plan?.productId !== product.id || slot !== 'PM') return left;
  const cut = (nights: Schedule[]) => nights.flatMap((some) => subtract(some, [ahead]));
  return {
    ...left,
    titration: { ...plan, skipped: cut(plan.skipped), earlierNights: cut(plan.earlierNights) },
  };
}

/** Leaves no trace of a product, in the past or ahead. */
export function forgetProduct(routine: Routine, productId: string): Routine {
  const others = <T extends { productId: string }>(entries: T[]) =>
    entries.filter((entry) => entry.productId !== productId);
  return {
    products: routine.products.filter(({ id }) => id !== productId),
    assignments: others(routine.assignments),
    ticks: others(routine.ticks),
    overrides: routine.overrides.filter(({ productIds }) => !productIds.includes(productId)),
    titration: routine.titration?.productId === productId ? null : routine.titration,
    runs: routine.runs.map((run) => ({
      ...run,
      matches: others(run.matches),
      setAside: others(run.setAside),
    })),
  };
}
