export type Parsed = { ok: true; value: number } | { ok: false; message: string };

export const refuse = (message: string): Parsed => ({ ok: false, message });

/** Full-width, Arabic and Persian keypads' digits and separators, as their ASCII forms. */
export const plainDigits = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/[٬’]/g, "'")
    .trim();

const UNGROUPED = /^(\d+[.,]?\d*|[.,]\d+)$/;
// Groups of three, or of two and then three as in India, with the other mark before any decimals.
const GROUPED = /^[1-9]\d{0,2}([., '])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}(?:(?!\1)[.,]\d*)?$/;

/** Every number that the text can mean, smallest first: `1,234` has two readings, and `abc` none. */
export function readings(text: string): number[] {
  const separator = GROUPED.exec(text)?.[1];
  const spellings = [UNGROUPED.test(text) && text, separator && text.split(separator).join('')];
  return spellings.flatMap((spelling) => (spelling ? [Number(spelling.replace(',', '.'))] : []));
}

/** A refusal suggests a spelling of each reading, with `places` decimals where only so many are taken. */
export function soleReading(text: string, [value, other]: number[], places?: number): Parsed {
  if (value === undefined) return refuse(`"${text}" is not a number. Write it like 7.5 or 7,5.`);
  if (other === undefined) return { ok: true, value };
  const decimal = places ? value.toFixed(places) : `${value}${text.endsWith('0') ? '' : '0'}`;
  return refuse(`"${text}" could mean ${value} or ${other}. Write ${decimal} or ${other}.`);
}

/**
 * Reads a number of zero or more with a decimal point or comma, and perhaps a closing `%`.
 * `most` settles an ambiguous spelling (`2,125` of at most 100 is 2.125). It refuses nothing.
 */
export function parseDecimal(text: string, most = Infinity): Parsed {
  const number = plainDigits(text).replace(/ ?%$/, '');
  if (number === '') return refuse('Enter a number.');
  return soleReading(
    number,
    readings(number).filter((value, index) => index === 0 || value <= most),
  );
}
