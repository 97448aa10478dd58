import { readBarcode } from '@skingrade/core';
import editDistance from 'damerau-levenshtein';
import type { Knex } from 'knex';
import { selectRows } from '../database/rows';
import { wordsOf } from './keys';
import { PUBLIC_COLUMNS, type PublicRow } from './product';

const MAX_RESULTS = 20;
const MAX_WORDS = 12;
/** A search that matches more products than this is too broad for their order to matter. */
const MAX_RANKED = 1000;

export const typedWords = (text: string): string[] => [...new Set(wordsOf(text))].slice(0, MAX_WORDS);

const asPrefix = (word: string) => (word.length > 1 && !/^\d/.test(word) ? `${word}:*` : word);

/** A text search query for these very words, of which the last may be unfinished. */
export const exactQuery = (words: string[]): string =>
  words.map((word, index) => (index === words.length - 1 ? asPrefix(word) : word)).join(' & ');

const swapsOf = (word: string) =>
  Array.from(
    word.slice(1),
    (letter, at) => word.slice(0, at) + letter + word.charAt(at) + word.slice(at + 2),
  );

/** A query in which any word may be unfinished, or a slip away from one in the catalog (two, if it is long). */
export async function tolerantQuery(db: Knex, words: string[]): Promise<string> {
  const fallible = words.filter((word) => /^[^\d\u{10000}-\u{10ffff}]{4,}$/u.test(word));
  const near = await selectRows<{ typed: string; word: string }>(
    db,
    `select typed, word from unnest(?::text[]) typed,
    lateral (select word from catalog_words where word % typed order by similarity(word, typed) desc limit 20) near`,
    [fallible],
  );
  const spellings = (typed: string) => [
    asPrefix(typed),
    // Two swapped letters leave a short word too few trigrams to be found by.
    ...(fallible.includes(typed) && typed.length < 8 ? swapsOf(typed) : []),
    ...near
      .filter(
        (pair) => pair.typed === typed && editDistance(typed, pair.word).steps <= (typed.length < 7 ? 1 : 2),
      )
      .map(({ word }) => word),
  ];
  return words.map((word) => `(${spellings(word).join(' | ')})`).join(' & ');
}

// Materialised, so that the planner uses the index rather than hope to meet enough rows early in the table.
const BEST_MATCHES = `
  with matching as materialized (select id, words, name_key from catalog_products where words @@ ?::tsquery),
  best as (
    select id, row_number() over (
      order by length(ts_delete(words, ?::text[])) - length(words), length(words), name_key, id
    ) as place
    from (select * from matching limit ${MAX_RANKED}) ranked order by place limit ${MAX_RESULTS}
  )
  select ${PUBLIC_COLUMNS} from best join catalog_products using (id) order by place`;

export async function findByBarcode(db: Knex, code: { gtin: string; alternative: string | null }) {
  const find = (gtin: string) =>
    selectRows<PublicRow>(db, `select ${PUBLIC_COLUMNS} from catalog_products where barcode = ?`, [gtin]);
  const found = await find(code.gtin);
  return found.length === 0 && code.alternative ? find(code.alternative) : found;
}

/** Exact matches come first, and among them those with the most whole words and the fewest others. */
export async function searchProducts(db: Knex, text: string): Promise<PublicRow[]> {
  const barcode = readBarcode(text);
  if (barcode.ok) return findByBarcode(db, barcode);
  const words = typedWords(text);
  if (words.length === 0) return [];

  const exact = await selectRows<PublicRow>(db, BEST_MATCHES, [exactQuery(words), words]);
  if (exact.length === MAX_RESULTS) return exact;
  const tolerant = await selectRows<PublicRow>(db, BEST_MATCHES, [await tolerantQuery(db, words), words]);
  return [...exact, ...tolerant.filter(({ id }) => !exact.some((hit) => hit.id === id))].slice(
    0,
    MAX_RESULTS,
  );
}
