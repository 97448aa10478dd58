/** Each pattern, and what it stands for. Earlier rows win, so a tick is a footnote's mark and not a bullet. */
const SUBSTITUTES: readonly (readonly [RegExp, string])[] = [
  [/[†‡°¹²³⁴⁺★☆⭑✓✔＊]/g, '*'],
  [/[•·∙⋅‧‣⁃・･|｜¦；\u2190-\u21ff\u25a0-\u27bf]|[\ud83c-\ud83e][\udc00-\udfff]|&(?:bull|middot);/g, ';'],
  [/[，、،‚]/g, ','],
  [/[。．]/g, '.'],
  [/[（【]/g, '('],
  [/[）】]/g, ')'],
  [/：/g, ':'],
  [/％/g, '%'],
  [/／/g, '/'],
  [/[‐-―−]/g, '-'],
  [/&amp;/g, '&'],
  [/\r\n|[\r\t\v\f\u2028\u2029]|<\/?(?:br|p|li|ul|div|td|tr|h\d)(?:\s[^<>]{0,200}|\/)?>/gi, '\n'],
  [/(?:\\r)?\\n(?=[A-Z\s])/g, '\n'],
  [
    /<\/?(?:a|b|i|u|em|strong|span|sup)(?:\s[^<>]{0,200})?>|\[(?=[^[\]]{1,80}\]\(http)|\]\(http[^\s)]{1,200}\)/g,
    ' ',
  ],
  [/[®™©¬"“”„«»\u00a0\u2000-\u200a\u202f\u3000\ufeff]|\ufe0f|&#?\w{2,6};|\p{Cc}\[[\d;]{0,12}m/gu, ' '],
];

const UNUSUAL = /[^ !#-%'-;=-{\n\u00c0-\u024f]/;

/** Cyrillic letters that pass for Latin ones, which lists typed on a Russian keyboard mix in. */
const [CYRILLIC, LATIN] = ['АВЕКМНОРСТХаеорсух', 'ABEKMHOPCTXaeopcyx'];
const LOOK_ALIKES = new RegExp(`(?<=[a-zA-Z])[${CYRILLIC}]{1,4}|[${CYRILLIC}]{1,4}(?=[a-zA-Z])`, 'g');

/** Marks that have other uses, and so separate names only in a list that has little else to. */
const WEAK_SEPARATOR = /(?<=[ )])[-*~>](?=\s)|(?<=\s)-(?=[a-z])/gi;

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
  let text = printed.replace(LOOK_ALIKES, (letters) =>
    Array.from(letters, (letter) => LATIN.charAt(CYRILLIC.indexOf(letter))).join(''),
  );
  // Between two letters or digits, in a list that has other separators, a bar is a misread `l` or `1`.
  if (text.includes('|') && count(text, /,/g) > 2 * count(text, /\|/g)) {
    text = text.replace(/(?<=\w)\|(?=[\w,])/g, '1');
  }
  return SUBSTITUTES.reduce((result, [pattern, substitute]) => overwrite(result, pattern, substitute), text);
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
  const marks = /[-*~>] /.test(text) ? count(text, WEAK_SEPARATOR) : 0;
  const marksSeparate = marks > 1 && marks > count(text, /[,;\n]/g) + 1;
  return marksSeparate ? overwrite(text, WEAK_SEPARATOR, ';') : text;
}
