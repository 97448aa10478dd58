import { bundledReference, gradeProduct } from '@skingrade/core';
import { storeGrade } from '../data/grades';
import { gradeInputOf, type NewProduct } from '../data/products';

const newProduct = (fields: Partial<NewProduct> = {}): NewProduct => ({
  source: 'user',
  credit: null,
  name: 'Test Serum',
  brand: '',
  barcode: null,
  category: 'serum',
  inciText: 'Aqua, Niacinamide, Glycerin, Phenoxyethanol',
  labelPercents: [],
  keepAsTyped: [],
  priceMinor: null,
  currency: 'USD',
  sizeMl: null,
  ...fields,
});

/** Stores a graded product as Submit does, and gives the grade's id. */
export async function seedGrade(fields: Partial<NewProduct> = {}) {
  const product = newProduct(fields);
  const result = gradeProduct(gradeInputOf(product), bundledReference);
  if (!result.ok) throw new Error(result.error.message);
  return storeGrade(product, result.grade);
}
