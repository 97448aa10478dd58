import {
  categorySchema,
  labelPercentSchema,
  LIST_LIMITS,
  parsePrice,
  parseSize,
  readBarcode,
} from '@skingrade/core';
import * as v from 'valibot';
import { currencyCodeSchema } from '../app/catalog';

const UNPRINTABLE = /[\p{Cc}\p{Cs}\ufffd]/gu;

const typed = (what: string, most: number, tidy: (text: string) => string) =>
  v.pipe(v.string(), v.transform(tidy), v.maxLength(most, `${what} has at most ${most} characters.`));

export const lineOfText = (what: string, most: number) =>
  typed(what, most, (text) => text.replace(UNPRINTABLE, ' ').replace(/\s+/g, ' ').trim().normalize());

const orBlank = <S extends v.GenericSchema<string, string>>(schema: S, message: string) =>
  v.union([v.pipe(v.string(), v.trim(), v.empty(message)), schema], message);

const DATE_MESSAGE = 'Give a real date as year-month-day, such as 2026-03-31.';
export const priceDateSchema = orBlank(
  v.pipe(
    v.string(),
    v.isoDate(DATE_MESSAGE),
    v.check(
      (day) => day >= '1990' && !Number.isNaN(Date.parse(day)) && new Date(day).toISOString().startsWith(day),
      DATE_MESSAGE,
    ),
  ),
  DATE_MESSAGE,
);

const KNOWN_CURRENCIES = new Set(Intl.supportedValuesOf('currency'));
const CURRENCY_MESSAGE = 'Give the currency as its ISO code, such as USD.';
export const priceCurrencySchema = orBlank(
  v.pipe(
    currencyCodeSchema,
    v.check((code) => KNOWN_CURRENCIES.has(code), CURRENCY_MESSAGE),
  ),
  CURRENCY_MESSAGE,
);

/** Refuses a value with the message that `problemOf` finds for it. */
const checkWith = <T>(problemOf: (value: T) => string | undefined) =>
  v.check<T, (issue: v.CheckIssue<T>) => string>(
    (value) => problemOf(value) === undefined,
    ({ input }) => problemOf(input) ?? '',
  );

function barcodeProblem(text: string): string | undefined {
  const barcode = readBarcode(text);
  return text === '' || barcode.ok ? undefined : barcode.message;
}

function sizeProblem(text: string): string | undefined {
  const size = parseSize(text);
  return text === '' || size.ok || size.unmeasured ? undefined : size.message;
}

function priceProblem({ price, currency }: { price: string; currency: string }): string | undefined {
  if (price === '') return undefined;
  if (currency === '') return 'A price needs a currency.';
  const parsed = parsePrice(price, currency);
  return parsed.ok ? undefined : parsed.message;
}

const fieldsSchema = v.object({
  name: v.pipe(lineOfText('A name', 300), v.nonEmpty('A product needs a name.')),
  brand: v.optional(lineOfText('A brand', 150), ''),
  barcode: v.optional(v.pipe(lineOfText('A barcode', 40), checkWith(barcodeProblem)), ''),
  inciText: v.pipe(
    typed('An ingredient list', LIST_LIMITS.characters, (text) =>
      text
        .replace(/\r\n?/g, '\n')
        .replace(UNPRINTABLE, (code) => (code === '\n' || code === '\t' ? code : ' '))
        .trim(),
    ),
    v.nonEmpty('A product needs an ingredient list.'),
  ),
  /** Inferred from the name when left out. */
  category: v.optional(categorySchema),
  labelPercents: v.optional(v.pipe(v.array(labelPercentSchema), v.maxLength(50)), () => []),
  price: v.optional(lineOfText('A price', 40), ''),
  currency: v.optional(priceCurrencySchema, ''),
  /** When blank, the day on which this price was first saved. */
  priceDate: v.optional(priceDateSchema, ''),
  /** A count, such as `60 pads`, is kept but gives no price per ml. */
  size: v.optional(v.pipe(lineOfText('A size', 200), checkWith(sizeProblem)), ''),
  source: v.optional(lineOfText('A source', 200), ''),
  licence: v.optional(lineOfText('A licence', 200), ''),
});

/** A product as a curator types it, in the admin or in a file. An empty text means "none". */
export const productFormSchema = v.pipe(
  fieldsSchema,
  v.forward(checkWith<v.InferOutput<typeof fieldsSchema>>(priceProblem), ['price']),
);
export type ProductForm = v.InferOutput<typeof productFormSchema>;
