import type { Span } from '../types';

/** The outermost pairs of brackets, of any kind, since a camera often reads `)` as `]`. */
export function bracketPairs(text: string): Span[] {
  const pairs: Span[] = [];
  const open: number[] = [];
  const brackets = /[()[\]{}<>]/g;
  for (let match = brackets.exec(text); match; match = brackets.exec(text)) {
    if ('([{<'.includes(match[0])) {
      if (!/^<\s*[\d.]/.test(text.slice(match.index, match.index + 3))) open.push(match.index);
      continue;
    }
    const start = open.pop();
    if (start === undefined) continue;
    while ((pairs.at(-1)?.[0] ?? -1) > start) pairs.pop();
    pairs.push([start, match.index + 1]);
  }
  return pairs;
}

/** The text with these spans overwritten, so that offsets stay true. */
export function blank(text: string, spans: readonly Span[], filler = ' '): string {
  let result = '';
  for (const [start, end] of spans) result += text.slice(result.length, start) + filler.repeat(end - start);
  return result + text.slice(result.length);
}

export const inside = (text: string, [start, end]: Span): string => text.slice(start + 1, end - 1);

export interface Bracketed {
  /** The text with its brackets blanked out. */
  outer: string;
  remarks: string[];
  endsInRemark: boolean;
}

/** Parts a name from the remarks in its brackets. A bracket left open near the end closes there. */
export function splitBrackets(text: string): Bracketed {
  if (!/[([{<]/.test(text)) return { outer: text, remarks: [], endsInRemark: false };
  const pairs = bracketPairs(text);
  const outer = blank(text, pairs);
  const remarks = pairs.map((pair) => inside(text, pair));
  const open = Math.max(outer.lastIndexOf('('), outer.lastIndexOf('['));
  if (open > 0 && outer.slice(open).split(' ').length <= 3) {
    return { outer: outer.slice(0, open), remarks: [...remarks, outer.slice(open + 1)], endsInRemark: false };
  }
  const last = pairs.at(-1);
  const endsInRemark =
    last !== undefined && /^\s?$/.test(text.charAt(last[0] - 1)) && /^[\s*]*$/.test(text.slice(last[1]));
  return { outer, remarks, endsInRemark };
}
