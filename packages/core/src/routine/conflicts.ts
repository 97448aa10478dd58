import type { Day } from '../days';
import { usesOf, type Placement } from './calendar';
import { carries, isExfoliant, isSunscreen } from './classes';
import { dailyFrom, onceOn, shifted, subtract, within } from './schedule';
import {
  SLOTS,
  type BlockingRule,
  type Override,
  type Routine,
  type RoutineProduct,
  type Schedule,
  type Slot,
} from './schema';

type Pair = [RoutineProduct, RoutineProduct];

export interface Block {
  severity: 'block';
  rule: BlockingRule;
  productIds: [string, string];
  /** Names the products and the reason. */
  message: string;
}

export interface Warning {
  severity: 'warning';
  rule: 'twoAcids' | 'vitaminCWithAcid' | 'noSunscreen';
  productIds: string[];
  message: string;
}

export type Conflict = Block | Warning;

/** A conflict in the calendar, with the days on which it stands. */
export type Clash<T extends Conflict = Conflict> = T & { slot: Slot; firstDate: Day; days: Schedule[] };

const isRetinoid = (product: RoutineProduct) => carries(product, 'retinoid');
const isAcid = (product: RoutineProduct) => carries(product, 'aha', 'bha');
const acidName = (product: RoutineProduct) => (carries(product, 'aha') ? 'an AHA' : 'a BHA');

type PairRule = (Pick<Block, 'severity' | 'rule'> | Pick<Warning, 'severity' | 'rule'>) & {
  applies: (...pair: Pair) => boolean;
  reason: (...pair: Pair) => string;
};

const PAIR_RULES: readonly PairRule[] = [
  {
    severity: 'block',
    rule: 'retinoidWithAcid',
    applies: (a, b) => isRetinoid(a) && isAcid(b),
    reason: (a, b) =>
      `${a.name} has a retinoid and ${b.name} has ${acidName(b)}. Together they are likely to irritate.`,
  },
  {
    severity: 'block',
    rule: 'retinoidWithPeroxide',
    applies: (a, b) => isRetinoid(a) && carries(b, 'benzoylPeroxide'),
    reason: (a, b) =>
      `${a.name} has a retinoid and ${b.name} has benzoyl peroxide. Together they ` +
      (a.traits.retinoid === 'adapalene'
        ? 'often sting and dry the skin.'
        : 'can irritate, and the peroxide may break the retinoid down.'),
  },
  {
    severity: 'block',
    rule: 'twoRetinoids',
    applies: (a, b) => isRetinoid(a) && isRetinoid(b),
    reason: (a, b) => `${a.name} and ${b.name} both have a retinoid. Two at once are likely to irritate.`,
  },
  {
    severity: 'warning',
    rule: 'twoAcids',
    applies: (a, b) => isExfoliant(a) && isExfoliant(b),
    reason: (a, b) => `${a.name} and ${b.name} both have an exfoliating acid. Two at once can be too much.`,
  },
  {
    severity: 'warning',
    rule: 'vitaminCWithAcid',
    applies: (a, b) => a.traits.acidVitaminC && isAcid(b),
    reason: (a, b) =>
      `${a.name} has acidic vitamin C and ${b.name} has ${acidName(b)}. Together they can sting.`,
  },
];

/** What stands against using two products in one slot, blocks first. A product never conflicts with itself. */
export function conflictsBetween(a: RoutineProduct, b: RoutineProduct): Conflict[] {
  if (a.id === b.id) return [];
  if (a.id > b.id) return conflictsBetween(b, a);
  const orders: Pair[] = [
    [a, b],
    [b, a],
  ];
  const prescribed = [a, b].some(({ traits }) => traits.retinoid === 'prescription');
  return PAIR_RULES.flatMap(({ applies, reason, ...kind }): Conflict[] => {
    const pair = orders.find((order) => applies(...order));
    if (!pair) return [];
    const advice =
      prescribed && kind.severity === 'block'
        ? ' If your prescriber paired them, follow your prescriber.'
        : '';
    return [{ ...kind, productIds: [pair[0].id, pair[1].id], message: reason(...pair) + advice }];
  });
}

function clashOn<T extends Conflict>(conflict: T, slot: Slot, days: Schedule[]): Clash<T>[] {
  const firstDate = days.map(({ from }) => from).sort()[0];
  return firstDate === undefined ? [] : [{ ...conflict, slot, firstDate, days }];
}

