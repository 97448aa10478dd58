import {
  activeProfileSchema,
  categorySchema,
  labelPercentSchema,
  letterSchema,
  MAX_PRICE_MINOR,
  MAX_SIZE_ML,
  MIN_SIZE_ML,
  NO_DUPES_MESSAGES,
  type NoDupesReason,
} from '@skingrade/core';
import * as v from 'valibot';
import { defineEndpoints } from '../endpoint';

export const catalogProductSchema = v.object({
  id: v.string(),
  name: v.string(),
  /** Empty where the source names none. */
  brand: v.string(),
  barcode: v.nullable(v.string()),
  inciText: v.string(),
  /** Percentages besides those that the name and the list state. */
  labelPercents: v.array(labelPercentSchema),
  category: categorySchema,
  letter: letterSchema,
  /** These three are all set or all null. */
  priceMinor: v.nullable(v.number()),
  currency: v.nullable(v.string()),
  priceDate: v.nullable(v.string()),
  sizeMl: v.nullable(v.number()),
  /** Whom to credit for the row, and on what terms. */
  source: v.string(),
  licence: v.nullable(v.string()),
  /** A fictional product of demo mode. */
  sample: v.boolean(),
});
export type CatalogProduct = v.InferOutput<typeof catalogProductSchema>;

export const currencyCodeSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toUpperCase(),
  v.regex(/^[A-Z]{3}$/, 'Give the currency as a three-letter code, such as USD.'),
);

export const searchTextSchema = v.pipe(v.string(), v.maxLength(200, 'Search for at most 200 characters.'));

/** A field that may be left out or null. */
const optional = <S extends v.GenericSchema>(schema: S) =>
  v.optional(
    v.pipe(
      v.nullable(schema),
      v.transform((value) => value ?? undefined),
    ),
  );

const dupeQuerySchema = v.object({
  profile: activeProfileSchema,
  letter: letterSchema,
  /** Prices are compared only when both a price and a size are given. */
  priceMinor: optional(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_PRICE_MINOR))),
  currency: v.nullish(currencyCodeSchema, 'USD'),
  sizeMl: optional(v.pipe(v.number(), v.minValue(MIN_SIZE_ML), v.maxValue(MAX_SIZE_ML))),
  category: optional(categorySchema),
  sameCategory: optional(v.boolean()),
});
export type DupeQuery = v.InferOutput<typeof dupeQuerySchema>;

const dupeSchema = v.object({
  ...catalogProductSchema.entries,
  profile: activeProfileSchema,
  similarity: v.number(),
  /** In major units of the request's currency. Null without a price, a size or an exchange rate. */
  pricePerMl: v.nullable(v.number()),
  savingsPercent: v.nullable(v.number()),
  /** The date of the oldest exchange rate behind `pricePerMl`, where it was converted. */
  rateDate: v.nullable(v.string()),
});
export type Dupe = v.InferOutput<typeof dupeSchema>;

export const catalogEndpoints = defineEndpoints({
  lookUpBarcode: {
    method: 'GET',
    path: '/api/barcode/:barcode',
    access: 'public',
    summary: 'The product with this EAN-8, UPC-E, UPC-A, EAN-13 or GTIN-14. 400 for a bad check digit',
    params: v.object({ barcode: v.pipe(v.string(), v.maxLength(40, 'A barcode has at most 14 digits.')) }),
    reply: v.variant('found', [
      v.object({ found: v.literal(true), ...catalogProductSchema.entries }),
      v.object({ found: v.literal(false) }),
    ]),
  },
  searchCatalog: {
    method: 'GET',
    path: '/api/products',
    access: 'public',
    summary: 'Up to 20 products by name and brand, best first. Words may be unfinished or misspelt',
    costly: true,
    query: v.object({ q: searchTextSchema }),
    reply: v.object({ items: v.array(catalogProductSchema) }),
  },
  findDupes: {
    method: 'POST',
    path: '/api/dupes',
    access: 'public',
    summary: 'Up to 10 similar products of no lower grade that cost less per ml, or the reason for none',
    costly: true,
    body: dupeQuerySchema,
    reply: v.object({
      items: v.array(dupeSchema),
      reason: v.nullable(v.picklist(Object.keys(NO_DUPES_MESSAGES) as NoDupesReason[])),
    }),
  },
});
