import { blank, bracketPairs, inside } from './brackets';
import { fold } from './keys';
import { familyIdentity, isDecisive, isWater, type Identity, type Lexicon } from './lexicon';
import { isProse } from './prose';

/** Words that say how an ingredient was sourced or graded, and do not change what it is. */
const QUALIFIERS =
  /^(?:(?:and|certified|organic|natural|pure|purified|vegan|vegetable|wild|virgin|encapsulated|liposomal|stabili[sz]ed|microni[sz]ed|non-nano|d|l|dl)[ -]+)+|(?: (?:usp|nf|bp|ep|nano|non-nano|bio|organic))+$/g;

/** In a name with one of these, slashes join the parts of a single substance. */
const COMPOUND =
  /polymer|ferment|filtrate|lysate|peptide|esters?\b|glycerides?\b|conjugate|condensate|complex|reaction|resin\b|amides\b/;

/** The name in the form that family rules take: lower case, single spaces, and no marks at either end. */
export const plainName = (text: string): string =>
  fold(text)
    .replace(/\*+\d?|^\d{1,3}\) /g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[^a-z0-9]+|[ '`^+#_~:.)\]-]{1,9}$/g, '')
    .replace(/ ?[/\\] ?/g, '/');

const byFamily = (name: string): Identity | null => {
  const identity = familyIdentity(name);
  return identity && !isProse(name) ? identity : null;
};

/** `Aqua/Water/Eau` is one name three times, where `Lactic Acid/Glycolic Acid Copolymer` is one name once. */
function byTranslation(name: string, lexicon: Lexicon): Identity | null {
  const parts = name.split('/');
  const [first = '', ...others] = parts;
  const found = parts.map((part) => lexicon.find(part));
  if (COMPOUND.test(name)) return COMPOUND.test(first) && !found[0]?.activeId ? (found[0] ?? null) : null;

  const known = found.filter((identity) => identity !== null);
  const decisive = known.find(isDecisive);
  if (decisive?.activeId) {
    return known.every(({ activeId }) => activeId === decisive.activeId) ? decisive : null;
  }
  // In `Glyceryl Stearate/Citrate`, the last word belongs to the first name.
  if (others.some((part, index) => /^[a-z]+(?:ate|ide)s?$/.test(part) && !found[index + 1])) return null;
  return found[0] ?? decisive ?? (/^(?:aqua|eau|water)\b/.test(first) ? known.find(isWater) : null) ?? null;
}

function byEntry(name: string, lexicon: Lexicon): Identity | null {
  return lexicon.find(name) ?? (name.includes('/') ? byTranslation(name, lexicon) : null);
}

function byTranslatedFamily(name: string, lexicon: Lexicon): Identity | null {
  if (!name.includes('/') || COMPOUND.test(name)) return null;
  const parts = name.split('/');
  const entries = parts.map((part) => lexicon.find(part));
  if (entries.some((identity) => identity?.activeId)) return null;
  const chemical = parts.some((part) => /(?:yl|ic|peg|ppg|\d)$/.test(part));
  return chemical
    ? null
    : (byFamily(parts[0] ?? '') ?? entries.find((identity) => identity !== null) ?? null);
}

/** A colour's number with its `CI` left off, as in a run of them, or misread. */
function byColourIndex(name: string): Identity | null {
  const number = /^(?:c[l1] ?)?(\d{5})$/.exec(name)?.[1];
  return number ? familyIdentity(`ci ${number}`) : null;
}

/** The text outside brackets, and inside each pair. A bracket left open near the end closes there. */
export function splitBrackets(text: string): { outer: string; remarks: string[] } {
  if (!/[([{<]/.test(text)) return { outer: text, remarks: [] };
  const pairs = bracketPairs(text);
  const outer = blank(text, pairs);
  const remarks = pairs.map((pair) => inside(text, pair));
  const unclosed = /(?<=\S ?)[([](\S*(?: \S+){0,2})$/.exec(outer.length > 300 ? '' : outer);
  return unclosed
    ? { outer: outer.slice(0, unclosed.index), remarks: [...remarks, unclosed[1] ?? ''] }
    : { outer, remarks };
}

/** What one whole name, printed without its amount, stands for. Nothing is matched by substring, or repaired. */
export function identify(text: string, lexicon: Lexicon): Identity | null {
  const exact = lexicon.find(text);
  if (exact) return exact;

  const { outer, remarks } = splitBrackets(text);
  const name = plainName(outer);
  const bare = name.replace(QUALIFIERS, '');
  const inBrackets = (): Identity | null => {
    for (const remark of remarks) {
      const identity = byEntry(plainName(remark), lexicon);
      if (identity) return identity;
    }
    return null;
  };
  // `Vitamin C (Ascorbyl Glucoside)` gives the nickname first.
  const nicknamed = /^(?:pro-?)?vitamine? [a-k]\d{0,2}$/.test(bare) ? inBrackets() : null;
  // Brackets in the middle of a name, as in `Poly(Lactic Acid)` or `Foo (Urea) Copolymer`, name only a part of it.
  const remarkEndsIt = /(?:^|\s)[([][^()[\]]*[)\]][\s*]*$/.test(text) && !/\b(?:poly|bis|tris)$/.test(name);
  return (
    nicknamed ??
    byEntry(name, lexicon) ??
    (bare === name ? null : byEntry(bare, lexicon)) ??
    byFamily(bare) ??
    byTranslatedFamily(bare, lexicon) ??
    byColourIndex(name) ??
    (remarkEndsIt && !isProse(name) ? inBrackets() : null)
  );
}
