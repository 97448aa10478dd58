import { setOf } from '../../vocabulary/words';
import { wordsOf } from '../keys';

/** Words that hold a sentence together, in the languages that share a pack. No INCI name has them. */
const GRAMMAR = setOf(`the this that these those an is are was be been has have it its you your our we my
  with without from for of to in into on by at or not no never if when while than then but also only may can
  will do does free contain contains containing including includes like such plus
  avec sans pour sur dans les des une est sont vos votre ne pas par aux contient
  mit ohne fur und der die das den ist sind nicht von aus auf bei frei enthalt
  con sin para por los las del una que contiene senza per della che non com sem met zonder voor van bevat`);

/** Words of product names, directions and small print. */
const PACKAGING = setOf(`serum cream creme lotion cleanser toner moisturizer moisturiser mask masque shampoo
  solution toning exfoliating cleansing treatment sunscreen sunscreens skin face eyes hair peau haut piel pelle night daily step apply use avoid keep
  rinse store helps help reduces made tested vegan cruelty www http https distributed manufactured questions
  product products formula ingredients ingredient purpose inactive please using acne ml oz spf ph alternative certified origin`);

const NEGATION =
  /\b(?:free\s+(?:from|of)|without|no|not|never|zero|sans|ohne|frei\s+von|sin|libre\s+de|senza|privo\s+di|zonder)\b|\b0\s?%/i;

export const isGrammar = (word: string): boolean => GRAMMAR.has(word);

export const isProseWord = (word: string): boolean => GRAMMAR.has(word) || PACKAGING.has(word);

const LONGEST_NAME_IN_WORDS = 14;

/** Names that hold a word of prose: `Grape Skin Extract`, `Mother of Pearl`, `Oil of Evening Primrose`. */
const PROSE_IN_NAME =
  /\b(?:skin|hair)(?=\/| (?:\w+ ){0,4}(?:extract|ferment|keratin|media)\b)|(?<=\b(?:mother|gold|oil|extract|esters?|lily) )of\b|\bnon-|\bno\W{0,2}(?=\d)/g;

/** Whether text is one name of many slashed parts, as a mixed ferment is. */
export const isCompound = (text: string): boolean => text.split('/').length > wordsOf(text).length / 8;

/** Whether lower-case text that matched no name is a phrase, and not a name that the vocabulary lacks. */
export function isProse(text: string): boolean {
  const words = wordsOf(text);
  if (words.length > LONGEST_NAME_IN_WORDS && !text.includes('/')) return true;
  return words.some(isProseWord) && wordsOf(text.replace(PROSE_IN_NAME, ' ')).some(isProseWord);
}

/** What glossaries and shops print beside each name. */
const ROLE =
  /^(?:(?:solvent|humectant|emollient|preservative|emulsifier|surfactant|thickener|antioxidant|exfoliant|chelating|buffering|soothing|conditioning|viscosity controlling|adjuster|moisturi[sz]er|skin|ph|agent)\W*)+$/i;

export const isRole = (text: string): boolean => ROLE.test(text);

export const hasGrammar = (text: string): boolean => wordsOf(text).some(isGrammar);

/** Whether a phrase makes a sentence of the names before it: `are great together`. */
export const opensPredicate = (text: string): boolean =>
  /^(?:\S+\s){0,2}(?:is|are|was|were|has|have|can|helps?|works?)\s/.test(text);

/** Whether the words before a colon introduce names that are not the product's: `Pairs well with`, `*From`. */
export const introducesMention = (title: string): boolean =>
  !namesProduct(title) && (hasGrammar(title) || /^\*|avoid/i.test(title));

/** Whether a line could be the name of one of a kit's products. */
export const namesProduct = (title: string | null): boolean =>
  /\b(?:serum|cream|cr[eè]me|lotion|cleanser|toner|moisturi[sz]er|mask|peel|oil|gel|balm|essence|step)\b/i.test(
    title ?? '',
  );

/** Whether a phrase starts a run of things that are absent. */
export const opensDenial = (text: string): boolean =>
  /^\W*(?:(?:formulated|made|contains|does)\s+)?(?:free\s+(?:from|of)|0\s?%|without|not?\s|sans|ohne|frei\s|sin\s|senza)/i.test(
    text,
  );

/** Whether a phrase says that what follows is absent. */
export const isNegation = (text: string): boolean => NEGATION.test(text);
