import {
  isExfoliant,
  productTraits,
  type CoachContext,
  type Reference,
  type RoutineProduct,
} from '@skingrade/core';
import { isBarred } from '../last-check';
import { wordsOf } from './spelling';

/** A product on the user's shelf. */
export interface Owned extends RoutineProduct {
  grade: CoachContext['shelf'][number]['grade'];
  /** The words of its name, and of its brand and category, as they are matched. */
  nameWords: string[];
  otherWords: string[];
}

export const readShelf = ({ shelf }: CoachContext, reference: Reference): Owned[] =>
  shelf.map(({ id, name, brand, traits, grade }) => {
    const known = traits ?? productTraits({ name }, reference);
    const split = (text: string) => wordsOf(text).match(/[a-z0-9]+(?:[.,]\d+)?/g) ?? [];
    return {
      id: id ?? name,
      name,
      traits: known,
      grade,
      nameWords: split(name),
      otherWords: split(`${brand ?? ''} ${known.category}`),
    };
  });

/** A retinoid or an exfoliating acid: what tired skin should rest from. */
export const isHarsh = (product: RoutineProduct): boolean =>
  product.traits.retinoid !== null || isExfoliant(product);

const STRENGTH = /\d*[.,]?\d+ ?(?:%|percent\b|mg\b)|(?<![1-9])0?[.,]\d+|\b0\d+/gi;

/** The product under a name that a reply may hold: one with no strength, and with no condition in it. */
export function discreetly(product: Owned): Owned {
  const name = product.name
    .replace(STRENGTH, '')
    .split(/\s+/)
    .filter((word) => word !== '' && !isBarred(word))
    .join(' ');
  const kind = product.traits.category === 'other' ? 'product' : product.traits.category;
  return { ...product, name: name === '' || isBarred(name) ? `Your ${kind}` : name };
}
