import editDistance from 'damerau-levenshtein';
import type { Knex } from 'knex';
import { selectRows } from '../database/rows';
import { wordsOf } from './keys';

const MAX_WORDS = 12;
const MAX_COMPLETIONS = 30;

/** A word as typed, with the catalog's words that begin with it and, if it may hold a slip, that look like it. */
interface Spellings {
  typed: string;
  completions: string[];
  near: string[];
}

const SPELLINGS = `
  select typed,
    array(
      select word from catalog_words where word between typed and typed || chr(1114111)
      order by word limit ${MAX_COMPLETIONS + 1}
    ) as completions,
    array(
      select word from catalog_words where typed = any(:fallible) and word % typed
      order by similarity(word, typed) desc limit 20
    ) as near
  from unnest(:words::text[]) typed`;

const isFallible = (word: string) => /^[^\d\u{10000}-\u{10ffff}]{4,}$/u.test(word);

/** The index can skip through whole words, but reads every product of a prefix, so a few completions are spelt out. */
function unfinished({ typed, completions }: Spellings): string[] {
  if (typed.length === 1 || /^\d/.test(typed)) return [typed];
  return completions.length > MAX_COMPLETIONS ? [`${typed}:*`] : [typed, ...completions];
}

const swapsOf = (word: string) =>
  Array.from(
    word.slice(1),
    (letter, at) => word.slice(0, at) + letter + word.charAt(at) + word.slice(at + 2),
  );

const misspelt = ({ typed, near }: Spellings): string[] => [
  // Two swapped letters leave a short word too few trigrams to be found by.
  ...(isFallible(typed) && typed.length < 8 ? swapsOf(typed) : []),
  ...near.filter((word) => editDistance(typed, word).steps <= (typed.length < 7 ? 1 : 2)),
];

/** The catalog may part a word that was typed whole: `oilfree` is `Oil-Free`, and `ceo` is `C.E.O.` */
function parted(typed: string): string[] {
  if (!/^[a-z]{2,20}$/.test(typed)) return [];
  const pairs = Array.from(typed.slice(1), (_, at) => `${typed.slice(0, at + 1)} & ${typed.slice(at + 1)}`);
  return typed.length <= 4 ? [...pairs, Array.from(typed).join(' & ')] : pairs;
}

/** Or it may join two: `multi vitamin` is `MultiVitamin`. */
const joined = (words: string[], at: number) =>
  [words.slice(Math.max(at - 1, 0), at + 1), words.slice(at, at + 2)]
    .map((pair) => pair.join(''))
    .filter((word) => !/\d/.test(word));

const anyOf = (choices: string[]) => `(${[...new Set(choices)].join(' | ')})`;
const allOf = (clauses: string[]) => clauses.join(' & ');

/** Halving keeps the query short, where one alternative for each word left out would square its length. */
function allButOneOf(clauses: string[]): string {
  const [left, right] = [clauses.slice(0, clauses.length / 2), clauses.slice(clauses.length / 2)];
  const lacking = (half: string[]) => (half.length > 1 ? [allButOneOf(half)] : []);
  return anyOf([allOf([...left, ...lacking(right)]), allOf([...lacking(left), ...right])]);
}

/** What shoppers add to a name: a word for its `+` or `&`, and the pack's size. */
const ADDED = /\b(?:and|with|for|plus|[\d.,]+ ?(?:ml|g|(?:fl ?)?oz))(?= |$)/gi;

/**
 * Text search queries for what was typed, or null if it holds no word. In `exact` the last word may be
 * unfinished. In `tolerant` any word may be, may be a slip away from one in the catalog (two, if it is long),
 * or may be spaced otherwise. `partial` takes whole words, and lets one of three or more be missing.
 */
export async function queriesFor(db: Knex, text: string) {
  const words = [...new Set(wordsOf(text))].slice(0, MAX_WORDS);
  if (words.length === 0) return null;
  const spellings = await selectRows<Spellings>(db, SPELLINGS, { words, fallible: words.filter(isFallible) });
  const needed = wordsOf(text.replace(ADDED, ' '));
  const forgiving = (start: (word: Spellings) => string[]) =>
    spellings.flatMap((word, at) =>
      needed.length > 0 && !needed.includes(word.typed)
        ? []
        : anyOf([...start(word), ...misspelt(word), ...parted(word.typed), ...joined(words, at)]),
    );
  const wholeWords = forgiving(({ typed }) => [typed]);
  return {
    words,
    exact: allOf(
      spellings.map((word) => anyOf(word.typed === words.at(-1) ? unfinished(word) : [word.typed])),
    ),
    tolerant: allOf(forgiving(unfinished)),
    partial: wholeWords.length >= 3 ? allButOneOf(wholeWords) : null,
  };
}
