import { createHash } from 'node:crypto';
import { pricePerMl } from '@skingrade/core';
import type { Knex } from 'knex';
import { selectRows } from '../database/rows';
import { profileSteps, type Group } from './groups';
import { folded, matchKey, searchWords } from './keys';
import { ALL_COLUMNS, type Product, type StoredProduct } from './product';

/**
 * Writers take turns, until their transaction ends. So what one has read stays true while it writes,
 * and the groups' revisions become visible in order.
 */
export const lockCatalog = (trx: Knex.Transaction) =>
  trx.raw(`select pg_advisory_xact_lock(hashtext('skingrade catalog'))`);

/** `clauses` is the SQL that follows `from`. */
export const selectProducts = (db: Knex, clauses: string, bindings: Knex.RawBinding[] = []) =>
  selectRows<StoredProduct>(db, `select ${ALL_COLUMNS} from catalog_products ${clauses}`, bindings);

export const removeSamples = (trx: Knex.Transaction) =>
  trx.raw(`delete from catalog_products where origin = 'sample'`);

export const catalogIsEmpty = async (db: Knex): Promise<boolean> =>
  (await selectRows(db, 'select from catalog_products limit 1')).length === 0;

function groupOf({ profile, letter, category, currency }: Product, perMl: number | null): Group | null {
  const steps = profileSteps(profile);
  if (steps.length === 0) return null;
  const shared = {
    profile: Object.fromEntries(steps),
    letter,
    category,
    currency: perMl === null ? null : currency,
  };
  const id = createHash('sha256').update(JSON.stringify(shared)).digest('hex').slice(0, 32);
  return { id, ...shared, priceFloor: perMl };
}

function toRow(product: Product) {
  const { priceMinor, currency, sizeMl } = product;
  const perMl = priceMinor && currency && sizeMl ? pricePerMl(priceMinor, currency, sizeMl) : null;
  const [group, words] = [groupOf(product, perMl), searchWords(product)];
  const row = {
    id: product.id,
    origin: product.origin,
    name: product.name,
    brand: product.brand,
    barcode: product.barcode,
    inci_text: product.inciText,
    label_percents: product.labelPercents,
    category: product.category,
    price_minor: priceMinor,
    currency,
    price_date: product.priceDate,
    size: product.size,
    size_ml: sizeMl,
    source: product.source,
    licence: product.licence,
    letter: product.letter,
    score: product.score,
    profile: product.profile,
    ruleset_version: product.rulesetVersion,
    match_key: matchKey(product),
    name_key: folded(product.name),
    words: words.join(' '),
    price_per_ml: perMl,
    group_id: group?.id,
  };
  return { row, group, words };
}

const SAVE_GROUPS = `
  insert into catalog_groups as old (id, profile, letter, category, currency, price_floor)
  select distinct on (id) * from json_to_recordset(?)
    as fresh (id uuid, profile jsonb, letter text, category text, currency text, "priceFloor" float8)
  order by id, "priceFloor"
  on conflict (id) do update set price_floor = excluded.price_floor, revision = excluded.revision
    where excluded.price_floor < old.price_floor`;

/**
 * Adds or replaces products, with all that dupes and search derive from them. The caller holds
 * `lockCatalog`. A re-grading is no edit: it leaves revisions alone, so that no curator's form goes stale.
 */
export async function saveProducts(trx: Knex.Transaction, products: Product[], { edit = true } = {}) {
  const parts = products.map(toRow);
  if (!parts[0]) return;
  const columns = Object.keys(parts[0].row);
  const changes = columns.map((column) => `${column} = excluded.${column}`);
  if (edit) changes.push('revision = old.revision + 1', 'updated_at = now()');

  await trx.raw(
    `with groups as (${SAVE_GROUPS}),
      words as (insert into catalog_words select unnest(?::text[]) on conflict do nothing)
    insert into catalog_products as old (${columns.join()})
    select ${columns.join()} from json_populate_recordset(null::catalog_products, ?)
    on conflict (id) do update set ${changes.join()}`,
    [
      JSON.stringify(parts.flatMap(({ group }) => group ?? [])),
      [...new Set(parts.flatMap(({ words }) => words))].filter((word) => /^\D{3}/.test(word)),
      JSON.stringify(parts.map(({ row }) => row)),
    ],
  );
}
