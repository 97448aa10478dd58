import { randomUUID } from 'node:crypto';
import type { CatalogImport } from '@skingrade/contract/admin';
import type { GradeError, Reference } from '@skingrade/core';
import type { Knex } from 'knex';
import { matchKey } from '../catalog/keys';
import { changedFacts, type Facts, type Product, type StoredProduct } from '../catalog/product';
import { rate, type Rated } from '../catalog/rating';
import { SAMPLE_SOURCE } from '../catalog/samples/products';
import { selectProducts } from '../catalog/store';
import type { ProductRow } from './file/rows';

/** A row that has been graded as it stands, before the catalog is locked. */
export type GradedRow = ProductRow & { rated: Rated };

export type Outcome =
  | { kind: 'added' | 'updated'; product: Product; note?: string }
  | { kind: 'unchanged' }
  | { kind: 'rejected'; cause: string };

// A product that the file also lists under its own identity belongs to that row. The lock makes
// another batch wait, and then see the barcode that this one gave.
const BY_NAME = `
  where match_key = any(?) and not exists (
    select from import_identities where import_id = ? and identity = coalesce(barcode, match_key) offset 0
  ) order by barcode, id for update`;

const isSample = ({ source }: Facts) => source === SAMPLE_SOURCE;

/**
 * Gives each row's stored product: the one with its barcode or, where either has none, with its brand,
 * name and size. Only a row that is credited as a sample stands for a sample.
 */
export async function storedProducts(trx: Knex.Transaction, importId: number, rows: GradedRow[]) {
  const keys = rows.map(({ facts }) => matchKey(facts));
  const barcodes = rows.flatMap(({ facts }) => facts.barcode ?? []);
  const bareKeys = keys.filter((_, index) => !rows[index]?.facts.barcode);
  const [withBarcode, without, namesakes] = [
    await selectProducts(trx, 'where barcode = any(?)', [barcodes]),
    await selectProducts(trx, 'where match_key = any(?) and barcode is null', [bareKeys]),
    await selectProducts(trx, BY_NAME, [keys, importId]),
  ];
  const byIdentity = new Map(
    [...withBarcode, ...without].map((found) => [found.barcode ?? matchKey(found), found]),
  );
  const unclaimed = new Map(namesakes.map((found) => [found, matchKey(found)]));

  return rows.map(({ facts }, index) => {
    const key = keys[index] ?? '';
    const found =
      byIdentity.get(facts.barcode ?? key) ??
      [...unclaimed].find(([other, otherKey]) => otherKey === key && !(other.barcode && facts.barcode))?.[0];
    if (found) unclaimed.delete(found);
    return found && isSample(found) === isSample(facts) ? found : undefined;
  });
}

/** An empty cell erases nothing. Label percentages belong to a list, though, and a price to a size. */
function merged({ facts, unstated }: ProductRow, stored: Facts): Facts {
  const { size, sizeMl } = facts.size ? facts : stored;
  const resized = stored.sizeMl !== null && sizeMl !== stored.sizeMl;
  const samePrice = facts.priceMinor === stored.priceMinor && facts.currency === stored.currency;
  const keepsPrice = facts.priceMinor ? samePrice && unstated.includes('priceDate') : !resized;
  const { priceMinor, currency, priceDate } = keepsPrice ? stored : facts;
  const keepsPercents = facts.labelPercents.length === 0 && facts.inciText === stored.inciText;
  const { source } = unstated.includes('source') ? stored : facts;
  return {
    name: facts.name,
    brand: facts.brand || stored.brand,
    barcode: facts.barcode ?? stored.barcode,
    inciText: facts.inciText,
    labelPercents: keepsPercents ? stored.labelPercents : facts.labelPercents,
    category: unstated.includes('category') ? stored.category : facts.category,
    priceMinor,
    currency,
    priceDate,
    size,
    sizeMl,
    source,
    licence: facts.licence ?? (source === stored.source ? stored.licence : null),
  };
}

/** The app's own words for these speak to a shopper with the pack in hand. */
const FILE_WORDS: Partial<Record<GradeError['code'], string>> = {
  nothingRecognised: 'No ingredient list was recognised. It needs INCI names in the Latin alphabet.',
  severalLists: 'It holds the lists of several products. Give each a row of its own.',
};

export function outcomeOf(
  row: GradedRow,
  stored: StoredProduct | undefined,
  { format, reference }: { format: CatalogImport['format']; reference: Reference },
): Outcome {
  if (!stored && isSample(row.facts)) {
    return {
      kind: 'rejected',
      cause: 'It is a fictional sample, which is never imported beside real products.',
    };
  }
  const facts = stored ? merged(row, stored) : row.facts;
  if (stored && changedFacts(stored, facts).length === 0) return { kind: 'unchanged' };
  if (format === 'openBeautyFacts' && stored && stored.origin !== format) {
    return {
      kind: 'rejected',
      cause: "The catalog has a curator's version of this product, which was kept.",
    };
  }

  const gradedAlike =
    facts.category === row.facts.category && facts.labelPercents.length === row.facts.labelPercents.length;
  const rated = gradedAlike ? row.rated : rate(facts, reference);
  if (!rated.ok) return { kind: 'rejected', cause: FILE_WORDS[rated.error.code] ?? rated.error.message };

  const origin = stored?.origin === 'sample' ? 'sample' : format;
  return {
    kind: stored ? 'updated' : 'added',
    product: { id: stored?.id ?? randomUUID(), origin, ...facts, ...rated.rating },
    note: stored?.origin === 'admin' ? 'It replaces what a curator last saved in the admin.' : undefined,
  };
}
