import { settle } from './currency';
import { plainDigits, readings, refuse, soleReading, type Parsed } from './decimal';

export const MIN_SIZE_ML = 0.01;
export const MAX_SIZE_ML = 10_000;

// Where a pack states several measures the lowest rank wins: volume before weight, metric before ounces,
// which makers round. Weights count at 1 g to the ml.
const UNITS = [
  { spelling: 'm\\.?l[se]?|millilit(?:er|re)s?|cc|cm3|мл', ml: 1, rank: 0 },
  { spelling: 'cl', ml: 10, rank: 0 },
  { spelling: 'dl', ml: 100, rank: 0 },
  { spelling: 'l|ltr?|lit(?:er|re|ro)s?|л', ml: 1000, rank: 0 },
  { spelling: '(?:us )?(?:fl|fluid)[. ]*(?:oz|ounces?)|oz[. ]*(?:liq|fl)', ml: 29.5735295625, rank: 1 },
  { spelling: 'g|gr|gms?|gram(?:me?|o)?s?|гр?', ml: 1, rank: 2 },
  { spelling: 'kg|кг', ml: 1000, rank: 2 },
  { spelling: 'oz|ounces?', ml: 28.349523125, rank: 3 },
];

const NUMBER = "(?:\\d+ )?\\d/\\d(?= ?(?:fl|oz|ounce))|[.,]?\\d+(?:[.,']\\d+| \\d{3}(?!\\d))*";
const MEASURE = new RegExp(
  `(${NUMBER}) *(?:${UNITS.map(({ spelling }) => `(${spelling})`).join('|')})(?![a-zа-я])`,
  'g',
);

/** `unmeasured` marks a fair description of a pack that gives no one measure: `60 pads`, `30 ml + 15 ml`. */
type ParsedSize = Parsed & { unmeasured?: true };

const unmeasured = (message: string): ParsedSize => ({ ok: false, message, unmeasured: true });

function amounts(number: string): number[] {
  const fraction = /^(?:(\d+) )?(\d)\/(\d)$/.exec(number);
  return fraction ? [Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3])] : readings(number);
}

function millilitres(number: string, unitMl: number): Parsed {
  const possible = amounts(number).filter((value, index) => index === 0 || value * unitMl <= MAX_SIZE_ML);
  const amount = soleReading(number, possible);
  if (!amount.ok) return amount;
  const value = settle(amount.value * unitMl);
  if (value >= MIN_SIZE_ML && value <= MAX_SIZE_ML) return { ok: true, value };
  return refuse(`A size must be between ${MIN_SIZE_ML} and ${MAX_SIZE_ML} ml.`);
}

/** Reads a size as packs print it (`1 oz / 30 mL`, `50 g`, `3 x 5 ml`) into ml. A bare number is in ml. */
export function parseSize(text: string): ParsedSize {
  const typed = plainDigits(text.replace(/(\d)([¼½¾])/, '$1 $2'));
  if (typed === '') return refuse('Enter a size.');
  if (typed.length > 200) return refuse('That is too long for a size. Write it like 30 ml.');
  if (readings(typed).length > 0) return millilitres(typed, 1);

  const size = typed
    .toLowerCase()
    .replace('⁄', '/')
    .replace(/[x×*](?= ?\.?\d)/g, ' × ')
    .replace(/\s+/g, ' ');
  const measures: { number: string; ml: number; rank: number }[] = [];
  const rest = size.replace(MEASURE, (_, number: string, ...spellings: unknown[]) => {
    const unit = UNITS[spellings.findIndex(Boolean)];
    if (unit) measures.push({ number, ml: unit.ml, rank: unit.rank });
    return '§';
  });
  const [best, next] = measures.sort((a, b) => a.rank - b.rank);
  if (!best) return unmeasured(`"${typed}" gives no volume or weight. Write it like 30 ml, 1 fl oz or 50 g.`);

  const pack = /(?:^|\s)(\d+) × §|§[.)]? × (\d+)(?![\d.,])/.exec(rest);
  const rival = next?.rank === best.rank && (next.number !== best.number || next.ml !== best.ml);
  // Any other number may count pieces, each of that size or all together.
  const unexplained = /^[-−]§|\+|[02-9]|1\S*\d|1 ?[-–] ?§/.test(rest.replace(pack?.[0] ?? '', ''));
  if (rival || unexplained)
    return unmeasured(`"${typed}" could mean several sizes. Write the total, like 60 ml.`);
  return millilitres(best.number, best.ml * Number(pack?.[1] ?? pack?.[2] ?? 1));
}
