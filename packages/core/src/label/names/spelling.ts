import { oncePer } from '../../once-per';
import { keyOf, lastWord, shapeOf, wordsOf } from '../keys';
import { isDecisive, meaningOf, type Lexicon, type Spelling } from '../lexicon';

/** Shorter names are too close to each other, and to ordinary words, for an edit to be safe. */
const SHORTEST_EDITED = 6;
const SHORTEST_EDITED_TWICE = 13;

/**
 * Chemistry names a different substance by changing a letter or two: ethyl and methyl, retinol and retinal,
 * sulfate and sulfite. Each row lists parts that stand in for one another, so a word that differs from a
 * known one only by these may well be real.
 */
const CONTRASTS: readonly RegExp[] = [
  /^(?:di(?!hydro)|tri|iso|bi)+(?=[a-z]{4})/,
  /(?:m?eth|prop|but|pent|hex|hept|oct|non|dec|a?cet|cetear|stear|laur|capr(?:yl|o)?|myrist|phen|benz|all|am|vin|ole|coc)(?=o?yl|an|en|ox|at|ic|eth|am|[ao]l)/g,
  /o?yl|oil|eth|d[ei](?=hydro)|[ae]n(?=oic|oate|di|ol)|(?<=phospho)[nr]/g,
  /(?:o?[ai]te|ide|[aeio]ne?|[ao]se|[ao]l|o?ic|ium|ia|is|us|um|a|e)s?$/,
];

const skeleton = (word: string): string =>
  CONTRASTS.reduce((rest, contrast, index) => rest.replace(contrast, index === 0 ? '' : '_'), word);

/** One bit for each letter that a key has. An edit changes at most two of them. */
function lettersOf(key: string): number {
  let bits = 0;
  for (let index = 0; index < key.length; index++) bits |= 1 << (key.charCodeAt(index) & 31);
  return bits;
}

function hasMoreBitsThan(bits: number, most: number): boolean {
  let rest = bits;
  for (let dropped = 0; dropped < most; dropped++) rest &= rest - 1;
  return rest !== 0;
}

/** Pairs of narrow letters that a camera sees as one. */
const MERGED: Record<string, readonly string[]> = {
  a: ['ci'],
  d: ['cl', 'ci'],
  h: ['li'],
  m: ['ni', 'in', 'rn'],
  n: ['ri', 'ii'],
  o: ['ci'],
  q: ['ci'],
  u: ['li', 'ci'],
  x: ['ic'],
};

/** Whether at most `edits` letters added, dropped, changed, swapped or merged turn one key into the other. */
function within(a: string, b: string, edits: number, from = 0, to = 0): boolean {
  let i = from;
  let j = to;
  while (i < a.length && a[i] === b[j]) {
    i++;
    j++;
  }
  const restOfA = a.length - i;
  const restOfB = b.length - j;
  if (restOfA <= 0 || restOfB <= 0) return Math.abs(restOfA - restOfB) <= edits;
  if (edits === 0 || Math.abs(restOfA - restOfB) > edits) return false;
  return (
    within(a, b, edits - 1, i + 1, j + 1) ||
    within(a, b, edits - 1, i + 1, j) ||
    within(a, b, edits - 1, i, j + 1) ||
    (MERGED[a.charAt(i)]?.some((pair) => b.startsWith(pair, j)) === true &&
      within(a, b, edits - 1, i + 1, j + 2)) ||
    (MERGED[b.charAt(j)]?.some((pair) => a.startsWith(pair, i)) === true &&
      within(a, b, edits - 1, i + 2, j + 1)) ||
    (a[i] === b[j + 1] && a[i + 1] === b[j] && within(a, b, edits - 1, i + 2, j + 2))
  );
}

type ByLength = { letters: number[]; spellings: Spelling[] }[];

function byLength(spellings: Iterable<Spelling>): ByLength {
  const index: ByLength = [];
  for (const spelling of spellings) {
    const bucket = (index[spelling.key.length] ??= { letters: [], spellings: [] });
    bucket.letters.push(lettersOf(spelling.key));
    bucket.spellings.push(spelling);
  }
  return index;
}

const allNames = oncePer((lexicon: Lexicon) => byLength(lexicon.spellings.values()));
const decisiveNames = oncePer((lexicon: Lexicon) => byLength(lexicon.decisive.spellings));

function nearest(key: string, index: ByLength): Spelling[] {
  const letters = lettersOf(key);
  const edits = key.length >= SHORTEST_EDITED_TWICE ? 2 : 1;
  const near: Spelling[] = [];
  for (let length = key.length - edits; length <= key.length + edits; length++) {
    const bucket = index[length];
    if (!bucket || length < SHORTEST_EDITED) continue;
    for (let at = 0; at < bucket.letters.length; at++) {
      const other = bucket.letters[at] ?? 0;
      if (hasMoreBitsThan(letters & ~other, edits) || hasMoreBitsThan(other & ~letters, 2)) continue;
      const spelling = bucket.spellings[at];
      if (spelling && within(key, spelling.key, key[0] === spelling.key[0] ? edits : 1)) near.push(spelling);
    }
  }
  const closest = near.filter((spelling) => within(key, spelling.key, 1));
  return closest.length > 0 ? closest : near;
}

