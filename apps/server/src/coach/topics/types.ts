import type { Category, Goal, SkinType } from '@skingrade/core';

/** What people ask about anything that goes on the skin. */
export type Usage = Record<'time' | 'often' | 'results' | 'apply' | 'care', string>;
export type Aspect = keyof Usage | 'strength';

export type Family = 'retinoid' | 'exfoliant' | 'vitaminC' | 'sunscreen' | 'cleanser' | 'moisturiser';

interface Entry {
  id: string;
  /** A question that leads back to this entry. */
  title: string;
  answer: string;
  /** A sentence more for people of that skin type. */
  skin?: Partial<Record<SkinType, string>>;
}

/** An ingredient or a kind of product. It is found by its name, and answers for each aspect of its use. */
export interface Card extends Entry {
  /** As in the middle of a sentence. */
  name: string;
  /** What else people call it, as for core's `anyOf`. The reference adds each active's own names. */
  names: string;
  /** The first stands for the rest in conflicts and strengths. */
  activeIds?: string;
  category?: Category;
  family?: Family;
  use: Usage;
}

/** A question that is found by search. */
export interface Topic extends Entry {
  /**
   * The words that point to it. `a_b` is a phrase, `a+b` two words anywhere in the message, and `a|b` either
   * word. Endings and filler words make no difference.
   */
  cues: string;
  /** It answers only a message that names something of this family. */
  about?: Family;
  /** Asked of a card, it gives way to that card's own answer. */
  aspect?: Aspect;
  /** People often mention it in passing ("I have dry skin"), so a narrower topic comes first. */
  broad?: true;
  /** It is about a skin type, for which a card may have a sentence of its own. */
  isSkinType?: true;
  /** The answer ends with what the shelf holds for this goal. */
  goal?: Goal;
  /** It speaks of retinoids and acids, so the answer ends with those on the shelf. */
  namesHarsh?: true;
  /** The card that a follow-up is about. */
  leadsTo?: string;
}
