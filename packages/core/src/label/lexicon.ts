import { oncePer } from '../once-per';
import type { Reference } from '../reference/schema';
import { familyOf, vocabulary } from '../vocabulary';
import type { Substance } from '../vocabulary/types';
import { firstWord, fold, keyOf, lastWord, shapeOf, wordsOf } from './keys';

/** What a recognised name stands for. */
export interface Identity {
  name: string;
  substance: Substance | null;
  activeId: string | null;
  markerId: string | null;
  /** A family rule recognised it, and not an entry of its own. */
  byFamily: boolean;
}

/** One of the ways to write a name. */
export interface Spelling {
  text: string;
  key: string;
  identity: Identity;
}

/** Whether a grade can turn on this name. */
export const isDecisive = ({ activeId, markerId }: Identity): boolean =>
  activeId !== null || markerId !== null;

/** What a name comes to, where the forms and aliases of an active are one. */
export const meaningOf = ({ activeId, name }: Identity): string => activeId ?? name;

export const isWater = (identity: Identity | null): boolean => identity?.name === 'water';

export function familyIdentity(name: string): Identity | null {
  const substance = familyOf(name);
  return substance && { name, substance, activeId: null, markerId: null, byFamily: true };
}

/** Every name that the reference or the vocabulary spells out. What only repairs need is built on first use. */
export class Lexicon {
  readonly spellings = new Map<string, Spelling>();
  /** The names that a grade can turn on, and the words that they start and end with. */
  readonly decisive = {
    spellings: [] as Spelling[],
    firstWords: new Set<string>(),
    lastWords: new Set<string>(),
  };
  private readonly actives: Reference['actives'];
  private shapes?: Map<string, Spelling | null>;
  private words?: Set<string>;

  constructor({ actives, markers, ingredientGroups }: Reference) {
    this.actives = actives;
    const activeNames = actives.flatMap(({ id, inciAliases }) => inciAliases.map((name) => ({ id, name })));
    const markerNames = markers.flatMap(({ id, names }) => names.map((name) => ({ id, name })));
    const activeIds = new Map(activeNames.map(({ id, name }) => [keyOf(name), id]));
    const markerIds = new Map(markerNames.map(({ id, name }) => [keyOf(name), id]));

    const add = (text: string, name: string, substance: Substance | null, nameKey = keyOf(name)): void => {
      const key = text === name ? nameKey : keyOf(text);
      if (key === '' || this.spellings.has(key)) return;
      const activeId = activeIds.get(key) ?? activeIds.get(nameKey) ?? null;
      const markerId = markerIds.get(key) ?? markerIds.get(nameKey) ?? null;
      const spelling = { text, key, identity: { name, substance, activeId, markerId, byFamily: false } };
      this.spellings.set(key, spelling);
      if (!isDecisive(spelling.identity)) return;
      const plain = fold(text);
      this.decisive.spellings.push(spelling);
      this.decisive.firstWords.add(firstWord(plain));
      this.decisive.lastWords.add(lastWord(plain));
    };

    for (const entry of vocabulary()) {
      const nameKey = keyOf(entry.name);
      for (const text of [entry.name, ...entry.synonyms]) add(text, entry.name, entry, nameKey);
    }
    const referenceNames = [...activeNames, ...markerNames].map(({ name }) => name);
    for (const printed of [...referenceNames, ...Object.values(ingredientGroups).flat()]) {
      const text = printed.trim().toLowerCase();
      // `Aqua/Water` and `Vitamin A (Retinol)` are one of their names over again.
      const same = /[(/]/.test(text)
        ? (this.find(text.replace(/\(.*\)|\/.*/, '')) ?? this.find(text.replace(/.*\(/, '')))
        : null;
      add(text, same?.name ?? text, same?.substance ?? null);
    }
  }

  find(text: string): Identity | null {
    return this.spellings.get(keyOf(text))?.identity ?? null;
  }

  /** The percentage above which a figure for this active describes a supplier's blend. */
  blendFloor({ activeId }: Identity): number {
    return this.actives.find(({ id }) => id === activeId)?.tradeSolution?.suspectLabelAbove ?? Infinity;
  }

  /** The one name that looks like this key to a camera. */
  findByShape(shape: string): Spelling | null {
    if (!this.shapes) {
      this.shapes = new Map();
      for (const spelling of this.spellings.values()) {
        const own = shapeOf(spelling.key);
        const other = this.shapes.get(own);
        if (other === undefined) this.shapes.set(own, spelling);
        else if (other && meaningOf(other.identity) !== meaningOf(spelling.identity))
          this.shapes.set(own, null);
      }
    }
    return this.shapes.get(shape) ?? null;
  }

  /** Whether any known name has this lower-case word in it. */
  hasWord(word: string): boolean {
    this.words ??= new Set(wordsOf(Array.from(this.spellings.values(), ({ text }) => text).join(' ')));
    return this.words.has(word);
  }
}

export const lexiconOf = oncePer((reference: Reference) => new Lexicon(reference));
