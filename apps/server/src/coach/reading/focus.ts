import { anyOf, whole } from '@skingrade/core';

/** Longer than nearly any question with its setting. It also bounds the work on a long message. */
const MOST_WORDS = 60;

const OPENS_A_QUESTION = whole(
  `^(?:\\w+ ){0,2}${anyOf('how what whats which when why where should can could do does is are will would any need recommend\\w* tips help')}`,
);

export const isAsking = (clause: string): boolean => OPENS_A_QUESTION.test(clause);

/**
 * Splits a long text into the part that holds its question, and the rest. People ask last, so the part is the last
 * sentence that asks and what leads up to it.
 */
export function focusOf(text: string): { focus: string; aside: string } {
  const words = text.split(' ');
  if (words.length <= MOST_WORDS) return { focus: text, aside: '' };
  const sentences = text.split(/(?<= \.) /);
  const asked = sentences.findLastIndex((sentence) => sentence.split(' , ').some(isAsking));
  const upTo =
    asked < 0
      ? words.length
      : sentences
          .slice(0, asked + 1)
          .join(' ')
          .split(' ').length;
  const end = Math.max(upTo, MOST_WORDS);
  const start = end - MOST_WORDS;
  return {
    focus: words.slice(start, end).join(' '),
    aside: [...words.slice(0, start), '.', ...words.slice(end)].join(' '),
  };
}
