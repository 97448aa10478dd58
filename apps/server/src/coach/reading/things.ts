import { anyOf, findActive, midSentence, whole, wordsIn, type Active, type Reference } from '@skingrade/core';
import { CARDS, cardById, type Card } from '../topics';
import type { Owned } from './shelf';
import { isCommonWord } from './spelling';

/** Something that goes on the skin: an ingredient, a kind of product, or a product on the shelf. */
export interface Thing {
  id: string;
  name: string;
  card: Card | undefined;
  active: Active | undefined;
  owned: Owned | undefined;
}

/** Words of the message, from `start` up to `end`, and each thing that they may mean. */
export interface Mention {
  start: number;
  end: number;
  things: Thing[];
}

export const activeIdsOf = (card: Card | undefined): string[] => wordsIn(card?.activeIds ?? '');

/** The narrowest card that covers an active. */
const cardOfActive = (id: string) =>
  CARDS.filter((card) => activeIdsOf(card).includes(id)).sort(
    (a, b) => activeIdsOf(a).length - activeIdsOf(b).length,
  )[0];

const CARD_OF_CLASS: Record<string, string> = {
  retinoid: 'retinol',
  aha: 'aha',
  bha: 'salicylic-acid',
  pha: 'pha',
  benzoylPeroxide: 'benzoyl-peroxide',
  azelaic: 'azelaic-acid',
  vitaminC: 'vitamin-c',
};

/** The card that says how to use a product: that of its most demanding active, or else of its kind. */
function cardOfProduct({ traits, grade }: Owned): Card | undefined {
  if (traits.retinoid === 'prescription') return cardById('prescription-retinoids');
  if (traits.retinoid === 'adapalene') return cardById('adapalene');
  if (traits.sunscreen === 'yes') return cardById('sunscreen');
  const ofKind = CARDS.find(({ category }) => category === traits.category);
  if (traits.category === 'cleanser') return ofKind;
  const demanding = Object.entries(CARD_OF_CLASS).find(([name]) => traits.classes.includes(name));
  if (demanding) return cardById(demanding[1]);
  return (
    (traits.category === 'serum' ? cardOfActive(grade?.actives[0]?.activeId ?? '') : undefined) ?? ofKind
  );
}

export const thingOfCard = (card: Card, reference: Reference): Thing => ({
  id: card.id,
  name: card.name,
  card,
  active: reference.actives.find(({ id }) => id === activeIdsOf(card)[0]),
  owned: undefined,
});

const thingOfActive = (active: Active): Thing => ({
  id: active.id,
  name: midSentence(active.name),
  card: cardOfActive(active.id),
  active,
  owned: undefined,
});

export const thingOfProduct = (owned: Owned): Thing => ({
  id: owned.id,
  name: owned.name,
  card: cardOfProduct(owned),
  active: undefined,
  owned,
});

export function thingById(id: string, shelf: Owned[], reference: Reference): Thing[] {
  const [owned, card] = [shelf.find((one) => one.id === id), cardById(id)];
  if (owned) return [thingOfProduct(owned)];
  if (card) return [thingOfCard(card, reference)];
  return reference.actives.filter((active) => active.id === id).map(thingOfActive);
}

/** Whether a product has what a card is about. */
export function holds({ traits, grade, nameWords }: Owned, card: Card): boolean {
  if (card.category)
    return card.category === 'sunscreen' ? traits.sunscreen === 'yes' : traits.category === card.category;
  const ids = activeIdsOf(card);
  return (
    (card.id === 'retinoids' && traits.retinoid !== null) ||
    (grade?.actives.some(({ activeId }) => ids.includes(activeId)) ?? false) ||
    (nameWords.join(' ').search(NAMES.get(card) ?? /$^/) >= 0 && card.id !== 'exfoliation') ||
    (card.id === 'exfoliation' && traits.classes.some((name) => ['aha', 'bha', 'pha'].includes(name)))
  );
}

const NAMES = new Map(CARDS.map((card) => [card, whole(anyOf(card.names), 'g')]));
const wordAt = (text: string, index: number) => text.slice(0, index).split(' ').length - 1;

function cardMentions(words: string[], reference: Reference): Mention[] {
  const text = words.join(' ');
  return [...NAMES].flatMap(([card, names]) =>
    [...text.matchAll(names)].slice(0, 3).map(({ 0: found, index }) => ({
      start: wordAt(text, index),
      end: wordAt(text, index + found.length) + 1,
      things: [thingOfCard(card, reference)],
    })),
  );
}

const LONGEST_ACTIVE_NAME = 4;

/** Any name that the reference has for an active, so that those a curator adds are understood too. */
const activeMentions = (words: string[], reference: Reference): Mention[] =>
  words.flatMap((_, start) =>
    Array.from({ length: Math.min(LONGEST_ACTIVE_NAME, words.length - start) }, (_, extra) => {
      const end = start + extra + 1;
      const name = words.slice(start, end).join(' ');
      const active = /[.,]/.test(name) ? undefined : findActive(name, reference);
      return active ? { start, end, things: [thingOfActive(active)] } : [];
    }).flat(),
  );

