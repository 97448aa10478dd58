import { oncePer } from '../../once-per';
import { fold, keyOf, shapeOf } from '../keys';
import { familyIdentity, isDecisive, type Identity, type Lexicon } from '../lexicon';
import { findAmounts, withoutAmounts } from '../text/amounts';
import { blank, bracketPairs } from '../text/brackets';
import { matchesAt } from '../text/cut';
import { isProseWord } from '../text/prose';
import { byEntry, plainName } from './identify';

export interface Word {
  index: number;
  start: number;
  end: number;
  plain: string;
  shape: string;
  /** What it stands for, if it is one name in several languages: `Aqua/Water`. */
  translated: Identity | null;
  /** What parts it from the word before: a space, a line break, a bracket or mark, an amount, or `and`. */
  after: 'space' | 'line' | 'mark' | 'amount' | 'link';
}

/** Neighbouring words that make one known name, or that lie between such names. */
export interface Stretch {
  first: Word;
  last: Word;
  known: boolean;
}

const LONGEST_NAME_IN_WORDS = 8;
const WORD =
  /(?:[^\s(%*)\]A-Z]|(?<![a-z]{2})[A-Z]|[A-Z](?![a-z]{2})|(?<=\w-) ?\n)+|[A-Z](?:[^\s(%*)\]A-Z]|(?<=\w-) ?\n)+/g;
/** What joins two names in place of a comma. After `Vitamin`, an `e` is part of the name. */
export const LINK = String.raw`and/or|and|et|und|y|(?<!vit\S*\s)e|[&+/\\-]+`;
const LINK_WORD = new RegExp(`(?:${LINK})(?!\\S)`, 'iy');

/** A camera takes the dots between names for hyphens. In text as short as one name, a hyphen is just that. */
const MISREAD_BULLET = /(?<=[a-zA-Z]{3})-(?=[A-Z][a-zA-Z]{2})/g;
const SEVERAL_NAMES_LONG = 70;

/** The words outside brackets. `AcidHelianthus` is two, and `Ethyl-⏎hexyl` is one. */
export function wordsIn(text: string, lexicon: Lexicon): Word[] {
  const outer = withoutAmounts(blank(text, bracketPairs(text), '('), findAmounts(text), '%');
  const masked = text.length > SEVERAL_NAMES_LONG ? outer.replace(MISREAD_BULLET, '*') : outer;
  const words: Word[] = [];
  let linked = false;
  for (const { 0: found, index } of masked.matchAll(WORD)) {
    const plain = fold(found).replace(/-\s+(?=[a-z])|\s/g, '');
    if (matchesAt(LINK_WORD, masked, index)) {
      linked = true;
      continue;
    }
    const gap = masked.slice(words.at(-1)?.end ?? 0, index);
    const punctuation = gap.includes('%')
      ? 'amount'
      : gap.includes('\n')
        ? 'line'
        : /\S/.test(gap)
          ? 'mark'
          : 'space';
    const after = linked ? 'link' : punctuation;
    words.push({
      index: words.length,
      start: index,
      end: index + found.length,
      plain,
      shape: shapeOf(keyOf(found)),
      translated: /[/\\]/.test(plain) ? byEntry(plainName(plain), lexicon) : null,
      after,
    });
    linked = false;
  }
  return words;
}

/** The opening letters of every known name, so that most starts are ruled out by one look-up. */
const OPENING = 4;
const openingsOf = oncePer(
  ({ spellings }: Lexicon) => new Set(Array.from(spellings.keys(), (key) => shapeOf(key).slice(0, OPENING))),
);

/** How much a way of dividing the words is worth: longer names over shorter, and entries over families. */
const worth = (perWord: number, words: number): number => perWord * words - 3;
const [DECISIVE, ENTRY, FAMILY] = [13, 10, 9];

/** In more words than this, unknown ones may come before a family's name. In fewer, they are part of one name. */
const SEVERAL_NAMES = 8;

/** The best division of the words before some point. */
interface Division {
  worth: number;
  /** How many words the name that ends here takes, or 0 if none does. */
  length: number;
}

/** The names that start at a word, as their lengths in words and their worth. */
function namesAt(words: Word[], first: number, tryFamilies: boolean, lexicon: Lexicon): Division[] {
  const openings = openingsOf(lexicon);
  const names: Division[] = [];
  let [shape, plain] = ['', ''];
  let [mayBeEntry, mayBeFamily] = [true, tryFamilies];
  for (let length = 1; length <= LONGEST_NAME_IN_WORDS && (mayBeEntry || mayBeFamily); length++) {
    const word = words[first + length - 1];
    if (!word || (length > 1 && (word.after === 'amount' || word.after === 'link'))) break;
    shape += word.shape;
    plain += length > 1 ? ` ${word.plain}` : word.plain;
    mayBeEntry &&= shape.length < OPENING || openings.has(shape.slice(0, OPENING));
    mayBeFamily &&= length <= 6 && word.plain.length > 1 && !isProseWord(word.plain);
    const entry =
      (mayBeEntry ? lexicon.findByShape(shape)?.identity : null) ?? (length === 1 ? word.translated : null);
    if (entry) names.push({ length, worth: worth(isDecisive(entry) ? DECISIVE : ENTRY, length) });
    else if (mayBeFamily && mayEndName(word, length, lexicon) && familyIdentity(plain))
      names.push({ length, worth: worth(FAMILY, length) });
  }
  return names;
}

/** Only a numbered series has names of one word. */
const mayEndName = ({ plain }: Word, length: number, lexicon: Lexicon): boolean =>
  /\d$/.test(plain) ||
  (length > 1 && (/(?:ate|ide|one)$/.test(plain) || (plain.length > 2 && lexicon.hasWord(plain))));

/** Divides words that have no commas between them into the known names that cover them best. */
export function divide(words: Word[], lexicon: Lexicon): Stretch[] {
  const best: Division[] = [{ worth: 0, length: 0 }];
  for (const { index, after } of words) {
    const before = best[index] ?? { worth: 0, length: 0 };
    const tryFamilies = index === 0 || before.length > 0 || after !== 'space' || words.length > SEVERAL_NAMES;
    for (const name of [{ worth: 0, length: 0 }, ...namesAt(words, index, tryFamilies, lexicon)]) {
      const end = index + Math.max(1, name.length);
      const total = before.worth + name.worth;
      if (total > (best[end]?.worth ?? -1) - (name.length > 0 ? 0.5 : 0))
        best[end] = { worth: total, length: name.length };
    }
  }

  const stretches: Stretch[] = [];
  for (let last = words.at(-1); last;) {
    const length = best[last.index + 1]?.length ?? 0;
    const first: Word = words[last.index - Math.max(0, length - 1)] ?? last;
    const next = stretches.at(-1);
    if (length === 0 && next?.known === false) next.first = first;
    else stretches.push({ first, last, known: length > 0 });
    last = words[first.index - 1];
  }
  return stretches.reverse();
}
