import { findActive, wordsIn, type Reference } from '@skingrade/core';
import type { Owned } from './shelf';
import { isCommonWord, isTopicWord } from './spelling';
import {
  CARD_NAMES,
  isKind,
  ownedAs,
  thingOfActive,
  thingOfCard,
  thingOfProduct,
  type Thing,
} from './things';

/** Words of the message, from `start` up to `end`, and each thing that they may mean. */
export interface Mention {
  start: number;
  end: number;
  things: Thing[];
}

const MOST_MEANINGS = 3;
/** A name is looked for only so often, which bounds the work on a long message. */
const MOST_REPEATS = 3;
const LONGEST_ACTIVE_NAME = 4;

function cardMentions(words: string[], reference: Reference): Mention[] {
  const text = words.join(' ');
  const wordAt = (index: number) => text.slice(0, index).split(' ').length - 1;
  return [...CARD_NAMES].flatMap(([card, names]) =>
    [...text.matchAll(names)].slice(0, MOST_REPEATS).map(({ 0: found, index }) => ({
      start: wordAt(index),
      end: wordAt(index + found.length) + 1,
      things: [thingOfCard(card, reference)],
    })),
  );
}

/** Any name that the reference has for an active, so that those a curator adds are understood too. */
function activeMentions(words: string[], reference: Reference): Mention[] {
  const mentions: Mention[] = [];
  for (const start of words.keys()) {
    for (let end = start + 1; end <= start + LONGEST_ACTIVE_NAME && /\w/.test(words[end - 1] ?? ''); end++) {
      const active = findActive(words.slice(start, end).join(' '), reference);
      if (active) mentions.push({ start, end, things: [thingOfActive(active)] });
    }
  }
  return mentions;
}

const LINKS = new Set(wordsIn('and with the for of in a my to or on it percent'));

/** The runs of the message that use only a product's words, each once, and neither begin nor end on a link. */
function runsOf({ nameWords, otherWords }: Owned, words: string[]): { start: number; run: string[] }[] {
  const own = new Set([...nameWords, ...otherWords]);
  const runs = [];
  for (let start = 0; start < words.length && runs.length < MOST_REPEATS * 2; start++) {
    const first = words[start] ?? '';
    if (!own.has(first) || (LINKS.has(first) && first !== 'the')) continue;
    const run: string[] = [];
    for (let word = first; own.has(word) && !run.includes(word); word = words[start + run.length] ?? '')
      run.push(word);
    while (LINKS.has(run.at(-1) ?? '')) run.pop();
    if (run.length > 0) runs.push({ start, run });
    start += Math.max(0, run.length - 1);
  }
  return runs;
}

/** Whether words of a product's name are too particular to be there by chance, as "dark spot" might be. */
function pointsTo(
  { nameWords, otherWords, traits }: Owned,
  run: string[],
  before: string | undefined,
): boolean {
  if (!run.every(isCommonWord) || run.filter((word) => !LINKS.has(word)).length > 2) return true;
  if (run.length < 2) return false;
  if (run.every((word, index) => word === nameWords[index]) && !run.every(isTopicWord)) return true;
  const isBrand = run[0] === 'the' && otherWords.includes(run[1] ?? '');
  return isBrand || before === 'my' || (before === 'the' && run.at(-1) === traits.category);
}

/** Nobody says the SPF when they name a sunscreen. */
const spokenName = ({ nameWords }: Owned) =>
  wordsIn(nameWords.join(' ').replace(/\bspf \d+|\bpercent\b/g, ''));