const isCardName = (words: string[]) =>
  [...NAMES.values()].some((names) => words.join(' ').search(names) === 0);

const MOST_MEANINGS = 3;
const LINKS = new Set([
  'and',
  'with',
  'the',
  'for',
  'of',
  'in',
  'a',
  'my',
  'to',
  'or',
  'on',
  'it',
  'percent',
]);
const spelling = (word: string) => word.replace(/^moisturiz/, 'moisturis');

/** Runs of words from one product's name that are too particular to be chance. */
function productMentions(words: string[], shelf: Owned[]): Mention[] {
  const spelt = words.map(spelling);
  const bySpan = new Map<string, Mention & { exact: Thing[] }>();
  for (const owned of shelf) {
    const own = new Set([...owned.nameWords, ...owned.otherWords].map(spelling));
    for (let start = 0; start < spelt.length; start++) {
      const first = spelt[start] ?? '';
      if (!own.has(first) || (LINKS.has(first) && first !== 'the')) continue;
      let end = start + 1;
      while (own.has(spelt[end] ?? '') && !spelt.slice(start, end).includes(spelt[end] ?? '')) end++;
      while (end > start && LINKS.has(spelt[end - 1] ?? '')) end--;
      const run = spelt.slice(start, end);
      const isWhole =
        run.length > 1 && owned.nameWords.every((word) => run.includes(spelling(word)) || word === 'percent');
      const isOwned =
        run.length > 1 &&
        (spelt[start - 1] === 'my' ||
          (spelt[start - 1] === 'the' && !isCardName(run) && run.at(-1) === owned.traits.category) ||
          (owned.otherWords.includes(run[1] ?? '') && first === 'the'));
      if (
        isWhole ||
        isOwned ||
        run.filter((word) => !LINKS.has(word)).length > 2 ||
        !run.every(isCommonWord)
      ) {
        const mention = bySpan.get(`${start} ${end}`) ?? { start, end, things: [], exact: [] };
        (isWhole ? mention.exact : mention.things).push(thingOfProduct(owned));
        bySpan.set(`${start} ${end}`, mention);
      }
      start = Math.max(start, end - 1);
    }
  }
  return [...bySpan.values()].map(({ exact, things, ...span }) => ({
    ...span,
    things: (exact.length > 0 ? exact : things).slice(0, MOST_MEANINGS),
  }));
}

/** The longest of those that overlap, and the earlier of two as long, in the order of the message. */
function withoutOverlaps(mentions: Mention[]): Mention[] {
  const kept: Mention[] = [];
  for (const mention of mentions.toSorted((a, b) => b.end - b.start - (a.end - a.start))) {
    if (kept.every(({ start, end }) => end <= mention.start || mention.end <= start)) kept.push(mention);
  }
  return kept.sort((a, b) => a.start - b.start);
}

export const isKind = ({ card, owned }: Thing): boolean => !owned && card?.category !== undefined;

/** "My retinol" is whichever product on the shelf has it. */
function asOwned(mention: Mention, words: string[], shelf: Owned[]): Mention {
  const [{ card, owned } = {}] = mention.things;
  if (
    !card ||
    owned ||
    !words
      .slice(Math.max(0, mention.start - 2), mention.start)
      .join(' ')
      .match(/\bmy(?: new| current)?$/)
  )
    return mention;
  const holders = shelf.filter((product) => holds(product, card)).slice(0, MOST_MEANINGS);
  return holders.length > 0 ? { ...mention, things: holders.map(thingOfProduct) } : mention;
}

/** All that a message names. */
export const findMentions = (words: string[], shelf: Owned[], reference: Reference): Mention[] =>
  withoutOverlaps([
    ...productMentions(words, shelf),
    ...cardMentions(words, reference),
    ...activeMentions(words, reference),
  ]).map((mention) => asOwned(mention, words, shelf));

/** One mention for each thing meant: "glycolic acid toner" and "a cleanser with BHA" are one each. */
export function distinctMentions(mentions: Mention[], words: string[]): Mention[] {
  const isGeneric = ({ things }: Mention) =>
    things.some((thing) => isKind(thing) || thing.id === 'exfoliation');
  const between = (a: Mention, b: Mention) => words.slice(a.end, b.start).join(' ');
  const isList = mentions.filter(isGeneric).length > 2;
  const kept = mentions.filter((mention, index) => {
    const [before, after] = [mentions[index - 1], mentions[index + 1]];
    if (!isGeneric(mention)) return true;
    if (before && !isList && /^(?:[\d.]+(?: percent)?|based)?$/.test(between(before, mention))) return false;
    const isDescribed =
      after &&
      !isGeneric(after) &&
      /^(?:with|containing|that (?:has|contains))$/.test(between(mention, after));
    return !(isDescribed && words.slice(Math.max(0, mention.start - 2), mention.start).includes('a'));
  });
  const idsOf = ({ things }: Mention) => things.map(({ id }) => id).join();
  return kept.filter(
    (mention, index) => kept.findIndex((other) => idsOf(other) === idsOf(mention)) === index,
  );
}
