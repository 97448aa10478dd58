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

const allOf = (choices: string[][]) =>
  choices.map((words) => `(${[...new Set(words)].join(' | ')})`).join(' & ');

/**
 * Text search queries for what was typed, or null if it holds no word. In `exact` the last word may be
 * unfinished. In `tolerant` any word may be, or may be a slip away from one in the catalog (two, if it is long).
 */
export async function queriesFor(db: Knex, text: string) {
  const words = [...new Set(wordsOf(text))].slice(0, MAX_WORDS);
  if (words.length === 0) return null;
  const spellings = await selectRows<Spellings>(db, SPELLINGS, { words, fallible: words.filter(isFallible) });
  return {
    words,
    exact: allOf(spellings.map((word) => (word.typed === words.at(-1) ? unfinished(word) : [word.typed]))),
    tolerant: allOf(spellings.map((word) => [...unfinished(word), ...misspelt(word)])),
  };
}
