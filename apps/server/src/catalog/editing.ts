import { randomUUID } from 'node:crypto';
import {
  describeChanges,
  productFormSchema,
  type AdminProduct,
  type ProductForm,
} from '@skingrade/contract/admin';
import { priceText, readBarcode } from '@skingrade/core';
import { pick } from 'es-toolkit';
import type { Knex } from 'knex';
import { recordAudit } from '../curation/audit';
import { currentReference } from '../curation/current';
import { readPage } from '../curation/paging';
import { HttpError, invalidField, notFound } from '../http/errors';
import { matchKey } from './keys';
import {
  ALL_COLUMNS,
  changedFacts,
  factsOf,
  presented,
  productTitle,
  type Facts,
  type Product,
  type StoredProduct,
} from './product';
import { rate } from './rating';
import { queriesFor } from './spellings';
import { lockCatalog, removeSamples, saveProducts, selectProducts } from './store';

interface Target {
  id: string;
  revision: number;
}

export const forCurators = (product: StoredProduct): AdminProduct => ({
  ...presented(product),
  price: product.priceMinor && product.currency ? priceText(product.priceMinor, product.currency) : '',
  updatedAt: product.updatedAt.toISOString(),
});

/** Misspellings are tried only when nothing matches as typed. */
export async function listProducts(db: Knex, { q, page }: { q: string; page: number }) {
  async function list(condition: string, ...bindings: string[]) {
    const query = db('catalog_products').select(db.raw(ALL_COLUMNS)).whereRaw(condition, bindings);
    const { rows, total } = await readPage<StoredProduct>(
      query.orderByRaw(`match_key, coalesce(barcode, '')`),
      page,
    );
    return { items: rows.map(forCurators), total };
  }

  const barcode = readBarcode(q);
  if (barcode.ok) return list('barcode in (?, ?)', barcode.gtin, barcode.alternative ?? '');
  const queries = await queriesFor(db, q);
  if (!queries) return list('true');
  const exact = await list('words @@ ?::tsquery', queries.exact);
  return exact.total > 0 ? exact : list('words @@ ?::tsquery', queries.tolerant);
}

export async function getProduct(db: Knex, id: string): Promise<StoredProduct> {
  const [product] = await selectProducts(db, 'where id = ?', [id]);
  if (!product) throw notFound('This product is no longer in the catalog.');
  return product;
}

async function lockUnchanged(trx: Knex.Transaction, { id, revision }: Target): Promise<StoredProduct> {
  await lockCatalog(trx);
  const product = await getProduct(trx, id);
  if (product.revision === revision) return product;
  throw new HttpError(409, 'conflict', 'This product was changed after you opened it. Reload it to see how.');
}

async function save(trx: Knex.Transaction, facts: Facts, { id, origin }: Pick<Product, 'id' | 'origin'>) {
  const rated = rate(facts, await currentReference(trx));
  if (!rated.ok) throw invalidField(rated.error.field, rated.error.message);

  const [twin] = facts.barcode
    ? await selectProducts(trx, 'where barcode = ? and id <> ?', [facts.barcode, id])
    : await selectProducts(trx, 'where match_key = ? and barcode is null and id <> ?', [matchKey(facts), id]);
  if (twin) {
    const [field, what] = facts.barcode ? ['barcode', 'barcode'] : ['name', 'brand, name and size'];
    const message = `"${productTitle(twin)}" already has this ${what}.`;
    throw new HttpError(409, 'duplicate', message, { fields: { [field]: message } });
  }
  await saveProducts(trx, [{ ...facts, ...rated.rating, id, origin }]);
  return forCurators(await getProduct(trx, id));
}

export const addProduct = (db: Knex, actor: string, form: ProductForm) =>
  db.transaction(async (trx) => {
    await lockCatalog(trx);
    await removeSamples(trx);
    await recordAudit(trx, { actor, action: 'Added product', subject: productTitle(form) });
    return save(trx, factsOf(form), { id: randomUUID(), origin: 'admin' });
  });

export const editProduct = (db: Knex, actor: string, target: Target, form: ProductForm) =>
  db.transaction(async (trx) => {
    const stored = await lockUnchanged(trx, target);
    const sample = stored.origin === 'sample';
    const facts = factsOf(sample ? { ...form, source: stored.source } : form, stored);
    if (changedFacts(stored, facts).length === 0) return forCurators(stored);

    const saved = await save(trx, facts, { id: stored.id, origin: sample ? 'sample' : 'admin' });
    const fields = Object.keys(productFormSchema.entries) as (keyof ProductForm)[];
    const detail = describeChanges(pick(forCurators(stored), fields), pick(saved, fields));
    await recordAudit(trx, { actor, action: 'Edited product', subject: productTitle(facts), detail });
    return saved;
  });

export const deleteProduct = (db: Knex, actor: string, target: Target) =>
  db.transaction(async (trx) => {
    const stored = await lockUnchanged(trx, target);
    await trx('catalog_products').where({ id: stored.id }).delete();
    await recordAudit(trx, { actor, action: 'Deleted product', subject: productTitle(stored) });
    return {};
  });
