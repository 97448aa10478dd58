import { useState, type ReactNode } from 'react';
import { Field } from '../Field';
import { List } from '../layout';
import { Text } from '../Text';

export const SEARCH_FROM = 9;
const MOST_SHOWN = 20;

/** Whether every word of the search is somewhere in the text, whatever its case and accents. */
export function matchesWords(text: string, search: string): boolean {
  const plain = (words: string) =>
    words
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase();
  const whole = plain(text);
  return plain(search)
    .split(/\s+/)
    .every((word) => whole.includes(word));
}

interface Props<Item> {
  items: readonly Item[];
  textOf: (item: Item) => string;
  /** Gives a `Row` with a key. */
  children: (item: Item) => ReactNode;
}

/** Shelf products to choose from. However many there are, it draws the first few and a search for the rest. */
export function ShelfList<Item>({ items, textOf, children }: Props<Item>) {
  const [search, setSearch] = useState('');
  const found = search === '' ? items : items.filter((item) => matchesWords(textOf(item), search));
  return (
    <>
      {items.length >= SEARCH_FROM && (
        <Field label="Search your shelf" value={search} onChangeText={setSearch} autoCorrect={false} />
      )}
      {found.length > 0 && <List>{found.slice(0, MOST_SHOWN).map(children)}</List>}
      {found.length > MOST_SHOWN && (
        <Text color="muted">Search to find the other {found.length - MOST_SHOWN}.</Text>
      )}
      {found.length === 0 && items.length > 0 && (
        <Text color="muted">Nothing matches. Try fewer letters.</Text>
      )}
    </>
  );
}
