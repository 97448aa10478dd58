import { expect, it } from 'vitest';
import { inferCategory } from './category';

it.each([
  ['Cleansers / Toners', 'Rose Water', 'toner'],
  ['Cleansers / Exfoliators', 'Rice Powder', 'cleanser'],
  ['Moisturizers / Night Creams', 'Repair Serum', 'moisturiser'],
  ['Eye Care / Eye Masks', 'Patches', 'eye'],
  ['Treatments / Facial Peels', 'Acid Solution', 'peel'],
  ['Masks / Sheet Masks', 'Hydra Solution', 'mask'],
  ['Lip Balms & Treatments', 'Lip Mask', 'other'],
  ['Mini Size', 'Mini Cleansing Balm', 'cleanser'],
  [null, 'Day Cream SPF30', 'sunscreen'],
  [null, 'Makeup and SPF Remover', 'cleanser'],
  [null, 'Crème Après-Solaire', 'moisturiser'],
  [null, 'EYE CREAM', 'eye'],
  [null, 'Water Sleeping Mask', 'moisturiser'],
  [null, 'Peel-Off Mask', 'mask'],
  [null, 'AHA 30% Peeling Solution', 'peel'],
  [null, 'Glycolic Toning Solution', 'toner'],
  [null, 'Crème Riche', 'moisturiser'],
  [null, 'Cre\u0300me Riche', 'moisturiser'],
  [null, 'No. 7', 'other'],
])('files %s, %s under %s', (sourceCategory, name, category) => {
  expect(inferCategory({ name, sourceCategory })).toBe(category);
});
