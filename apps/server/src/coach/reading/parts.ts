import { plainText } from '@skingrade/core';
import { isAsking } from './focus';

/** A longer message is a story with one question in it. */
const LONGEST = 300;
const FEWEST_WORDS = 3;

const NEXT_QUESTION =
  /\?+\s+(?:(?:and|also|oh|plus)\b[\s,]*)*|[,.]?\s+(?:and|also)[\s,]+(?=(?:how|what|when|why|which|should|can|do|does|is)\s)/i;

/** The two questions of a message that may ask two. */
export function twoQuestionsIn(message: string): [string, string] | undefined {
  const [first, second, ...more] = message.length <= LONGEST ? message.trim().split(NEXT_QUESTION) : [];
  if (!first || !second || more.length > 0) return undefined;
  if (!second.endsWith('?') && !isAsking(plainText(second).split(' ')[0] ?? '')) return undefined;
  return [first, second].every((part) => part.split(/\s+/).length >= FEWEST_WORDS)
    ? [first, second]
    : undefined;
}
