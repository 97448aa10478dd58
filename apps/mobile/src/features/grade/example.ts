import type { ProductForm } from '../../data/product-form';

/** A made-up serum with two actives that work and one that is there for the label. */
export const example: Partial<ProductForm> = {
  name: 'Example Glow Serum',
  brand: 'Sample Co',
  price: '48',
  currency: 'USD',
  size: '30',
  inciText:
    'Aqua, Niacinamide, Glycerin, Propanediol, Tranexamic Acid, Squalane, Betaine, Xanthan Gum, Phenoxyethanol, ' +
    'Ethylhexylglycerin, Sodium Hyaluronate, Ascorbyl Glucoside, Tocopherol, Citric Acid, Disodium EDTA',
};
