import { CURATION_PAGE_SIZE } from '@skingrade/contract/admin';
import type { Knex } from 'knex';

/** One page of an ordered query's rows, and how many rows it has in all. */
export async function readPage<Row>(query: Knex.QueryBuilder, page: number) {
  const [{ count }] = (await query.clone().clearSelect().clearOrder().count()) as [{ count: string }];
  const rows = (await query.limit(CURATION_PAGE_SIZE).offset((page - 1) * CURATION_PAGE_SIZE)) as Row[];
  return { rows, total: Number(count) };
}
