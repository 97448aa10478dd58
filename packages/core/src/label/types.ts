import type { Substance } from '../vocabulary/types';

/** Offsets into the text that was read. */
export type Span = readonly [start: number, end: number];

export interface Ingredient {
  /** As printed, with line breaks closed up. */
  text: string;
  /** The canonical name in lower case, or null when it is unrecognised. */
  name: string | null;
  substance: Substance | null;
  activeId: string | null;
  markerId: string | null;
  /** Counted from 1; the parts of a blend share one. Null where order says nothing about amount. */
  position: number | null;
  section: 'main' | 'drugFacts' | 'mayContain' | 'trace';
  /** The amount printed beside the name, in percent. */
  percent: number | null;
  /** Names that an unrecognised one may be a misspelling of. There are several only where an active is among them. */
  suggestions: readonly string[];
  span: Span;
}

export interface Repair {
  kind: 'spelling' | 'separator';
  from: string;
  to: string;
  span: Span;
}

export interface Label {
  ingredients: Ingredient[];
  repairs: Repair[];
  alphabetical: boolean;
}

export interface ReadOptions {
  /** The `from` texts of repairs that the user undid. */
  keepAsTyped?: readonly string[];
}

export type ReadRefusal =
  | { code: 'empty' | 'tooLong' | 'tooManyIngredients' | 'nothingRecognised'; message: string }
  | { code: 'severalLists'; message: string; lists: { title: string; text: string }[] };

export type ReadResult = { ok: true; label: Label } | { ok: false; error: ReadRefusal };

/** A percentage that the maker states, before any supplier's blend is converted. */
export interface DeclaredPercent {
  /** One active, or several of a class whose total this is (`AHA 30%`), in list order. */
  activeIds: [string, ...string[]];
  percent: number;
  source: 'form' | 'list' | 'name';
}