/** Numbers and short codes tell a series apart (`PEG-8`, `Ceramide NP`), so they are never edited. */
const numbersOf = (name: string): string => name.match(/(?<![a-z])\d+|\d+(?![a-z\d])/g)?.join() ?? '';

const CHEMICAL_ENDING = /(?:ic|ine?|ol|al|one|ane|ene|ate|ide|ose|ase)$/;

const RELATIVE_ENDING = /(?:yl|ic|al|one|ene|ate|ite|ide|ose|ase)$/;

/** Whether a camera saw two of a word's letters as one, or one as two. */
const isMerged = (word: string, original: string): boolean =>
  Object.entries(MERGED).some(([letter, pairs]) =>
    pairs.some((pair) => original.replace(pair, letter) === word || original.replace(letter, pair) === word),
  );

/** Whether one word is another mistyped. Actives and markers get more leeway, as their relatives are all known. */
function isMistyped(word: string, original: string, decisive: boolean, lexicon: Lexicon): boolean {
  if (isMerged(word, original)) return !lexicon.hasWord(word);
  if (decisive && (word === `${original}s` || word === `${original}e`)) return true;
  // The relatives of an active or a marker are known, so a word that ends as no chemical does is none of them.
  const mayBeRelative = !decisive || RELATIVE_ENDING.test(word);
  if (lexicon.hasWord(word) || (mayBeRelative && skeleton(word) === skeleton(original))) return false;
  if (within(word, original, 1)) {
    const mayBeReal = CHEMICAL_ENDING.test(word) && word.length < 10 && !decisive;
    return !mayBeReal && (original.length > 4 || /^(?:acid|seed|leaf|root|oil|gum)$/.test(original));
  }
  const alike = decisive || (word.length === original.length && word.slice(0, 2) === original.slice(0, 2));
  return alike && word.length >= SHORTEST_EDITED_TWICE && within(word, original, 2);
}

/** Whether the typed name can only be a slip, and not a relative of the known one that the vocabulary lacks. */
function isSlip(name: string, { text, identity }: Spelling, lexicon: Lexicon): boolean {
  const [typed, known] = [wordsOf(name), wordsOf(text)];
  const changed = typed.filter((word) => !known.includes(word));
  const originals = known.filter((word) => !typed.includes(word));
  if (changed.length === 0 || originals.length === 0) return false;
  const mistyped = (word: string, original = ''): boolean =>
    isMistyped(word, original, isDecisive(identity), lexicon);
  if (changed.length === originals.length)
    return changed.every((word, index) => mistyped(word, originals[index]));
  // A space was lost or gained as well.
  return changed.join('').length > 9 && mistyped(changed.join(''), originals.join(''));
}

interface Correction {
  /** The one name that was clearly meant. */
  repair: Spelling | null;
  /** Otherwise, the names that may have been. */
  suggestions: Spelling[];
}

const NO_CORRECTION: Correction = { repair: null, suggestions: [] };

/**
 * Looks for the known name behind a plain one that matched no entry. One that a family rule recognises
 * is left alone, since species differ by a letter too, unless it could be an active or a marker.
 */
export function correct(name: string, lexicon: Lexicon, inFamily: boolean): Correction {
  if (inFamily && !lexicon.decisive.lastWords.has(lastWord(name))) return NO_CORRECTION;
  const key = keyOf(name);
  const lookAlike =
    key.length > 3
      ? lexicon.findByShape(shapeOf(name.includes('!') ? keyOf(name.replace(/!/g, 'l')) : key))
      : null;
  // `Tripeptide-l` may end in a misread number, but `Ceramides` does not, and `PEG-5` ends in no misread letter.
  const keepsNumber = /\d$/.test(lookAlike?.key ?? '')
    ? /[ -]\S{1,5}$|\d\S?$/.test(name)
    : !/-\d+$/.test(name);
  if (lookAlike && lookAlike.key !== key && keepsNumber) return { repair: lookAlike, suggestions: [] };

  const near = nearest(key, (inFamily ? decisiveNames : allNames)(lexicon)).filter(
    ({ text }) => numbersOf(text) === numbersOf(name),
  );
  if (near.length === 0) return NO_CORRECTION;
  const distinct = near.filter(
    (one, index) =>
      near.findIndex((other) => meaningOf(other.identity) === meaningOf(one.identity)) === index,
  );
  const repair = distinct.length === 1 ? near.find((spelling) => isSlip(name, spelling, lexicon)) : undefined;
  if (repair || inFamily) return { repair: repair ?? null, suggestions: [] };
  // Several suggestions are a question that the user must answer, which only an active is worth.
  const matters = distinct.some(({ identity }) => identity.activeId !== null);
  return { repair: null, suggestions: matters || distinct.length === 1 ? distinct.slice(0, 3) : [] };
}
