import { minorUnits, settle } from './currency';
import { plainDigits, readings, refuse, soleReading, type Parsed } from './decimal';

export const MAX_PRICE_MINOR = 2_000_000_000;

const SIGNS: Record<string, RegExp> = {
  $: /^(..D|MXN|BRL|ARS|CLP|COP)$/,
  US$: /USD/,
  A$: /AUD/,
  C$: /CAD/,
  CA$: /CAD/,
  R$: /BRL/,
  '€': /EUR/,
  '£': /GBP|EGP/,
  '¥': /JPY|CNY/,
  円: /JPY/,
  元: /CNY|TWD/,
  '₩': /KRW/,
  원: /KRW/,
  '₹': /INR/,
  '₺': /TRY/,
  '₱': /PHP/,
  '₫': /VND/,
  '฿': /THB/,
  '₪': /ILS/,
  KR: /DKK|ISK|NOK|SEK/,
  ZŁ: /PLN/,
};

const PRICE = /^([^\d\s.,+(−-]*)\s*([\d.,][\d.,' ]*?)(?:[.,][-–])?\s*([^\d\s.,-]*)$/;

/** Reads a price as typed (`19,99 €`, `$1,299.00`, `1,500` in yen) into the currency's minor units. */
export function parsePrice(text: string, currency: string): Parsed {
  const typed = plainDigits(text);
  if (typed === '') return refuse('Enter a price.');
  const [, before = '', number = '', after = ''] = (typed.length <= 40 && PRICE.exec(typed)) || [];
  const values = readings(number);
  if (values.length === 0) return refuse(`"${typed}" is not a price. Write it like 19.99 or 19,99.`);

  const fits = (sign: string) => sign === '' || sign === currency || SIGNS[sign]?.test(currency);
  if (!fits(before.toUpperCase()) || !fits(after.toUpperCase())) {
    return refuse(`"${typed}" is not a price in ${currency}. Check the currency, or write the number alone.`);
  }

  // Three closing digits are thousands where a currency has no decimals, and decimals where it has three.
  const places = minorUnits(currency);
  const possible = places === 0 ? values.slice(-1) : values.slice(0, places === 3 ? 1 : 2);
  const amount = soleReading(number, possible, places);
  if (!amount.ok) return amount;

  const minor = settle(amount.value * 10 ** places);
  if (minor === 0) return refuse('A price must be more than 0.');
  if (minor > MAX_PRICE_MINOR) return refuse(`"${typed}" is too large for a price.`);
  if (Number.isInteger(minor)) return { ok: true, value: minor };
  return refuse(`A price in ${currency} has ${places === 0 ? 'no' : `at most ${places}`} decimals.`);
}

/** A stored price as text that `parsePrice` reads back: `19.90`. */
export function priceText(priceMinor: number, currency: string): string {
  const places = minorUnits(currency);
  return (priceMinor / 10 ** places).toFixed(places);
}

/** In major units of the same currency. */
export const pricePerMl = (priceMinor: number, currency: string, sizeMl: number): number =>
  settle(priceMinor / sizeMl / 10 ** minorUnits(currency));
