import { addDays, daysBetween, type Day } from '../../days';
import { routineProduct, unassign, USER_SOURCE } from '../calendar';
import { isSunscreen, strongClasses } from '../classes';
import { mergeClashes, type Block, type Clash } from '../conflicts';
import { placeAround } from '../placing';
import { dailyFrom, schedulesOf, within } from '../schedule';
import { SLOTS, type Assignment, type ProtocolRun, type Routine, type RoutineProduct } from '../schema';
import type { ProtocolMatch } from './matching';
import type { Protocol } from './types';

export interface ProtocolStart {
  /** The routine with the run in it. Until it is stored, this is a preview. */
  routine: Routine;
  /** What it needs and has no product for. Their steps are left out. */
  missing: ProtocolMatch[];
  /** Its steps that were left out because a blocking conflict stood in their way. */
  skipped: Clash<Block>[];
  /** The user's own strong actives on its days, which `makeRoom` sets aside. */
  ownActives: RoutineProduct[];
}

/** A sunscreen is never set aside. Nor are titration's nights, which have their pause, or a prescription. */
const canSetAside = (routine: Routine, product: RoutineProduct) =>
  !isSunscreen(product) &&
  product.traits.retinoid !== 'prescription' &&
  product.id !== routine.titration?.productId;

export const activeRun = ({ runs }: Routine): ProtocolRun | undefined =>
  runs.find(({ state }) => state === 'active');

export function startProtocol(
  routine: Routine,
  protocol: Protocol,
  { runId, matches, makeRoom }: { runId: string; matches: readonly ProtocolMatch[]; makeRoom: boolean },
  today: Day,
): ProtocolStart {
  const endsAt = addDays(today, protocol.days - 1);
  const days = dailyFrom(today, endsAt);
  const own = within(routine.assignments, days).filter(({ source }) => source === USER_SOURCE);
  const movable = routine.products.filter(
    (product) => canSetAside(routine, product) && own.some(({ productId }) => productId === product.id),
  );
  const ownActives = movable.filter((product) => strongClasses(product).length > 0);
  const matched = matches.flatMap(({ product, ...match }) => (product ? [{ ...match, product }] : []));
  // A product that fills a step keeps the protocol's days, or "rinse with water alone" would stand over a cleanser.
  const givingWay = movable.filter(
    (one) => ownActives.includes(one) || matched.some(({ product }) => product.id === one.id),
  );
  const inTheWay = ({ source, productId }: Assignment) =>
    makeRoom && source === USER_SOURCE && givingWay.some(({ id }) => id === productId);

  let next = unassign(routine, days, inTheWay);
  const skipped: Clash<Block>[] = [];
  // The retinoid goes in first, so that a product that clashes with it is the one to give way.
  const toWrite = matched
    .filter(({ titrated }) => !titrated)
    .sort((a, b) => Number(b.activeClass === 'retinoid') - Number(a.activeClass === 'retinoid'));
  for (const { activeClass, product } of toWrite) {
    for (const slot of SLOTS) {
      const steps = protocol.steps.filter((step) => step.activeClass === activeClass && step.slot === slot);
      for (const schedule of schedulesOf(steps.map(({ day }) => addDays(today, day - 1)).sort())) {
        const placed = placeAround(next, { product, slot, schedule }, runId);
        next = placed.routine;
        skipped.push(...placed.skipped);
      }
    }
  }

  const run: ProtocolRun = {
    id: runId,
    protocolId: protocol.id,
    state: 'active',
    startedAt: today,
    endsAt,
    matches: matched.map(({ activeClass, product }) => ({ activeClass, productId: product.id })),
    setAside: own.filter(inTheWay),
  };
  return {
    routine: { ...next, runs: [...next.runs, run] },
    missing: matches.filter(({ product, optional }) => !product && !optional),
    skipped: mergeClashes(skipped),
    ownActives,
  };
}

/** Removes the run's own steps from today on, and gives back those that it set aside. */
export function abandonRun(routine: Routine, runId: string, today: Day): Routine {
  const run = routine.runs.find(({ id }) => id === runId);
  if (run?.state !== 'active') return routine;
  let next = unassign(routine, dailyFrom(today), ({ source }) => source === runId);
  for (const schedule of within(run.setAside, dailyFrom(today))) {
    const product = routineProduct(next, schedule.productId);
    if (product && canSetAside(next, product)) {
      next = placeAround(next, { product, slot: schedule.slot, schedule }, USER_SOURCE).routine;
    }
  }
  const abandoned: ProtocolRun = { ...run, state: 'abandoned', endsAt: today, setAside: [] };
  return { ...next, runs: next.runs.map((other) => (other === run ? abandoned : other)) };
}

/** A run finishes by itself once its last day has passed. */
export const runAsOf = (run: ProtocolRun, today: Day): ProtocolRun =>
  run.state === 'active' && run.endsAt < today ? { ...run, state: 'finished', setAside: [] } : run;

export const finishRuns = (routine: Routine, today: Day): Routine => ({
  ...routine,
  runs: routine.runs.map((run) => runAsOf(run, today)),
});

/** The day of the protocol that a run has reached, counted from 1. */
export const runDay = ({ startedAt, endsAt }: ProtocolRun, today: Day): number =>
  Math.max(1, daysBetween(startedAt, today < endsAt ? today : endsAt) + 1);
