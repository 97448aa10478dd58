import { categorySchema, labelPercentSchema, pricePerMl, type GradeInput } from '@skingrade/core';
import * as v from 'valibot';
import { defineTable } from './database';
import { currencySchema, idSchema, instantSchema } from './schemas';

export const productSchema = v.object({
  id: idSchema,
  source: v.picklist(['user', 'catalog']),
  /** Whom a catalog product's data came from, and under which licence. */
  credit: v.nullable(v.string()),
  name: v.string(),
  brand: v.string(),
  barcode: v.nullable(v.string()),
  category: categorySchema,
  inciText: v.string(),
  labelPercents: v.array(labelPercentSchema),
  keepAsTyped: v.array(v.string()),
  priceMinor: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(0))),
  currency: currencySchema,
  sizeMl: v.nullable(v.pipe(v.number(), v.gtValue(0))),
  createdAt: instantSchema,
});
export type Product = v.InferOutput<typeof productSchema>;

/** A product that is not stored yet. */
export type NewProduct = Omit<Product, 'id' | 'createdAt'>;

export const products = defineTable('products', productSchema);

export const gradeInputOf = ({
  inciText,
  name,
  category,
  labelPercents,
  keepAsTyped,
}: NewProduct): GradeInput => ({
  inciText,
  name,
  category,
  labelPercents,
  keepAsTyped,
});

export const productTitle = ({ name, category }: Pick<Product, 'name' | 'category'>): string =>
  name || `Unnamed ${category === 'other' || category === 'eye' ? 'product' : category}`;

/** In major units of its own currency. Null without a price and a size. */
export const perMlOf = ({ priceMinor, currency, sizeMl }: NewProduct): number | null =>
  priceMinor === null || sizeMl === null ? null : pricePerMl(priceMinor, currency, sizeMl);
