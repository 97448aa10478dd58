import { readBarcode } from '@skingrade/core';
import { compact } from 'es-toolkit';
import type { Knex } from 'knex';
import { selectRows } from '../database/rows';
import { findByBarcode } from './barcodes';
import { PUBLIC_COLUMNS, type PublicRow } from './product';
import { queriesFor } from './spellings';

const MAX_RESULTS = 20;
/** A search that matches more products than this is too broad for their order to matter. */
const MAX_RANKED = 1000;

// Materialised, so that the planner uses the index rather than hope to meet enough rows early in the table.
const BEST_MATCHES = `
  with matching as materialized (select id, words, name_key from catalog_products where words @@ ?::tsquery),
  best as (
    select id, row_number() over (
      order by length(ts_delete(words, ?::text[])) - length(words), length(words), name_key, id
    ) as place
    from (select * from matching limit ${MAX_RANKED}) ranked order by place limit ${MAX_RESULTS}
  )
  select ${PUBLIC_COLUMNS} from best join catalog_products using (id) order by place`;

/** Exact matches come first, and among them those with the most whole words and the fewest others. */
export async function searchProducts(db: Knex, text: string): Promise<PublicRow[]> {
  const barcode = readBarcode(text);
  if (barcode.ok) return compact([await findByBarcode(db, barcode)]);
  const queries = await queriesFor(db, text);
  if (!queries) return [];

  const best = (query: string) => selectRows<PublicRow>(db, BEST_MATCHES, [query, queries.words]);
  const exact = await best(queries.exact);
  if (exact.length === MAX_RESULTS) return exact;
  const others = (await best(queries.tolerant)).filter(({ id }) => !exact.some((hit) => hit.id === id));
  const found = [...exact, ...others].slice(0, MAX_RESULTS);
  return found.length === 0 && queries.partial ? best(queries.partial) : found;
}
