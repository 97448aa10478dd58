import { capitalise, minorUnits, type Category } from '@skingrade/core';

/** An amount in major units. Small amounts, such as a price per ml, keep two significant digits. */
export function formatMoney(amount: number, currency: string): string {
  const places = minorUnits(currency);
  const digits =
    amount > 0 && amount < 10 ** (1 - places)
      ? { maximumSignificantDigits: 2 }
      : { minimumFractionDigits: places, maximumFractionDigits: places };
  return amount.toLocaleString(undefined, { style: 'currency', currency, ...digits });
}

export const formatPrice = (priceMinor: number, currency: string): string =>
  formatMoney(priceMinor / 10 ** minorUnits(currency), currency);

export const formatDate = (date: Date): string =>
  date.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year: 'numeric' });

/** Joins the parts that are there, for a line of detail. */
export const dotted = (...parts: (string | null | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export const categoryLabel: (category: Category) => string = capitalise;
