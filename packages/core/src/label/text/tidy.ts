/** Each pattern, and what it stands for. Earlier rows win, so a tick is a footnote's mark and not a bullet. */
const SUBSTITUTES: readonly (readonly [RegExp, string])[] = [
  // What follows a cross is what the product lacks.
  [/[✗✘❌🚫][^\n,;✓✔✅]{0,60}/gu, '.'],
  [/[†‡°¹²³⁴⁺★☆⭑✓✔]/g, '*'],
  [/(?<=\b0)·(?=\d)/g, '.'],
  [/[•·∙⋅‧‣⁃・|¦\u2190-\u21ff\u25a0-\u27bf]|[\ud83c-\ud83e][\udc00-\udfff]|&(?:bull|middot);/g, ';'],
  [/[、،‚]/g, ','],
  [/。/g, '.'],
  [/【/g, '('],
  [/】/g, ')'],
  [/[‐‑‒―−]/g, '-'],
  [/&amp;/g, '&'],
  [/\r\n|[\r\t\v\f\x85\u2028\u2029]|<\/?(?:br|p|li|ul|div|td|tr|h\d)(?:\s[^<>]{0,200}|\/)?>/gi, '\n'],
  [/(?:\\r)?\\n(?=[A-Z\s])/g, '\n'],
  [
    /<\/?(?:a|b|i|u|em|strong|span|sup)(?:\s[^<>]{0,200})?>|\[(?=[^[\]]{1,80}\]\(http)|\]\(http[^\s)]{1,200}\)/g,
    ' ',
  ],
  [/[®™©¬"“”„«»\u00a0\u2000-\u200a\u202f\u3000\ufeff]|\ufe0f|&#?\w{2,6};|\p{Cc}\[[\d;]{0,12}m/gu, ' '],
];

const UNUSUAL = /[^ !#-%'-;=-{\n\u00c0-\u024f]/;

/** East Asian keyboards type Latin letters, figures and marks in other widths. */
const OTHER_WIDTHS = /[\ufe50-\ufe6b\uff01-\uff65]/g;

/** Cyrillic letters that pass for Latin ones, which lists typed on a Russian keyboard mix in. */
const [CYRILLIC, LATIN] = ['АВЕКМНОРСТХаеорсух', 'ABEKMHOPCTXaeopcyx'];
const LOOK_ALIKES = new RegExp(`(?<=[a-zA-Z])[${CYRILLIC}]{1,4}|[${CYRILLIC}]{1,4}(?=[a-zA-Z])`, 'g');

/** Marks that have other uses, and so separate names only in a list that has little else to. A camera sees `|` as `I`. */
const WEAK_SEPARATOR = /(?<=[ )])[-*~>Il](?=\s)|(?<=\s)-(?=[a-zA-Z])|(?<=\w)[_–—](?=\w)/g;

/** Eight commas in the first few lines. */
const WELL_SEPARATED = /^(?:[^,]{0,60},){8}/;

/** A line drawn between two paragraphs. */
const RULE = /^ *[-_=*]{3,200} *$/gm;

/** A percentage as a camera reads it: `1O%`, `O.3%`, `0. 3%`. */
const MISREAD_FIGURE = /(?<![\w.,])(?:[0Oo][.,] |[\dOolI]{1,2}[.,]?)[\dOolI]{0,3}(?= ?%)/g;

const WEB_ADDRESS = /\b(?:https?:\/\/|www\.)[^\s,;]{1,300}/gi;

/** The dots that lead from a drug to its strength in a Drug Facts panel. */
const LEADER = /\.{2,80}(?= ?\d)/g;

const COUNTER = /(?<=^|[\s,;])\d{1,3}(?:[.)](?=\s*[^\s.,;)])(?!\d)|(?<=(?:^|\n) ?\d+)(?=\s+\w))/gi;
const STARTS_COUNTING = /(?:^|[\n:]) *1[.)\s]/;

const COUNTING_STARTS_WITHIN = 200;

const count = (text: string, pattern: RegExp): number => text.match(pattern)?.length ?? 0;

const overwrite = (text: string, pattern: RegExp, substitute: string): string =>
  text.replace(pattern, (found) => substitute.padStart(found.length));

function plainCharacters(printed: string): string {
  let text = printed
    .replace(OTHER_WIDTHS, (character) => character.normalize('NFKC'))
    .replace(LOOK_ALIKES, (letters) =>
      Array.from(letters, (letter) => LATIN.charAt(CYRILLIC.indexOf(letter))).join(''),
    );
  // In a word, in a list that has other separators, a bar is a misread `l` or `1`.
  if (text.includes('|') && count(text, /,/g) > 2 * count(text, /\|/g)) {
    text = text.replace(/(?<=\w)\|(?=[\w,])|(?<=[aoy])\|/g, '1');
  }
  return SUBSTITUTES.reduce((result, [pattern, substitute]) => overwrite(result, pattern, substitute), text);
}

const asFigure = (found: string): string =>
  /\d/.test(found)
    ? found.replace(/o/gi, '0').replace(/[lI]/g, '1').replace(' ', '').padStart(found.length)
    : found;

/** In a list that has little else between its names, the weak separators become strong. */
function withWeakSeparators(text: string): string {
  if (WELL_SEPARATED.test(text)) return text;
  const areMost = count(text, WEAK_SEPARATOR) > count(text, /[,;\n]/g) + 1;
  return areMost ? overwrite(text, WEAK_SEPARATOR, ';') : text;
}

/** In `1) Aqua 2) Glycerin 3) Urea`, the numbers are the separators. */
function withoutNumbering(text: string): string {
  let next = 1;
  const result = text.replace(COUNTER, (found) => {
    if (parseInt(found, 10) !== next) return found;
    next++;
    return ';'.padStart(found.length);
  });
  return next > 3 ? result : text;
}

/**
 * Gives each kind of punctuation one spelling, and leaves every character where it was, so that an
 * offset into the result is an offset into the user's text.
 */
export function tidy(printed: string): string {
  let text = UNUSUAL.test(printed) || printed.includes('\\n') ? plainCharacters(printed) : printed;
  if (text.includes('://') || text.includes('ww.')) text = overwrite(text, WEB_ADDRESS, '.');
  if (text.includes('..')) text = overwrite(text, LEADER, ' ');
  if (STARTS_COUNTING.test(text.slice(0, COUNTING_STARTS_WITHIN))) text = withoutNumbering(text);
  if (text.includes('\n')) text = overwrite(text, RULE, ' ');
  if (text.includes('%')) text = text.replace(MISREAD_FIGURE, asFigure);
  return withWeakSeparators(text).replace(/[–—]/g, '-');
}
