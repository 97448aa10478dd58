import type { ProductForm } from '@skingrade/contract/admin';
import { inferCategory, localDay, parsePrice, parseSize, printedBarcode, readBarcode } from '@skingrade/core';
import type { Label, Rating } from './rating';

/** What is known of a product before it is graded. */
export interface Facts extends Label {
  brand: string;
  /** As a GTIN-14. */
  barcode: string | null;
  priceMinor: number | null;
  currency: string | null;
  priceDate: string | null;
  size: string;
  sizeMl: number | null;
  source: string;
  licence: string | null;
}

export interface Product extends Facts, Rating {
  id: string;
  /** Who wrote it last. */
  origin: 'sample' | 'openBeautyFacts' | 'curator' | 'admin';
}

export interface StoredProduct extends Product {
  revision: number;
  updatedAt: Date;
}

/** What the app is shown, which `presented` completes. */
export const PUBLIC_COLUMNS = `
  id, origin, name, brand, barcode, inci_text as "inciText", label_percents as "labelPercents", category,
  price_minor as "priceMinor", currency, to_char(price_date, 'YYYY-MM-DD') as "priceDate",
  size_ml as "sizeMl", source, licence, letter`;
export type PublicRow = Omit<Product, 'size' | 'score' | 'profile' | 'ruleset'>;

/** A whole `StoredProduct`. */
export const ALL_COLUMNS = `${PUBLIC_COLUMNS},
  size, score, profile, ruleset, revision, updated_at as "updatedAt"`;

export const presented = <Row extends PublicRow>(row: Row) => ({
  sample: row.origin === 'sample',
  ...row,
  barcode: row.barcode && printedBarcode(row.barcode),
});

/** Reads a form that has passed its schema. A price without a date keeps `earlier`'s while it is the same. */
export function factsOf(form: ProductForm, earlier?: Facts): Facts {
  const [barcode, price, size] = [
    readBarcode(form.barcode),
    parsePrice(form.price, form.currency),
    parseSize(form.size),
  ];
  const samePrice = price.ok && price.value === earlier?.priceMinor && form.currency === earlier.currency;
  return {
    name: form.name,
    brand: form.brand,
    barcode: barcode.ok ? barcode.gtin : null,
    inciText: form.inciText,
    labelPercents: form.labelPercents,
    category: form.category ?? inferCategory(form),
    priceMinor: price.ok ? price.value : null,
    currency: price.ok ? form.currency : null,
    priceDate: price.ok ? form.priceDate || (samePrice ? earlier.priceDate : localDay(new Date())) : null,
    size: form.size,
    sizeMl: size.ok ? size.value : null,
    source: form.source || 'SkinGrade curators',
    licence: form.licence || null,
  };
}

/** The fields in which `facts` differs from what is stored. */
export function changedFacts(stored: Facts, facts: Facts): (keyof Facts)[] {
  const percents = ({ labelPercents }: Facts) =>
    labelPercents.map(({ activeId, percent, classTotal = false }) => [activeId, percent, classTotal]).join();
  return (Object.keys(facts) as (keyof Facts)[]).filter((field) =>
    field === 'labelPercents' ? percents(stored) !== percents(facts) : stored[field] !== facts[field],
  );
}

/** Names a product in a message or a log. */
export const productTitle = ({ brand, name }: Pick<Facts, 'brand' | 'name'>): string =>
  `${brand} ${name}`.replace(/^(.{120}).+/su, '$1…').trim();
