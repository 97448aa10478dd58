import type { ProductForm } from '@skingrade/contract/admin';
import { gtinCheckDigit, type Category } from '@skingrade/core';
import { FORMULAS, type Formula } from './formulas';

export const SAMPLE_SOURCE = 'SkinGrade sample (fictional)';

interface Brand {
  name: string;
  /** Its prices as a multiple of the cheapest brand's. */
  markup: number;
  /** `stated` prints percentages, `unstated` does not, and `dusted` adds mere traces of the actives. */
  dosing: 'stated' | 'unstated' | 'dusted';
  solvents: string;
  preservatives: string;
}

const brand = (
  name: string,
  markup: number,
  dosing: Brand['dosing'],
  solvents: string,
  preservatives: string,
): Brand => ({ name, markup, dosing, solvents, preservatives });

// prettier-ignore
const BRANDS = [
  brand('Sample Co', 1, 'stated', 'Glycerin, Propanediol', 'Phenoxyethanol, Ethylhexylglycerin'),
  brand('Pretend Pharmacy', 1.2, 'stated', 'Propylene Glycol, Glycerin', 'Phenoxyethanol, Chlorphenesin'),
  brand('Demo Derm', 1.5, 'stated', 'Butylene Glycol, Glycerin', 'Phenoxyethanol, Caprylyl Glycol'),
  brand('Notreal Labs', 1.9, 'stated', 'Pentylene Glycol, Propanediol', 'Phenoxyethanol, Sodium Phytate'),
  brand('Mock Apothecary', 2.3, 'unstated', 'Glycerin, Methylpropanediol', 'Phenoxyethanol, Potassium Sorbate'),
  brand('Storybook Seoul', 2.8, 'stated', 'Dipropylene Glycol, Glycerin, 1,2-Hexanediol', 'Ethylhexylglycerin, Disodium EDTA'),
  brand('Make-Believe Botanics', 3.6, 'dusted', 'Aloe Barbadensis Leaf Juice, Glycerin, Propanediol', 'Sodium Benzoate, Potassium Sorbate, Parfum, Linalool'),
  brand('Fictiva', 5, 'unstated', 'Butylene Glycol, Pentylene Glycol', 'Phenoxyethanol, Ethylhexylglycerin'),
  brand('Hypothetica Clinical', 9, 'stated', 'Propanediol, Dimethyl Isosorbide, Glycerin', 'Phenoxyethanol, Caprylyl Glycol'),
  brand('Maison Imaginaire', 16, 'dusted', 'Glycerin, Dimethicone, Butylene Glycol', 'Phenoxyethanol, Parfum, Limonene, Citronellol'),
];

const CREAM = 'Caprylic/Capric Triglyceride, Cetearyl Alcohol, Glyceryl Stearate, Carbomer';
const BASES: Partial<Record<Category, string>> = {
  moisturiser: CREAM,
  eye: CREAM,
  sunscreen: CREAM,
  mask: CREAM,
  cleanser: 'Cocamidopropyl Betaine, Decyl Glucoside, Sodium Chloride, Xanthan Gum',
  toner: 'Polysorbate 20',
};

function ingredients(maker: Brand, { category, lead, tail }: Formula): string {
  const base = [maker.solvents, BASES[category] ?? 'Polysorbate 20, Xanthan Gum', maker.preservatives];
  const dusted = maker.dosing === 'dusted' && category !== 'sunscreen';
  return ['Aqua', ...(dusted ? [...base, lead] : [lead, ...base]), tail].filter(Boolean).join(', ');
}

function sampleProduct(maker: Brand, formula: Formula, code: string): ProductForm {
  return {
    name: maker.dosing === 'stated' ? formula.name : formula.vagueName,
    brand: maker.name,
    barcode: `${code}${gtinCheckDigit(code)}`,
    inciText: ingredients(maker, formula),
    category: formula.category,
    labelPercents: [],
    price: (Math.round(formula.price * maker.markup) - (maker.markup < 2 ? 0.01 : 0)).toFixed(2),
    currency: 'USD',
    priceDate: '',
    size: `${formula.sizeMl} ml`,
    source: SAMPLE_SOURCE,
    licence: '',
  };
}

/** Every brand's staples and some of its other formulas. GS1 keeps codes that start with 2 for shops' own use. */
export const sampleProducts = (): ProductForm[] =>
  BRANDS.flatMap((maker, brandIndex) =>
    FORMULAS.flatMap((formula, index) => {
      const made = formula.staple || brandIndex === 0 || (brandIndex + index) % 3 === 0;
      const code = String(299_000_000_000 + (brandIndex + 1) * 1000 + index + 1);
      return made ? [sampleProduct(maker, formula, code)] : [];
    }),
  );
