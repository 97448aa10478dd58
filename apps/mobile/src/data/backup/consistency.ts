import type { Table } from '../database';
import { grades } from '../grades';
import { products } from '../products';
import * as routine from '../routine/tables';
import { exportedTables, rowsOf, type Backup } from './backup';

type Identified = { id: string };
type Rule = (backup: Backup) => string | null;

const hasRepeats = (values: string[]) => new Set(values).size < values.length;

function eachRow<Row extends Identified>(
  table: Table<Row>,
  backup: Backup,
  holds: (row: Row) => boolean,
  fault: string,
) {
  const index = rowsOf(backup, table).findIndex((row) => !holds(row));
  return index < 0 ? null : `row ${index + 1} of “${table.name}” ${fault}`;
}

/** Every id that a row gives must be that of a row of `target`. */
const pointsAt =
  <Row extends Identified>(target: Table, table: Table<Row>, idsIn: (row: Row) => readonly string[]): Rule =>
  (backup) => {
    const ids = new Set(rowsOf(backup, target).map(({ id }) => id));
    const fault = `refers to something that “${target.name}” does not hold`;
    return eachRow(table, backup, (row) => idsIn(row).every((id) => ids.has(id)), fault);
  };

/** Some fields repeat others, for the database to find rows by. */
const agrees =
  <Row extends Identified>(table: Table<Row>, holds: (row: Row) => boolean): Rule =>
  (backup) =>
    eachRow(table, backup, holds, 'contradicts itself');

const never =
  (fault: string, occurs: (backup: Backup) => boolean): Rule =>
  (backup) =>
    occurs(backup) ? fault : null;

const { shelfItems, assignments, overrides, protocolRuns, titrationPlans, NO_END } = routine;

const RULES: Rule[] = [
  ...exportedTables.map((table) =>
    never(`two rows of “${table.name}” have the same id`, (backup) =>
      hasRepeats(rowsOf(backup, table).map(({ id }) => id)),
    ),
  ),
  pointsAt(products, grades, ({ productId }) => [productId]),
  never('a product has two grades', (backup) =>
    hasRepeats(rowsOf(backup, grades).map(({ productId }) => productId)),
  ),
  never(
    'it holds more than one sample report',
    (backup) => rowsOf(backup, grades).filter(({ sample }) => sample).length > 1,
  ),
  pointsAt(products, shelfItems, ({ id }) => [id]),
  pointsAt(shelfItems, assignments, ({ productId }) => [productId]),
  pointsAt(shelfItems, routine.tickedDays, ({ AM, PM }) => [...AM, ...PM]),
  pointsAt(shelfItems, overrides, ({ productIds }) => productIds),
  pointsAt(shelfItems, titrationPlans, ({ productId }) => [productId]),
  pointsAt(shelfItems, routine.jarDates, ({ id }) => [id]),
  pointsAt(shelfItems, routine.productStarts, ({ id }) => [id]),
  pointsAt(shelfItems, protocolRuns, ({ matches, setAside }) =>
    [...matches, ...setAside].map(({ productId }) => productId),
  ),
  pointsAt(protocolRuns, assignments, ({ source }) =>
    ['user', 'titration'].includes(source) ? [] : [source],
  ),
  never('it holds more than one retinoid plan', (backup) => rowsOf(backup, titrationPlans).length > 1),
  agrees(routine.checkIns, ({ id, date }) => id === date),
  agrees(titrationPlans, ({ id, productId }) => id === productId),
  agrees(assignments, ({ lastDay, until }) => lastDay === (until ?? NO_END)),
  agrees(overrides, ({ lastDay, date }) => lastDay === (date ?? NO_END)),
];

/** The first way in which rows that are each valid do not fit together, or null. */
export const inconsistencyIn = (backup: Backup): string | null =>
  RULES.reduce<string | null>((found, rule) => found ?? rule(backup), null);
