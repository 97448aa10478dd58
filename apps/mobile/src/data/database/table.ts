import { Q, tableSchema, type TableSchema } from '@nozbe/watermelondb';
import type { GenericSchema } from 'valibot';
import { connection } from './connection';

export interface Identified {
  id: string;
}

/**
 * Rows are plain values. Each is stored whole in one JSON column, beside an indexed copy of each text
 * field that queries filter or sort by.
 */
export interface Table<Row extends Identified = Identified> {
  name: string;
  /** What a row must be, checked when it is written and when an export is read. */
  schema: GenericSchema<unknown, Row>;
  indexes: readonly string[];
  /** False for what an export must not hold, or has no use for. */
  exported: boolean;
  find: (id: string) => Promise<Row | null>;
  findMany: (ids: string[]) => Promise<Row[]>;
  /** Takes WatermelonDB clauses over `id` and the indexed fields. */
  where: (...clauses: Q.Clause[]) => Promise<Row[]>;
  count: (...clauses: Q.Clause[]) => Promise<number>;
}

type TextField<Row> = { [Key in keyof Row]: Row[Key] extends string ? Key : never }[keyof Row] & string;

export function defineTable<Row extends Identified>(
  name: string,
  schema: GenericSchema<unknown, Row>,
  { indexes = [], exported = true }: { indexes?: TextField<Row>[]; exported?: boolean } = {},
): Table<Row> {
  const query = (clauses: Q.Clause[]) => connection().database.get(name).query(clauses);
  // Raw reads skip WatermelonDB's record cache, which keeps the values of a write that failed.
  const where = async (...clauses: Q.Clause[]) =>
    (await query(clauses).unsafeFetchRaw()).map((raw: { json: string }) => JSON.parse(raw.json) as Row);
  return {
    name,
    schema,
    indexes,
    exported,
    where,
    find: async (id) => (await where(Q.where('id', id)))[0] ?? null,
    findMany: (ids) => where(Q.where('id', Q.oneOf(ids))),
    count: (...clauses) => query(clauses).fetchCount(),
  };
}

export const columnsOf = ({ name, indexes }: Table): TableSchema =>
  tableSchema({
    name,
    columns: [
      { name: 'json', type: 'string' },
      ...indexes.map((index) => ({ name: index, type: 'string' as const, isIndexed: true })),
    ],
  });
