import { hash } from 'node:crypto';
import { pricePerMl } from '@skingrade/core';
import type { Knex } from 'knex';
import { selectRows } from '../database/rows';
import { profileSteps, type Group } from './groups';
import { folded, matchKey, searchWords } from './keys';
import { ALL_COLUMNS, type Product, type StoredProduct } from './product';

/** Writers take turns, until their transaction ends. So what one has read stays true while it writes. */
export const lockCatalog = (trx: Knex.Transaction) =>
  trx.raw(`select pg_advisory_xact_lock(hashtext('skingrade catalog'))`);

/** The batches of one import hold different products, so they can share a turn. */
export const lockCatalogForBatch = (trx: Knex.Transaction) =>
  trx.raw(`select pg_advisory_xact_lock_shared(hashtext('skingrade catalog'))`);

/** `clauses` is the SQL that follows `from`. */
export const selectProducts = (db: Knex, clauses: string, bindings: Knex.RawBinding[] = []) =>
  selectRows<StoredProduct>(db, `select ${ALL_COLUMNS} from catalog_products ${clauses}`, bindings);

export const removeSamples = (trx: Knex.Transaction) =>
  trx.raw(`delete from catalog_products where origin = 'sample'`);

export const catalogIsEmpty = async (db: Knex): Promise<boolean> =>
  (await selectRows(db, 'select from catalog_products limit 1')).length === 0;

const perMlOf = ({ priceMinor, currency, sizeMl }: Product) =>
  priceMinor && currency && sizeMl ? pricePerMl(priceMinor, currency, sizeMl) : null;

function groupOf(product: Product): Group | null {
  const steps = profileSteps(product.profile);
  if (steps.length === 0) return null;
  const priceFloor = perMlOf(product);
  const shared = {
    profile: Object.fromEntries(steps),
    letter: product.letter,
    category: product.category,
    currency: priceFloor === null ? null : product.currency,
  };
  const id = hash('sha256', JSON.stringify(shared)).slice(0, 32);
  return { id, ...shared, priceFloor };
}

/** One transaction at a time does this, so the groups' revisions become visible in order. */
async function saveGroupsAndWords(trx: Knex.Transaction, groups: (Group | null)[], words: string[]) {
  const values = [
    [...new Set(words)].filter((word) => /^\D{2}/.test(word)),
    JSON.stringify(groups.filter(Boolean)),
  ];
  await trx.raw(`select pg_advisory_xact_lock(hashtext('skingrade groups'))`);
  await trx.raw(
    `with words as (insert into catalog_words select unnest(?::text[]) on conflict do nothing)
    insert into catalog_groups as old (id, profile, letter, category, currency, price_floor)
    select distinct on (id) * from json_to_recordset(?)
      as fresh (id uuid, profile jsonb, letter text, category text, currency text, "priceFloor" float8)
    order by id, "priceFloor"
    on conflict (id) do update set price_floor = excluded.price_floor, revision = excluded.revision
      where excluded.price_floor < old.price_floor`,
    values,
  );
}

const toRow = (product: Product, group?: Group | null) => ({
  id: product.id,
  origin: product.origin,
  name: product.name,
  brand: product.brand,
  barcode: product.barcode,
  inci_text: product.inciText,
  label_percents: product.labelPercents,
  category: product.category,
  price_minor: product.priceMinor,
  currency: product.currency,
  price_date: product.priceDate,
  size: product.size,
  size_ml: product.sizeMl,
  source: product.source,
  licence: product.licence,
  letter: product.letter,
  score: product.score,
  profile: product.profile,
  ruleset: product.ruleset,
  group_id: group?.id,
  match_key: matchKey(product),
  name_key: folded(product.name),
  words: searchWords(product).join(' '),
  price_per_ml: perMlOf(product),
});

/** Adds or replaces products, with all that dupes and search derive from them. The caller holds the lock. */
export async function saveProducts(trx: Knex.Transaction, products: Product[]): Promise<void> {
  const groups = products.map(groupOf);
  const rows = products.map((product, index) => toRow(product, groups[index]));
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  await trx.raw(
    `insert into catalog_products as old (${columns.join()})
    select ${columns.join()} from json_populate_recordset(null::catalog_products, ?)
    on conflict (id) do update set ${columns.map((column) => `${column} = excluded.${column}`).join()},
      revision = old.revision + 1, updated_at = now()`,
    [JSON.stringify(rows)],
  );
  await saveGroupsAndWords(
    trx,
    groups,
    rows.flatMap(({ words }) => words.split(' ')),
  );
}

/**
 * Saves new grades, but not of products that were edited since they were read. It leaves revisions alone,
 * so that no curator's form goes stale. The caller holds the lock.
 */
export async function saveRatings(trx: Knex.Transaction, products: StoredProduct[]): Promise<void> {
  const groups = products.map(groupOf);
  const rows = products.map(({ id, revision, letter, score, profile, ruleset }, index) => {
    return { id, revision, letter, score, profile, ruleset, group_id: groups[index]?.id };
  });
  await trx.raw(
    `update catalog_products old set (letter, score, profile, ruleset, group_id) =
      (fresh.letter, fresh.score, fresh.profile, fresh.ruleset, fresh.group_id)
    from json_populate_recordset(null::catalog_products, ?) fresh
    where (old.id, old.revision) = (fresh.id, fresh.revision)`,
    [JSON.stringify(rows)],
  );
  await saveGroupsAndWords(trx, groups, []);
}
