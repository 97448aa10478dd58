const SUBSTITUTES: readonly (readonly [RegExp, string])[] = [
  [/[•·∙●○◦▪■□♦◆‣⁃・･|｜¦；]|&(?:bull|middot);/g, ';'],
  [/[，、،‚]/g, ','],
  [/[。．]/g, '.'],
  [/[（【]/g, '('],
  [/[）】]/g, ')'],
  [/：/g, ':'],
  [/％/g, '%'],
  [/／/g, '/'],
  [/[‐-―−]/g, '-'],
  [/[†‡°¹²³⁴⁺★☆⭑✓✔＊]/g, '*'],
  [/\r\n|[\r\t\v\f\u2028\u2029]|<\/?(?:br|p|li|ul|div)\s?\/?>/gi, '\n'],
  [
    /[®™©¬"“”„«»\u00a0\u2000-\u200a\u202f\u3000]|&#?\w{2,6};|\p{Cc}\[[\d;]{0,12}m|<\/?(?:b|i|em|strong|span)>/gu,
    ' ',
  ],
];

const UNUSUAL = /[^ !#-%'-;=-{\n]/;
const DASH = /(?<=[ )])-(?=\s)|(?<=\s)-(?=[a-z])/gi;

const count = (text: string, pattern: RegExp): number => text.match(pattern)?.length ?? 0;

/**
 * Gives each kind of punctuation one spelling, and leaves every character where it was, so that an
 * offset into the result is an offset into the user's text.
 */
export function tidy(text: string): string {
  let result = text;
  if (UNUSUAL.test(text)) {
    // Between two letters or digits, in a list that has other separators, a bar is a misread `l` or `1`.
    if (text.includes('|') && count(text, /,/g) > 2 * count(text, /\|/g)) {
      result = result.replace(/(?<=\w)\|(?=[\w,])/g, '1');
    }
    for (const [pattern, substitute] of SUBSTITUTES) {
      result = result.replace(pattern, (found) => substitute.padStart(found.length));
    }
  }
  const dashesSeparate = result.includes(' - ') && count(result, DASH) > count(result, /[,;\n]/g) + 1;
  return dashesSeparate ? result.replace(DASH, ';') : result;
}
