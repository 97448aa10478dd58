import {
  anyOf,
  isExfoliant,
  isSunscreen,
  midSentence,
  productTraits,
  whole,
  wordsIn,
  type Active,
  type Reference,
  type RoutineProduct,
} from '@skingrade/core';
import { CARDS, cardById, type Card } from '../topics';
import type { Owned } from './shelf';

/** Something that goes on the skin: an ingredient, a kind of product, or a product on the shelf. */
export interface Thing {
  id: string;
  name: string;
  card?: Card;
  active?: Active;
  owned?: Owned;
}

export const CARD_NAMES = new Map(CARDS.map((card) => [card, whole(anyOf(card.names), 'g')]));

const ACTIVE_IDS = new Map<Card | undefined, string[]>(
  CARDS.map((card) => [card, wordsIn(card.activeIds ?? '')]),
);
export const activeIdsOf = (card: Card | undefined): string[] => ACTIVE_IDS.get(card) ?? [];

const NARROWEST_FIRST = CARDS.toSorted((a, b) => activeIdsOf(a).length - activeIdsOf(b).length);
const cardOfActive = (id = '') => NARROWEST_FIRST.find((card) => activeIdsOf(card).includes(id));

const CARD_OF_RETINOID = {
  cosmetic: 'retinol',
  adapalene: 'adapalene',
  prescription: 'prescription-retinoids',
};
/** The most demanding first. */
const CARD_OF_CLASS = Object.entries({
  aha: 'aha',
  bha: 'salicylic-acid',
  pha: 'pha',
  benzoylPeroxide: 'benzoyl-peroxide',
  azelaic: 'azelaic-acid',
  vitaminC: 'vitamin-c',
});

/** The card that says how to use a product: that of its most demanding active, or else of its kind. */
function cardOfProduct(product: Owned): Card | undefined {
  const { retinoid, category, classes } = product.traits;
  const ofKind = CARDS.find((card) => card.category === category);
  if (retinoid) return cardById(CARD_OF_RETINOID[retinoid]);
  if (isSunscreen(product)) return cardById('sunscreen');
  if (category === 'cleanser') return ofKind;
  const demanding = cardById(CARD_OF_CLASS.find(([name]) => classes.includes(name))?.[1]);
  const ofSerum = category === 'serum' ? cardOfActive(product.grade?.actives[0]?.activeId) : undefined;
  const inFamily = product.grade?.actives.find(({ activeId }) => activeIdsOf(demanding).includes(activeId));
  return cardOfActive(inFamily?.activeId) ?? demanding ?? ofSerum ?? ofKind;
}

export const thingOfCard = (card: Card, reference: Reference): Thing => ({
  id: card.id,
  name: card.name,
  card,
  active: reference.actives.find(({ id }) => id === activeIdsOf(card)[0]),
});

export const thingOfActive = (active: Active): Thing => ({
  id: active.id,
  name: midSentence(active.name),
  card: cardOfActive(active.id),
  active,
});

export const thingOfProduct = (owned: Owned): Thing => ({
  id: owned.id,
  name: owned.name,
  card: cardOfProduct(owned),
  owned,
});

export function thingsById(id: string, shelf: Owned[], reference: Reference): Thing[] {
  const [owned, card] = [shelf.find((one) => one.id === id), cardById(id)];
  if (owned) return [thingOfProduct(owned)];
  if (card) return [thingOfCard(card, reference)];
  return reference.actives.filter((active) => active.id === id).map(thingOfActive);
}

/** A kind of product, such as "toner", and no product or ingredient in particular. */
export const isKind = ({ card, owned }: Thing): boolean => !owned && card?.category !== undefined;

function holds(product: Owned, card: Card): boolean {
  const { traits, grade, nameWords } = product;
  if (card.id === 'sunscreen') return isSunscreen(product);
  if (card.id === 'exfoliation') return isExfoliant(product);
  if (card.id === 'retinoids') return traits.retinoid !== null;
  if (card.category) return traits.category === card.category;
  const names = CARD_NAMES.get(card);
  return (
    (grade?.actives.some(({ activeId }) => activeIdsOf(card).includes(activeId)) ?? false) ||
    (names !== undefined && nameWords.join(' ').search(names) >= 0)
  );
}

/** The products on the shelf that are that thing, or have it in them. */
export const ownedAs = ({ owned, card }: Thing, shelf: Owned[]): Owned[] =>
  owned ? [owned] : shelf.filter((product) => card && holds(product, card));

/** A thing as the routine's rules take it. An ingredient stands for a serum of that alone. */
export function asProduct({ id, name, card, active, owned }: Thing, reference: Reference): RoutineProduct {
  if (owned) return owned;
  const category = card?.category ?? (id === 'face-oil' ? 'moisturiser' : 'serum');
  const contents = active && { inciText: active.inciAliases[0], ticks: [active.class] };
  return { id, name, traits: productTraits({ ...contents, category }, reference) };
}
