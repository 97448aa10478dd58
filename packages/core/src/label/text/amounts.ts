import { blank } from './brackets';

/** In `Ceramide 3 100 ppm` the first number ends the name, and groups no thousands. */
const NOT_IN_NAME = String.raw`(?!(?<=-|(?:ceramide|polysorbate|poloxamer)\s)\d+ )`;
const NUMBER = String.raw`(?:\d{1,3}(?:\n?[.,'’ ]\n?\d{3}){1,3}(?:[.,]\d{1,9})?|\d{1,10}(?:\n?[.,]\n?\d{1,9})?|[.,]\d{1,9})`;
const BOUND = String.raw`(?:[<>≤≥]=?|less\s+than|up\s+to|under|max\.?|min\.?|(?<![\w-])\d{1,2}(?:[.,]\d{1,3})?\s?%?\s?(?:-|to))\s{0,2}`;
const UNIT = String.raw`((?:wt\.?\s?)?%|(?:per\s?cent|pct|ppm|ppb|[iu]\.?[iu]\.?(?:/g)?|mg(?:/(?:g|ml))?|g\s?(?:/|per|pour|pro|por)\s?100\s?g)(?![a-z]))`;
const BY_WEIGHT = String.raw`(?:\s{0,2}\(?[wvpm]/[wvpm]\)?(?![a-z])){0,2}`;
const AMOUNT = new RegExp(
  String.raw`(${BOUND})?(?<!\d)${NOT_IN_NAME}(${NUMBER})\s{0,2}${UNIT}${BY_WEIGHT}`,
  'gi',
);

/** How many of each unit make one percent. Units and volumes give no share of the weight. */
function perPercent(unit: string): number | null {
  if (/%|^p[ec]|100/i.test(unit)) return 1;
  return { ppm: 1e4, ppb: 1e7, 'mg/g': 10 }[unit.toLowerCase()] ?? null;
}

export interface Amount {
  start: number;
  end: number;
  /** Null for a bound (`<1%`), a range, or a unit that gives no percentage. */
  percent: number | null;
}

function toPercent(printed: string, unit: string): number | null {
  const divisor = perPercent(unit);
  if (divisor === null) return null;
  const digits = printed.replace(/\n/g, '');
  // No percentage reaches a thousand, so only ppm and ppb group their digits.
  const grouped = divisor > 10 ? /^([1-9]\d{0,2}(?:[.,'’ ]\d{3})+)(?:[.,](\d+))?$/.exec(digits) : null;
  const number = grouped?.[1]
    ? `${grouped[1].replace(/\D/g, '')}.${grouped[2] ?? '0'}`
    : digits.replace(/^.* /, '').replace(',', '.');
  const value = Number(number) / divisor;
  return Number.isNaN(value) ? null : Number(value.toPrecision(12));
}

/** The amounts in a text: `2%`, `0,3 %`, `20,000 ppm`, `100ppb`. */
export function findAmounts(text: string): Amount[] {
  if (!/\d\s{0,2}(?:%|p[pec]|wt|[iu]\.?[iu]|m?g)/i.test(text)) return [];
  return Array.from(text.matchAll(AMOUNT), ({ 0: whole, 1: bound, 2: number = '', 3: unit = '', index }) => ({
    start: index,
    end: index + whole.length,
    percent: bound ? null : toPercent(number, unit),
  }));
}

/** The text with its amounts overwritten, so that offsets stay true. */
export const withoutAmounts = (text: string, amounts: readonly Amount[], filler = ' '): string =>
  amounts.length === 0
    ? text
    : blank(
        text,
        amounts.map(({ start, end }) => [start, end]),
        filler,
      );
