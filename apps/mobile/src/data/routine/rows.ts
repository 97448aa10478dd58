import { SLOTS, type Routine, type Tick } from '@skingrade/core';
import { dequal } from 'dequal';
import type { Table, Transaction } from '../database';
import { assignments, NO_END, overrides, protocolRuns, tickedDays, titrationPlans } from './tables';

type Stored = Omit<Routine, 'products'>;
type RowOf<T> = T extends Table<infer Row> ? Row : never;

export interface Rows {
  assignments: RowOf<typeof assignments>[];
  tickedDays: RowOf<typeof tickedDays>[];
  overrides: RowOf<typeof overrides>[];
  titrationPlans: RowOf<typeof titrationPlans>[];
  protocolRuns: RowOf<typeof protocolRuns>[];
}

export function fromRows(rows: Rows): Stored {
  return {
    assignments: rows.assignments.map(({ id, lastDay, ...assignment }) => assignment),
    ticks: rows.tickedDays.flatMap((day) =>
      SLOTS.flatMap((slot) => day[slot].map((productId) => ({ productId, slot, date: day.id }))),
    ),
    overrides: rows.overrides.map(({ id, lastDay, ...override }) => override),
    titration: rows.titrationPlans.map(({ id, ...plan }) => plan)[0] ?? null,
    runs: rows.protocolRuns,
  };
}

function daysOf(ticks: readonly Tick[]): Rows['tickedDays'] {
  const days = new Map<string, Rows['tickedDays'][number]>();
  for (const { date, slot, productId } of ticks) {
    const day = days.get(date) ?? { id: date, AM: [], PM: [] };
    day[slot].push(productId);
    days.set(date, day);
  }
  return [...days.values()];
}

/** Assignments and overrides are values with no identity of their own, so each one's id spells it out. */
export function toRows(routine: Stored): Rows {
  return {
    assignments: routine.assignments.map((one) => ({
      id: [one.productId, one.slot, one.source, one.from, one.until, one.weekdays.join('')].join('_'),
      lastDay: one.until ?? NO_END,
      ...one,
    })),
    tickedDays: daysOf(routine.ticks),
    overrides: routine.overrides.map((one) => ({
      id: [one.rule, ...one.productIds, one.date].join('_'),
      lastDay: one.date ?? NO_END,
      ...one,
    })),
    titrationPlans: routine.titration ? [{ id: routine.titration.productId, ...routine.titration }] : [],
    protocolRuns: routine.runs,
  };
}

/** Writes only the rows that differ. */
export function putChanges(transaction: Transaction, before: Rows, after: Rows): void {
  function put<Row extends { id: string }>(table: Table<Row>, oldRows: Row[], newRows: Row[]) {
    const old = new Map(oldRows.map((row) => [row.id, row]));
    const kept = new Set(newRows.map(({ id }) => id));
    for (const row of newRows) if (!dequal(old.get(row.id), row)) transaction.put(table, row);
    for (const { id } of oldRows) if (!kept.has(id)) transaction.remove(table, id);
  }
  put(assignments, before.assignments, after.assignments);
  put(tickedDays, before.tickedDays, after.tickedDays);
  put(overrides, before.overrides, after.overrides);
  put(titrationPlans, before.titrationPlans, after.titrationPlans);
  put(protocolRuns, before.protocolRuns, after.protocolRuns);
}
