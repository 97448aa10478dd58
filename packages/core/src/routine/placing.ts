import { addDays, type Day } from '../days';
import {
  assign,
  isTicked,
  removeStep,
  repeatDays,
  routineProduct,
  USER_SOURCE,
  usesOf,
  type Placement,
} from './calendar';
import { carries, isSunscreen } from './classes';
import {
  allBlocksOf,
  blocksOf,
  clashesOf,
  overrideBlock,
  type Block,
  type Clash,
  type Warning,
} from './conflicts';
import { ALL_WEEKDAYS, coversDay, dailyFrom, intersect, onceOn, subtract, weeklyFrom } from './schedule';
import type { Routine, RoutineProduct, Slot } from './schema';

export interface StepCheck {
  blocks: Clash<Block>[];
  warnings: Clash<Warning>[];
  /** Offered beside "Use anyway". Null when nothing blocks, or when no slot is free. */
  nearestFree: Placement | null;
}

export type Added = { ok: true; routine: Routine } | { ok: false; blocks: Clash<Block>[] };

/** Later before earlier, since tomorrow is always still to come. */
const NEAREST_FIRST = [1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6, -6, 7];

const otherSlot = (slot: Slot): Slot => (slot === 'AM' ? 'PM' : 'AM');

const suits = (product: RoutineProduct, slot: Slot) =>
  slot === 'AM' ? !carries(product, 'retinoid') : !isSunscreen(product);

const isFree = (routine: Routine, placement: Placement) => allBlocksOf(routine, placement).length === 0;

function nearestDay(
  routine: Routine,
  placement: Placement,
  today: Day,
  offsets = NEAREST_FIRST,
): Placement | undefined {
  const uses = usesOf(routine, placement.product.id, placement.slot);
  return offsets
    .map((offset) => addDays(placement.schedule.from, offset))
    .filter((day) => day >= today && !uses.some((use) => coversDay(use, day)))
    .map((day) => ({ ...placement, schedule: onceOn(day) }))
    .find((candidate) => isFree(routine, candidate));
}

/** Keeps the free weekdays of a repeat, and swaps each blocked one for the nearest that is free. */
function nearestWeekdays(routine: Routine, placement: Placement): Placement | undefined {
  const { product, slot, schedule } = placement;
  const on = (weekdays: number[]) => ({
    ...placement,
    schedule: { ...weeklyFrom(schedule.from, weekdays), until: schedule.until },
  });
  const free = ALL_WEEKDAYS.filter((day) => isFree(routine, on([day])));
  const taken = repeatDays(routine, product.id, slot);
  const chosen = schedule.weekdays.filter((day) => free.includes(day));
  for (const blocked of schedule.weekdays.filter((day) => !free.includes(day))) {
    const nearest = NEAREST_FIRST.map((offset) => (blocked + offset + 7) % 7).find(
      (day) => free.includes(day) && !chosen.includes(day) && !taken.includes(day),
    );
    if (nearest !== undefined) chosen.push(nearest);
  }
  return chosen.length > 0 ? on(chosen) : undefined;
}

/** The same days in the other slot, if the product belongs there and nothing blocks it. */
function inOtherSlot(routine: Routine, placement: Placement): Placement | null {
  const moved = { ...placement, slot: otherSlot(placement.slot) };
  return suits(moved.product, moved.slot) && isFree(routine, moved) ? moved : null;
}

/** Another night comes before the morning, because a product keeps its time of day where it can. */
function nearestFreeSlot(routine: Routine, placement: Placement, today: Day): Placement | null {
  const once = placement.schedule.from === placement.schedule.until;
  const sameSlot = once ? nearestDay(routine, placement, today) : nearestWeekdays(routine, placement);
  return sameSlot ?? inOtherSlot(routine, placement);
}

/** Puts one day's step off to the first of the next two days that lacks it and is free. Null if neither is. */
export function postponeStep(
  routine: Routine,
  step: Placement,
  today: Day,
): { routine: Routine; to: Placement } | null {
  const { product, slot, schedule } = step;
  const taken = isTicked(routine, { productId: product.id, slot, date: schedule.from });
  if (taken || product.traits.retinoid === 'prescription') return null;
  const to = nearestDay(routine, step, today, [1, 2]);
  return to ? { routine: assign(removeStep(routine, step, today), to, USER_SOURCE), to } : null;
}