/** Where several products fit the same words, those whose whole name it is are meant. */
function productMentions(words: string[], shelf: Owned[]): Mention[] {
  const found = shelf.flatMap((owned) =>
    runsOf(owned, words).flatMap(({ start, run }) => {
      const isWhole = run.length > 1 && spokenName(owned).every((word) => run.includes(word));
      return isWhole || pointsTo(owned, run, words[start - 1])
        ? { start, end: start + run.length, owned, isWhole }
        : [];
    }),
  );
  return withoutOverlaps(found).map(({ start, end }) => {
    const rivals = found.filter((other) => other.start === start && other.end === end);
    const meant = rivals.some(({ isWhole }) => isWhole) ? rivals.filter(({ isWhole }) => isWhole) : rivals;
    return { start, end, things: meant.slice(0, MOST_MEANINGS).map(({ owned }) => thingOfProduct(owned)) };
  });
}

/** The longest of those that overlap, and the first given of two as long, in the order of the message. */
function withoutOverlaps<Span extends Pick<Mention, 'start' | 'end'>>(spans: Span[]): Span[] {
  const kept: Span[] = [];
  for (const span of spans.toSorted((a, b) => b.end - b.start - (a.end - a.start))) {
    if (kept.every(({ start, end }) => end <= span.start || span.end <= start)) kept.push(span);
  }
  return kept.sort((a, b) => a.start - b.start);
}

const wordsBefore = ({ start }: Mention, words: string[]) =>
  words.slice(Math.max(0, start - 2), start).join(' ');

/** "My retinol" is whichever products on the shelf have it. */
function asOwned(mention: Mention, words: string[], shelf: Owned[]): Mention {
  if (!/\bmy(?: new| current)?$/.test(wordsBefore(mention, words))) return mention;
  const owned = mention.things.flatMap((thing) => ownedAs(thing, shelf)).slice(0, MOST_MEANINGS);
  return owned.length > 0 ? { ...mention, things: owned.map(thingOfProduct) } : mention;
}

/** All that a message names. */
export const findMentions = (words: string[], shelf: Owned[], reference: Reference): Mention[] =>
  withoutOverlaps([
    ...productMentions(words, shelf),
    ...cardMentions(words, reference),
    ...activeMentions(words, reference),
  ]).map((mention) => asOwned(mention, words, shelf));

const isGeneric = ({ things }: Mention) =>
  things.some((thing) => isKind(thing) || thing.id === 'exfoliation');

/** The words between a product and an ingredient that make them one thing. */
const HOLDS = /^(?:(?:have|has|contains?|got)(?: \w+)?|an?(?: \w+)?)$/;
const IS_IN = /^(?:is )?(?:there )?in(?: the| my)?$/;
const OF_KIND = /^(?:[\d.]+(?: percent)?|based)?$/;
const CONTAINING = /^(?:with|containing|that (?:has|contains))$/;

/** One mention for each thing meant: "glycolic acid toner" and "the retinol in my serum" are one each. */
export function distinctMentions(mentions: Mention[], words: string[]): Mention[] {
  const areJoined = (a: Mention | undefined, link: RegExp, b: Mention | undefined) =>
    a !== undefined && b !== undefined && link.test(words.slice(a.end, b.start).join(' '));
  const isOwned = (mention: Mention | undefined) => mention?.things[0]?.owned !== undefined;
  const isList = mentions.filter(isGeneric).length > 2;
  const onlyDescribes = (mention: Mention, index: number) => {
    const [before, after] = [mentions[index - 1], mentions[index + 1]];
    if (isOwned(before) && areJoined(before, HOLDS, mention)) return true;
    if (isOwned(after) && areJoined(mention, IS_IN, after)) return true;
    if (!isGeneric(mention)) return false;
    const contains = after && !isGeneric(after) && areJoined(mention, CONTAINING, after);
    return (
      (!isList && areJoined(before, OF_KIND, mention)) ||
      areJoined(mention, /^of$/, after) ||
      areJoined(before, /\b(?:for|as) (?:an?|my)(?: \w+)?$/, mention) ||
      (contains && /\ba\b/.test(wordsBefore(mention, words)))
    );
  };
  const kept = mentions.filter((mention, index) => !onlyDescribes(mention, index));
  return [...new Map(kept.map((mention) => [mention.things.map(({ id }) => id).join(), mention])).values()];
}
