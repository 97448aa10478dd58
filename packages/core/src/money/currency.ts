import type { Reference } from '../reference/schema';

/** The currencies that forms offer. The other functions take any ISO 4217 code. */
export const CURRENCIES = (
  'USD EUR GBP AED AUD BRL CAD CHF CNY CZK DKK HKD HUF IDR ILS INR JPY KRW MXN MYR NOK NZD PHP PLN RON SAR ' +
  'SEK SGD THB TRY TWD VND ZAR'
).split(' ');

const WITHOUT_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const WITH_THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/** The decimal places of a currency in ISO 4217, from which `Intl` departs for some (IDR, IQD). */
export function minorUnits(currency: string): number {
  if (WITHOUT_DECIMALS.includes(currency)) return 0;
  return WITH_THREE_DECIMALS.includes(currency) ? 3 : 2;
}

/** Drops floating-point noise, so that prices which are equal on paper compare as equal. */
export const settle = (amount: number): number =>
  Number.isInteger(amount) ? amount : Number(amount.toPrecision(12));

export type ExchangeRates = Reference['exchangeRates'];

function newestRate(currency: string, rates: ExchangeRates) {
  let newest: ExchangeRates[number] | undefined;
  for (const rate of rates) {
    if (rate.currency === currency && (!newest || rate.date > newest.date)) newest = rate;
  }
  return newest;
}

/** Converts an amount in major units at the newest rates. Null where a rate is missing. */
export function exchange(amount: number, from: string, to: string, rates: ExchangeRates): number | null {
  if (from === to) return amount;
  const [source, target] = [from, to].map((code) => (code === 'USD' ? 1 : newestRate(code, rates)?.perUsd));
  return source && target ? settle((amount * target) / source) : null;
}

/** The date of the older rate behind a conversion. Null where it needs none. */
export function rateDate(from: string, to: string, rates: ExchangeRates): string | null {
  const converted = from === to ? [] : [from, to].filter((code) => code !== 'USD');
  return converted.flatMap((code) => newestRate(code, rates)?.date ?? []).sort()[0] ?? null;
}
