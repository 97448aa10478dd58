import {
  categorySchema,
  inferCategory,
  labelPercentSchema,
  parseDecimal,
  parsePrice,
  parseSize,
  priceText,
  type GradeError,
  type Parsed,
} from '@skingrade/core';
import { set, type FieldErrors, type Resolver } from 'react-hook-form';
import * as v from 'valibot';
import type { NewProduct } from './products';

const MAX_NAME_LENGTH = 200;

/** A product as it is typed. */
export const productFormSchema = v.object({
  inciText: v.string(),
  keepAsTyped: v.array(v.string()),
  name: v.string(),
  brand: v.string(),
  /** Null to take it from the name. */
  category: v.nullable(categorySchema),
  price: v.string(),
  currency: v.string(),
  size: v.string(),
  percents: v.array(v.object({ ...labelPercentSchema.entries, percent: v.string() })),
  barcode: v.nullable(v.string()),
  credit: v.nullable(v.string()),
});
export type ProductForm = v.InferOutput<typeof productFormSchema>;

export const emptyForm = (currency: string): ProductForm => ({
  inciText: '',
  keepAsTyped: [],
  name: '',
  brand: '',
  category: null,
  price: '',
  currency,
  size: '',
  percents: [],
  barcode: null,
  credit: null,
});

export const formOf = (product: NewProduct): ProductForm => ({
  inciText: product.inciText,
  keepAsTyped: product.keepAsTyped,
  name: product.name,
  brand: product.brand,
  category: product.category,
  price: product.priceMinor === null ? '' : priceText(product.priceMinor, product.currency),
  currency: product.currency,
  size: product.sizeMl === null ? '' : String(Number(product.sizeMl.toFixed(2))),
  percents: product.labelPercents.map((entry) => ({ ...entry, percent: String(entry.percent) })),
  barcode: product.barcode,
  credit: product.credit,
});

function parsePercent(text: string): Parsed {
  const parsed = parseDecimal(text, 100);
  const outside = parsed.ok && (parsed.value <= 0 || parsed.value > 100);
  return outside ? { ok: false, message: 'Enter a percentage above 0, up to 100.' } : parsed;
}

/** Turns a form into a product, or into an error for each field at fault. */
export const productResolver: Resolver<ProductForm, unknown, NewProduct> = (form) => {
  const errors: FieldErrors<ProductForm> = {};
  const refuse = (field: string, message: string) => set(errors, field, { type: 'invalid', message });
  const number = (field: string, text: string, parse: (text: string) => Parsed) => {
    if (text.trim() === '') return null;
    const parsed = parse(text);
    if (!parsed.ok) refuse(field, parsed.message);
    return parsed.ok ? parsed.value : null;
  };
  const line = (field: 'name' | 'brand') => {
    const text = form[field].trim();
    if (text.length > MAX_NAME_LENGTH) refuse(field, `Keep it to ${MAX_NAME_LENGTH} characters.`);
    return text;
  };
  const name = line('name');
  const product: NewProduct = {
    source: form.credit === null ? 'user' : 'catalog',
    credit: form.credit,
    name,
    brand: line('brand'),
    barcode: form.barcode,
    category: form.category ?? inferCategory({ name }),
    inciText: form.inciText,
    keepAsTyped: form.keepAsTyped,
    labelPercents: form.percents.flatMap((entry, index) => {
      const percent = number(`percents.${index}.percent`, entry.percent, parsePercent);
      return percent === null ? [] : { ...entry, percent };
    }),
    priceMinor: number('price', form.price, (text) => parsePrice(text, form.currency)),
    currency: form.currency,
    sizeMl: number('size', form.size, parseSize),
  };
  return Object.keys(errors).length > 0 ? { values: {}, errors } : { values: product, errors: {} };
};

/** The form's field that shows a grading error. */
export const fieldOf = ({ field }: GradeError) => (field === 'labelPercents' ? 'percents' : field);