/** What adding a step would meet. */
export function checkStep(routine: Routine, placement: Placement, today: Day): StepCheck {
  const blocks = blocksOf(routine, placement);
  return {
    blocks,
    warnings: clashesOf(routine, placement).filter((clash) => clash.severity === 'warning'),
    nearestFree: blocks.length > 0 ? nearestFreeSlot(routine, placement, today) : null,
  };
}

/**
 * Adds a step from today on, unless a block stands in its way. `useAnyway` records an override for each
 * block: `once` covers only the first day on which it stands.
 */
export function addStep(
  routine: Routine,
  wanted: Placement,
  today: Day,
  useAnyway?: 'once' | 'always',
): Added {
  const schedule = intersect(wanted.schedule, dailyFrom(today));
  if (!schedule) return { ok: true, routine };
  const placement = { ...wanted, schedule };
  const allowed = (useAnyway ? blocksOf(routine, placement) : []).reduce(
    (next, block) => overrideBlock(next, block, useAnyway === 'once' ? block.firstDate : null),
    routine,
  );
  const blocks = blocksOf(allowed, placement);
  return blocks.length > 0
    ? { ok: false, blocks }
    : { ok: true, routine: assign(allowed, placement, USER_SOURCE) };
}

/** Makes a product repeat on just these weekdays of a slot. Only the days that it gains are checked. */
export function setRepeatDays(
  routine: Routine,
  { product, slot, weekdays }: { product: RoutineProduct; slot: Slot; weekdays: readonly number[] },
  today: Day,
  useAnyway?: 'always',
): Added {
  const before = repeatDays(routine, product.id, slot);
  const on = (days: readonly number[]) => ({ product, slot, schedule: weeklyFrom(today, days) });
  const thinned = removeStep(routine, on(before.filter((day) => !weekdays.includes(day))), today);
  return addStep(thinned, on(weekdays.filter((day) => !before.includes(day))), today, useAnyway);
}

/** An automatic write: it skips the days that would be blocked, and says which. */
export function placeAround(
  routine: Routine,
  placement: Placement,
  source: string,
): { routine: Routine; skipped: Clash<Block>[] } {
  const skipped = blocksOf(routine, placement);
  const free = subtract(
    placement.schedule,
    skipped.flatMap(({ days }) => days),
  );
  return {
    routine: free.reduce((next, schedule) => assign(next, { ...placement, schedule }, source), routine),
    skipped,
  };
}

function placementsIn(routine: Routine, { slot, days }: Clash, productId: string): Placement[] {
  const product = routineProduct(routine, productId);
  return product ? days.map((schedule) => ({ product, slot, schedule })) : [];
}

/** Whether one product of a clash could go to the other slot on all of the clash's days. */
export const canMoveToOtherSlot = (routine: Routine, clash: Clash, productId: string): boolean =>
  placementsIn(routine, clash, productId).every((placement) => inOtherSlot(routine, placement));

/** Clears a clash by taking one of its products off those days, or moving it to their other slot. */
export function moveAside(
  routine: Routine,
  clash: Clash,
  move: { productId: string; to: 'otherSlot' | 'off' },
  today: Day,
): Routine {
  return placementsIn(routine, clash, move.productId).reduce((next, placement) => {
    const cleared = removeStep(next, placement, today);
    if (move.to === 'off') return cleared;
    const moved = addStep(cleared, { ...placement, slot: otherSlot(placement.slot) }, today);
    return moved.ok ? moved.routine : next;
  }, routine);
}

/**
 * Clears a block by moving one of its products to the nearest slot that is free of it: the one that is
 * no retinoid, or else the one that neither a prescriber nor titration has placed. Null if none is free.
 */
export function moveToFreeSlot(
  routine: Routine,
  block: Clash<Block>,
  today: Day,
): { routine: Routine; to: Placement } | null {
  const movable = (id: string) =>
    id !== routine.titration?.productId && routineProduct(routine, id)?.traits.retinoid !== 'prescription';
  const productId = [...block.productIds].reverse().find(movable);
  let next = routine;
  let first: Placement | undefined;
  for (const placement of productId === undefined ? [] : placementsIn(routine, block, productId)) {
    const to = nearestFreeSlot(next, placement, today);
    if (!to) return null;
    next = assign(removeStep(next, placement, today), to, USER_SOURCE);
    first ??= to;
  }
  return first ? { routine: next, to: first } : null;
}
