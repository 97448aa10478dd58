import { fold, hasLetters } from '../keys';
import { familyIdentity, isDecisive, isWater, type Identity, type Lexicon } from '../lexicon';
import type { Bracketed } from '../text/brackets';
import { isProse } from '../text/prose';

/** Words that say how an ingredient was sourced or graded, and do not change what it is. */
const QUALIFIERS =
  /^(?:(?:and|certified|organic|natural|pure|purified|vegan|vegetable|wild|virgin|cold[ -]pressed|plant[ -](?:derived|based)|(?:micro-?)?encapsulated|liposomal|stabili[sz]ed|microni[sz]ed|(?:low|high)[ -]molecular[ -]weight|non-nano|d|l|dl)[ -]+)+|(?: (?:usp|nf|bp|ep|nano|non-nano|bio|organic))+$/g;

/** In a name with one of these, slashes join the parts of a single substance. */
const COMPOUND =
  /polymer|ferment|filtrate|lysate|peptide|esters?\b|glycerides?\b|conjugate|condensate|complex|reaction|resin\b|amides\b/;

/** The same name after it in another script, as on a bilingual pack. */
const TRANSLATION = /(?<=\w)[ /]+[\u0400-\u1dff\u3040-\ud7af][^a-z]*$/;

/** The name in the form that family rules take: lower case, single spaces, and no marks at either end. */
export function plainName(text: string): string {
  const folded = fold(text).trim();
  const name = folded.includes('  ') ? folded.replace(/\s\s+/g, ' ') : folded;
  if (/^[a-z][a-z\d -]*[a-z\d]$/.test(name)) return name;
  return name
    .replace(/\*+\d?|^\d{1,3}\) /g, ' ')
    .replace(TRANSLATION, '')
    .replace(/\s+/g, ' ')
    .replace(/^[^a-z0-9]+|[ '`^+#_~:.)\]-]{1,9}$/g, '')
    .replace(/ ?[/\\] ?/g, '/');
}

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

export function byEntry(name: string, lexicon: Lexicon): Identity | null {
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

function byRemark({ remarks }: Bracketed, lexicon: Lexicon): Identity | null {
  for (const remark of remarks) {
    const identity = byEntry(plainName(remark), lexicon);
    if (identity) return identity;
  }
  return null;
}

/** `Vitamin C (Ascorbyl Glucoside)` and `BHA (Salicylic Acid)` give the nickname first. */
const NICKNAME = /^(?:(?:pro-?)?vit(?:amine?|\.)? [a-k]\d{0,2}|[abp]ha)$/;

/** What one whole name stands for, given its plain form and its brackets. Nothing matches by substring. */
export function identify(name: string, bracketed: Bracketed, lexicon: Lexicon): Identity | null {
  const bare = name.replace(QUALIFIERS, '');
  const identity =
    (NICKNAME.test(bare) ? byRemark(bracketed, lexicon) : null) ??
    byEntry(name, lexicon) ??
    (bare === name ? null : byEntry(bare, lexicon)) ??
    byFamily(bare) ??
    byTranslatedFamily(bare, lexicon) ??
    byColourIndex(name);
  if (identity) return identity;
  // A trade name may have the real one after it, but in `Poly (Lactic Acid)` the brackets hold only a part.
  const isTradeName = bracketed.endsInRemark && !/\b(?:poly|bis|tris)$/.test(name) && !isProse(name);
  const isOtherScript = name === '' && hasLetters(bracketed.outer);
  return isTradeName || isOtherScript ? byRemark(bracketed, lexicon) : null;
}
