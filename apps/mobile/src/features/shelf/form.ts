import {
  inferCategory,
  readLabel,
  repeatDays,
  type Category,
  type Reference,
  type Routine,
  type Slot,
} from '@skingrade/core';
import type { Resolver } from 'react-hook-form';
import { formOf, productResolver, type ProductForm } from '../../data/product-form';
import type { Product } from '../../data/products';
import type { Repeats } from '../../data/routine/shelf';
import type { ShelfEntry } from '../../data/routine/shelf-products';
import type { ShelfItem } from '../../data/routine/tables';

export type Repeat = NonNullable<Repeats[Slot]>;

export interface ShelfForm extends Pick<ProductForm, 'name' | 'brand' | 'inciText' | 'keepAsTyped'> {
  /** Null to take it from the name. */
  category: Category | null;
  item: ShelfItem;
  repeats: Record<Slot, Repeat>;
}

export function shelfFormOf({ product, item }: ShelfEntry, routine: Routine): ShelfForm {
  const { name, brand, inciText, keepAsTyped, category } = product;
  const repeat = (slot: Slot) => ({ weekdays: repeatDays(routine, product.id, slot), useAnyway: false });
  return {
    name,
    brand,
    inciText,
    keepAsTyped,
    category: name === '' && inciText === '' ? null : category,
    item,
    repeats: { AM: repeat('AM'), PM: repeat('PM') },
  };
}

export const productOf = (form: ShelfForm, base: Product): Product => ({
  ...base,
  name: form.name.trim(),
  brand: form.brand.trim(),
  inciText: form.inciText,
  keepAsTyped: form.keepAsTyped,
  category: form.category ?? inferCategory({ name: form.name }),
});

/** A product's own rules, and two more: it needs a name, and a list that is given must be readable. A kit's may stay whole. */
export const shelfResolver =
  (base: Product, reference: Reference): Resolver<ShelfForm> =>
  async (form) => {
    const options = { fields: {}, shouldUseNativeValidation: false };
    const { name, brand } = (await productResolver(formOf(productOf(form, base)), undefined, options)).errors;
    const read = readLabel(form.inciText, reference, { keepAsTyped: form.keepAsTyped });
    const unread =
      !read.ok && !['empty', 'severalLists'].includes(read.error.code) && form.inciText !== base.inciText;
    const errors = {
      ...(name && { name }),
      ...(brand && { brand }),
      ...(form.name.trim() === '' && {
        name: { type: 'required', message: 'Give it a name that you will know it by.' },
      }),
      ...(unread && { inciText: { type: 'invalid', message: read.error.message } }),
    };
    return Object.keys(errors).length > 0 ? { values: {}, errors } : { values: form, errors: {} };
  };
