import type { Knex } from 'knex';

/** The rows of a statement that is clearer in SQL than through the query builder. */
export const selectRows = async <Row>(
  db: Knex,
  sql: string,
  bindings: Knex.RawBinding[] | Knex.ValueDict = [],
): Promise<Row[]> => (await db.raw<{ rows: Row[] }>(sql, bindings)).rows;
