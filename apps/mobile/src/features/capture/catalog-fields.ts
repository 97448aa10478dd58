import type { CatalogProduct } from '@skingrade/contract';
import { productOf } from '../../data/catalog';
import { formOf, type ProductForm } from '../../data/product-form';

/** A catalog product as the grade form's fields. One without a price leaves the form's own. */
export function fieldsOf(product: CatalogProduct): Partial<ProductForm> {
  const { price, currency, ...fields } = formOf(productOf(product, ''));
  return price === '' ? fields : { ...fields, price, currency };
}
