import type { Table } from '../database';
import { layout } from '../layout';

/** The user's data: the rows of every table that an export holds. */
export interface Backup {
  exportedAt: string;
  rows: ReadonlyMap<Table, unknown[]>;
}

export const exportedTables = layout.tables.filter(({ exported }) => exported);

export const rowsOf = <Row extends { id: string }>({ rows }: Backup, table: Table<Row>): Row[] =>
  (rows.get(table) ?? []) as Row[];
