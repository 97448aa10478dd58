import { productFormSchema, type AdminProduct, type ProductForm } from '@skingrade/contract/admin';
import { gradeProduct, inferCategory, type Category, type Reference } from '@skingrade/core';
import { checkWith, type Errors } from '../../forms/errors';

/** An empty category is inferred from the name. */
export type ProductValues = Omit<ProductForm, 'category'> & { category: Category | '' };

export const valuesOf = (product: AdminProduct | null): ProductValues => ({
  name: product?.name ?? '',
  brand: product?.brand ?? '',
  barcode: product?.barcode ?? '',
  category: product?.category ?? '',
  inciText: product?.inciText ?? '',
  labelPercents: product?.labelPercents ?? [],
  price: product?.price ?? '',
  currency: product?.currency ?? 'USD',
  priceDate: product?.priceDate ?? '',
  size: product?.size ?? '',
  source: product?.source ?? '',
  licence: product?.licence ?? '',
});

export const bodyOf = (values: ProductValues): ProductForm => ({
  ...values,
  category: values.category || inferCategory(values),
});

/** The grade so far: a percentage that is still being typed is left out. */
export function gradeOf(values: ProductValues, reference: Reference) {
  const labelPercents = values.labelPercents.filter(
    ({ activeId, percent }) => activeId && Number.isFinite(percent),
  );
  return gradeProduct({ ...bodyOf(values), labelPercents }, reference);
}

export function checkProduct(values: ProductValues, reference: Reference): Errors {
  const result = gradeOf(values, reference);
  return {
    ...(!result.ok && { [result.error.field]: result.error.message }),
    ...checkWith(productFormSchema)(bodyOf(values)),
  };
}
