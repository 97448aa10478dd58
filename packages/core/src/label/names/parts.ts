import type { HeadingKind } from '../headings';
import { meaningOf, type Identity, type Lexicon } from '../lexicon';
import type { Gap } from '../text/cut';
import type { Repair } from '../types';

/** One thing found in a piece of text. Its offsets count from the start of that piece. */
export interface Part {
  /** A `title` is any other words before a colon; an `amount` was cut off from the name before it. */
  kind: 'name' | 'prose' | 'amount' | 'title' | HeadingKind;
  start: number;
  end: number;
  text: string;
  key: string;
  /** Null for the first part, which follows whatever the piece follows. */
  gap: Gap | null;
  identity: Identity | null;
  percent: number | null;
  suggestions: readonly string[];
  repairs: readonly Repair[];
  /** It follows another part of the same bracketed blend. */
  inBlend: boolean;
  /** Prose follows it directly, so it may be the subject of a sentence. */
  opensProse: boolean;
  /** It describes the name beside it, and takes no place in the list. */
  isRemark: boolean;
  /** It follows a name and a colon. */
  describes: boolean;
}

/** A part in its place in the whole text. */
export interface Token {
  part: Part;
  /** Where its piece starts. */
  offset: number;
  gap: Gap;
}

export interface Reading {
  lexicon: Lexicon;
  keepAsTyped: readonly string[];
}

const NONE: readonly never[] = [];

export function makePart(kind: Part['kind'], text: string, start: number, end: number): Part {
  return {
    kind,
    start,
    end,
    text,
    key: '',
    gap: null,
    identity: null,
    percent: null,
    suggestions: NONE,
    repairs: NONE,
    inBlend: false,
    opensProse: false,
    isRemark: false,
    describes: false,
  };
}

/** Whether two parts name one ingredient, or two forms of one active. */
export const isSame = ({ identity: a }: Part, { identity: b }: Part): boolean =>
  a !== null && b !== null && meaningOf(a) === meaningOf(b);

export const shiftRepair = (repair: Repair, by: number): Repair => ({
  ...repair,
  span: [repair.span[0] + by, repair.span[1] + by],
});

/** Moves a part that was read from a slice to where the slice starts. */
export const shiftPart = (part: Part, by: number, gap = part.gap): Part => ({
  ...part,
  start: part.start + by,
  end: part.end + by,
  gap,
  repairs: part.repairs.map((repair) => shiftRepair(repair, by)),
});
