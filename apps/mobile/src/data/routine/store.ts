import {
  addDays,
  localDay,
  nextUse,
  REFERRAL_LOOKBACK_DAYS,
  settleRoutine,
  skinReferral,
  type Added,
  type CheckIn,
  type Day,
  type Routine,
} from '@skingrade/core';
import { useToday } from '../clock';
import { Q, transact, useStored, type Transaction } from '../database';
import { products } from '../products';
import { downloadedReference, readReference } from '../reference';
import { fromRows, putChanges, toRows, type Rows } from './rows';
import { readShelf, shelfProductOf, type ShelfProduct } from './shelf-products';
import * as tables from './tables';

/** The routine from today on, brought up to date. */
export interface RoutineView {
  today: Day;
  routine: Routine;
  /** In order of date: at least the last 18 days, and all that the titration period rests on. */
  checkIns: CheckIn[];
  /** The shelf's side of `routine.products`. */
  inUse: ShelfProduct[];
}

export const referralOf = ({ checkIns, routine, today }: RoutineView) =>
  skinReferral(checkIns, routine.titration, today);

/** Past days to read as well. */
export interface Window {
  from: Day;
  until: Day;
}

/** Reads only what reaches today, the unjudged titration periods and `window`, so the years behind cost nothing. */
async function readRows(today: Day, window?: Window): Promise<Rows> {
  const titrationPlans = await tables.titrationPlans.where();
  const due = titrationPlans.find(({ state, nextStepAt }) => state === 'active' && nextStepAt < today);
  const since = due?.nextStepAt ?? today;
  const reaching = (first: string, last: string) =>
    Q.or(
      Q.where(last, Q.gte(since)),
      ...(window ? [Q.and(Q.where(last, Q.gte(window.from)), Q.where(first, Q.lte(window.until)))] : []),
    );
  return {
    titrationPlans,
    assignments: await tables.assignments.where(reaching('from', 'lastDay')),
    tickedDays: await tables.tickedDays.where(reaching('id', 'id')),
    overrides: await tables.overrides.where(reaching('lastDay', 'lastDay')),
    protocolRuns: await tables.protocolRuns.where(Q.where('state', 'active')),
  };
}

async function viewOf(rows: Rows, today: Day): Promise<RoutineView> {
  const stored = fromRows(rows);
  const plan = stored.titration;
  const periodStart = plan?.state === 'active' && plan.periodStart < today ? plan.periodStart : today;
  const firstCheckIn = addDays(periodStart, -REFERRAL_LOOKBACK_DAYS);
  const checkIns = await tables.checkIns.where(Q.where('id', Q.gte(firstCheckIn)), Q.sortBy('id'));
  const uses = [
    ...stored.assignments,
    ...stored.ticks,
    ...rows.titrationPlans,
    ...stored.runs.flatMap(({ matches, setAside }) => [...matches, ...setAside]),
  ];
  const reference = await readReference();
  const entries = await readShelf([...new Set(uses.map(({ productId }) => productId))]);
  const inUse = entries.map((entry) => shelfProductOf(entry, reference));
  const routine = { ...stored, products: inUse.map(({ id, name, traits }) => ({ id, name, traits })) };
  return { today, checkIns, inUse, routine: settleRoutine(routine, checkIns, today).routine };
}

/** Periods that have ended are judged on reading, and stored with the next change: opening writes nothing. */
export const readRoutine = async (today: Day, window?: Window): Promise<RoutineView> =>
  viewOf(await readRows(today, window), today);

const READ_TABLES = [products, downloadedReference.table, ...tables.routineTables];

/** Follows changes, the date and the reference. While another window loads, the last one is given. */
export function useRoutine(window?: Window): (RoutineView & { window?: Window }) | undefined {
  const today = useToday();
  return useStored(['routine', today, window], READ_TABLES, async () => ({
    ...(await readRoutine(today, window)),
    window,
  }));
}

/** A start that is still to come follows the calendar. One that has passed stays. */
async function putStarts(transaction: Transaction, ids: string[], routine: Routine, today: Day) {
  const starts = await tables.productStarts.findMany(ids);
  for (const id of ids) {
    const start = starts.find((one) => one.id === id)?.date ?? null;
    const date = start !== null && start < today ? start : nextUse(routine, id, today);
    if (date === start) continue;
    if (date === null) transaction.remove(tables.productStarts, id);
    else transaction.put(tables.productStarts, { id, date });
  }
}

/** Applies a change to the routine inside a transaction. It may bring check-ins that are not stored yet. */
export async function putRoutine(
  transaction: Transaction,
  change: (view: RoutineView) => Partial<Pick<RoutineView, 'routine' | 'checkIns'>>,
): Promise<Routine> {
  const today = localDay(new Date());
  const rows = await readRows(today);
  const view = await viewOf(rows, today);
  const changed = { ...view, ...change(view) };
  const { routine } = settleRoutine(changed.routine, changed.checkIns, today);
  putChanges(transaction, rows, toRows(routine));
  await putStarts(
    transaction,
    routine.products.map(({ id }) => id),
    routine,
    today,
  );
  return routine;
}

/** Runs one of core's rules on the stored routine and saves the result, as in `changeRoutine(pauseTitration)`. */
export const changeRoutine = (change: (routine: Routine, today: Day) => Routine): Promise<void> =>
  transact(async (transaction) => {
    const after = await putRoutine(transaction, ({ routine, today }) => ({
      routine: change(routine, today),
    }));
    const ids = after.products.map(({ id }) => id);
    if ((await tables.shelfItems.count(Q.where('id', Q.oneOf(ids)))) < ids.length) {
      throw new Error('That product is no longer on your shelf.');
    }
  });

/** Turns a refused step into a failed save, which names the conflict. */
export function unlessBlocked(added: Added): Routine {
  if (added.ok) return added.routine;
  throw new Error(added.blocks.map(({ message }) => message).join(' '));
}
