import { whole } from './text';

/** Patterns that must all be somewhere in a plain text, as whole words, and `without` ones that must not. */
export type Sign = readonly (string | { without: string })[];

export const without = (pattern: string) => ({ without: pattern });

/** Up to `count` words of the same sentence. */
export const gap = (count: number): string => `(?: [^ .]+){0,${count}}? `;

/** Up to `count` words of the same clause. */
export const shortGap = (count: number): string => `(?: \\w+){0,${count}}? `;

export const near = (a: string, b: string, words: number): string =>
  `(?:${a})${gap(words)}(?:${b})|(?:${b})${gap(words)}(?:${a})`;

const compiled = new Map<string, RegExp>();

/** Compiled at first use, so that the app does not pay for them as it starts. */
function has(text: string, pattern: string): boolean {
  if (!compiled.has(pattern)) compiled.set(pattern, whole(pattern));
  return compiled.get(pattern)?.test(text) ?? false;
}

export const showsAny = (text: string, signs: readonly Sign[]): boolean =>
  signs.some((sign) =>
    sign.every((part) => (typeof part === 'string' ? has(text, part) : !has(text, part.without))),
  );
