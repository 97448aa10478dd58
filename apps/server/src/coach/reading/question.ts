import {
  anyOf,
  localDay,
  showsAny,
  whole,
  type CoachContext,
  type Reference,
  type Sign,
} from '@skingrade/core';
import { focusOf } from './focus';
import { distinctMentions, findMentions, type Mention } from './mentions';
import type { Owned } from './shelf';
import { respell, wordsOf } from './spelling';
import { thingsById, type Thing } from './things';

/** A message, read. */
export interface Question {
  /** Plain and spelt right. */
  text: string;
  /** What a long message says apart from its question. Only the declines read it. */
  aside: string;
  /** The text, with each name replaced by the one word that the topics use for its sort. */
  gist: string;
  /** What it names, in order. A name has several meanings where several products fit it. */
  named: Thing[][];
  /** The names are in different sentences, so the earlier may only set the scene. */
  areApart: boolean;
  /** What the last reply was about, if the message leans on that. */
  earlier: Thing[];
  /** The same for any short question with no subject, such as "how long until I see anything?". */
  implied: Thing[];
  isFollowUp: boolean;
  /** The topic that it is taken to ask about, whatever its words. */
  meant?: string;
  context: CoachContext;
  shelf: Owned[];
  reference: Reference;
}

const CARRIES_ON = new RegExp(
  `^(?:(?:ok|okay|thanks|so|oh|right|cool) (?:[,.] )?)*${anyOf('and what_about how_about what_if but also or then with')}\\b`,
);
const REFERS_BACK = whole(
  `(?<!(?:is|how long does|how long will) )it(?! (?:is|ok|okay|safe|bad|normal|true))|is it(?! \\w+ (?:to|if|that|for my))|does it|will it|them|they|both|these|those|(?:that|this)(?: one)?(?= [.,]|$| (?:with|in the|at|every|get|work|grade|score))`,
);
/** Their "it" or "this" stands for nothing that was said before. */
const SET_PHRASES = whole(
  anyOf('has_it_been than_it_used_to overdid_it leave_it_alone all_this both_my is_it_too_\\w+_to_use_an'),
  'g',
);
const OWN_SUBJECT = whole(
  'products?|stuff|things|steps?|different|average|skincare|routine|actives?|ingredients|everything|skin|my|creams?|oil|rule|^what \\w+s',
);
const FRAGMENT = 3;
const SHORT = 10;
const MOST_NAMED = 4;

export const todayOf = ({ context }: Question) => context.today ?? localDay(new Date());

/** Whether a question is for that topic: because it is taken to be, or else because the text shows one of the signs. */
export const isFor = ({ meant }: Question, topic: string, text: string, signs: readonly Sign[]): boolean =>
  meant ? meant === topic : showsAny(text, signs);

function gistOf(words: string[], mentions: Mention[]): string {
  const gist = [...words];
  for (const { start, end, things } of mentions.toReversed()) {
    const [{ card, owned } = {}] = things;
    const word = card?.family?.toLowerCase() ?? (owned ? 'product' : !card?.category && 'ingredient');
    if (word) gist.splice(start, end - start, word);
  }
  return gist.join(' ');
}

export function readQuestion(
  message: string,
  context: CoachContext,
  shelf: Owned[],
  reference: Reference,
): Question {
  const shelfWords = shelf.flatMap(({ nameWords, otherWords }) => [...nameWords, ...otherWords]);
  const { focus: text, aside } = focusOf(respell(wordsOf(message), shelfWords));
  const words = text.split(' ');
  const mentions = findMentions(words, shelf, reference);
  const named = distinctMentions(mentions, words).slice(0, MOST_NAMED);
  const length = words.filter((word) => /\w/.test(word)).length;
  const lacksSubject = mentions.length === 0 && !OWN_SUBJECT.test(text);
  const refersBack =
    REFERS_BACK.test(text.replace(SET_PHRASES, 'x')) &&
    !/^my (?:skin|face|complexion)\b| on my \w+ [.,] \w/.test(text);
  const leansBack = CARRIES_ON.test(text) || refersBack || (lacksSubject && length <= FRAGMENT);
  const last = context.subject?.things.flatMap((id) => thingsById(id, shelf, reference)) ?? [];
  return {
    text,
    aside,
    gist: gistOf(words, mentions),
    named: named.map(({ things }) => things),
    areApart: words.slice(named.at(-2)?.end ?? Infinity, named.at(-1)?.start).includes('.'),
    earlier: leansBack ? last : [],
    implied: leansBack || (lacksSubject && length <= SHORT) ? last : [],
    isFollowUp: leansBack && context.subject !== null,
    context,
    shelf,
    reference,
  };
}