function pairClashes(routine: Routine, { product, slot, schedule }: Placement): Clash[] {
  return routine.products.flatMap((other) => {
    const conflicts = conflictsBetween(product, other);
    const days = conflicts.length > 0 ? within(usesOf(routine, other.id, slot), schedule) : [];
    return conflicts.flatMap((conflict) => clashOn(conflict, slot, days));
  });
}

function sunClashes(routine: Routine, { product, slot, schedule }: Placement): Clash<Warning>[] {
  if (!carries(product, 'retinoid', 'aha') || (slot === 'AM' && isSunscreen(product))) return [];
  const protectedDays = routine.products
    .filter(isSunscreen)
    .flatMap(({ id }) => usesOf(routine, id, 'AM'))
    .map((morning) => (slot === 'PM' ? shifted(morning, -1) : morning));
  const message =
    `${product.name} has ${isRetinoid(product) ? 'a retinoid' : 'an AHA'}, which makes skin more sensitive to the sun, ` +
    `and ${slot === 'PM' ? 'the next' : 'this'} morning has no sunscreen.`;
  const warning: Warning = { severity: 'warning', rule: 'noSunscreen', productIds: [product.id], message };
  return clashOn(warning, slot, subtract(schedule, protectedDays));
}

/** Every conflict that a placement meets, overridden or not. */
export const clashesOf = (routine: Routine, placement: Placement): Clash[] => [
  ...pairClashes(routine, placement),
  ...sunClashes(routine, placement),
];

/** The blocks that a placement meets, overridden or not. */
export const allBlocksOf = (routine: Routine, placement: Placement): Clash<Block>[] =>
  pairClashes(routine, placement).filter((clash) => clash.severity === 'block');

export const overridesOf = (routine: Routine, { rule, productIds }: Block): Override[] =>
  routine.overrides.filter(
    (override) => override.rule === rule && productIds.every((id) => override.productIds.includes(id)),
  );

/** The blocks that a placement meets on days that no override covers. */
export const blocksOf = (routine: Routine, placement: Placement): Clash<Block>[] =>
  allBlocksOf(routine, placement).flatMap((block) => {
    const allowed = overridesOf(routine, block).map(({ date }) =>
      date ? onceOn(date) : dailyFrom(block.firstDate),
    );
    return clashOn(
      block,
      block.slot,
      block.days.flatMap((days) => subtract(days, allowed)),
    );
  });

export const conflictKey = ({ rule, productIds }: Conflict): string => [rule, ...productIds].join('/');

/** Joins the clashes that are the same conflict in the same slot, soonest first. */
export function mergeClashes<T extends Conflict>(clashes: readonly Clash<T>[]): Clash<T>[] {
  const merged = new Map<string, Clash<T>>();
  for (const clash of [...clashes].sort(
    (a, b) => Number(a.firstDate > b.firstDate) - Number(a.firstDate < b.firstDate),
  )) {
    const key = clash.slot + conflictKey(clash);
    const first = merged.get(key);
    const more = clash.days.flatMap((days) => subtract(days, first?.days ?? []));
    merged.set(key, first ? { ...first, days: [...first.days, ...more] } : clash);
  }
  return [...merged.values()];
}

/**
 * The blocks that stand from today on with no override. Adding a step never makes one: they come from
 * an edit to a product or a new reference, and stay until the user resolves them.
 */
export function routineFlags(routine: Routine, today: Day): Clash<Block>[] {
  const placements = routine.products.filter(isRetinoid).flatMap((product) =>
    SLOTS.flatMap((slot) =>
      within(usesOf(routine, product.id, slot), dailyFrom(today)).map((schedule) => ({
        product,
        slot,
        schedule,
      })),
    ),
  );
  return mergeClashes(placements.flatMap((placement) => blocksOf(routine, placement)));
}

/** Records "Use anyway" for a pair and a rule, on one date or (null) always. */
export function overrideBlock(routine: Routine, block: Block, date: Day | null): Routine {
  if (overridesOf(routine, block).some((override) => override.date === date)) return routine;
  return {
    ...routine,
    overrides: [...routine.overrides, { rule: block.rule, productIds: block.productIds, date }],
  };
}

/** Takes back the overrides that cover a block on that date, which flags it again. */
export function withdrawOverride(routine: Routine, block: Block, date: Day): Routine {
  const covering = overridesOf(routine, block).filter((override) => (override.date ?? date) === date);
  return { ...routine, overrides: routine.overrides.filter((override) => !covering.includes(override)) };
}
