import type { GradeItem, GradeResult } from '@skingrade/core';

/** An item's whole receipt in words: where its dose comes from, how it compares, and what spoils it. */
export const receipt = ({ explanation, reason, instabilities }: GradeItem): string =>
  [explanation, reason, ...instabilities.map((each) => each.reason)].join(' ');

/** What JSON leaves unescaped, but a terminal would obey or a line reader split on. */
const UNSAFE = /[\x7f-\x9f\u2028\u2029\p{Bidi_Control}]/gu;

export function asJson(
  result: GradeResult | { ok: false; error: { code: string; message: string } },
  indent?: number,
): string {
  const value = result.ok
    ? { ...result.grade, items: result.grade.items.map((item) => ({ ...item, reason: receipt(item) })) }
    : { error: result.error };
  return JSON.stringify(value, null, indent).replace(
    UNSAFE,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
