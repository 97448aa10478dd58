import type { Day } from '../days';
import { isTicked, productsOn } from './calendar';
import { carries, isExfoliant } from './classes';
import { clashesOf, conflictKey, mergeClashes, overridesOf, type Conflict } from './conflicts';
import { onceOn } from './schedule';
import type { Routine, RoutineProduct, Slot } from './schema';

export type CycleType = 'retinoid' | 'exfoliation' | 'recovery';

export const CYCLE_LABELS: Record<CycleType, string> = {
  retinoid: 'Retinoid',
  exfoliation: 'Exfoliation',
  recovery: 'Recovery',
};

/** One slot of one day, as the calendar shows it. */
export interface RoutineEntry {
  date: Day;
  slot: Slot;
  cycleType: CycleType;
  /** In order of application. */
  steps: { product: RoutineProduct; done: boolean }[];
  done: boolean;
  /** Blocks first. `overridden` says how far a recorded "Use anyway" reaches. */
  conflicts: (Conflict & { key: string; overridden: 'once' | 'always' | null })[];
}

function cycleTypeOf(products: readonly RoutineProduct[]): CycleType {
  if (products.some((product) => carries(product, 'retinoid'))) return 'retinoid';
  return products.some(isExfoliant) ? 'exfoliation' : 'recovery';
}

function overriddenOn(routine: Routine, conflict: Conflict, date: Day) {
  const dates = conflict.severity === 'block' ? overridesOf(routine, conflict).map((one) => one.date) : [];
  if (dates.includes(null)) return 'always';
  return dates.includes(date) ? 'once' : null;
}

export function routineEntry(routine: Routine, date: Day, slot: Slot): RoutineEntry {
  const products = productsOn(routine, date, slot);
  const steps = products.map((product) => ({
    product,
    done: isTicked(routine, { productId: product.id, slot, date }),
  }));
  const clashes = products.flatMap((product) =>
    clashesOf(routine, { product, slot, schedule: onceOn(date) }),
  );
  return {
    date,
    slot,
    cycleType: cycleTypeOf(products),
    steps,
    done: steps.length > 0 && steps.every(({ done }) => done),
    conflicts: mergeClashes(clashes)
      .sort((a, b) => Number(b.severity === 'block') - Number(a.severity === 'block'))
      .map((clash) => ({
        ...clash,
        key: conflictKey(clash),
        overridden: overriddenOn(routine, clash, date),
      })),
  };
}
