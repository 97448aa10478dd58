import { hasLetters } from '../keys';
import { isDecisive, isWater } from '../lexicon';
import { isGrammar, opensDenial } from '../text/prose';
import type { Part } from './parts';
import type { Word } from './run-on';

/** Some of the words in text that lacks commas, and what they read as. */
export interface Segment {
  first: Word;
  last: Word;
  part: Part;
}

/** A word that makes the name after it into another substance: `Hydroxyethyl Urea`, `Methoxy PEG-7 Ascorbic Acid`. */
const PREFIX = /(?:yl|ylol|ium|o|ed|poly|bis|tris|zinc|copper|silver|ferric|ferrous|p[ep]g-\d+|[-/])$|\//;

/** A word that does so to the name before it: `Kojic Acid Dipalmitate`, `Retinol Free`. */
const SUFFIX =
  /(?:ates?|ides?|amine|polymer|esters?|ether|ferment|filtrate|extract|acids?|complex|conjugate|dimer|hcl|yl)(?:-\d+)?$|^(?:free|frei|alternative|like|derivative|bacteria|[mdt]ea|pca|pg-.*|betaine)$|\//;

/**
 * INCI names a derivative by setting whole names side by side. Each pair is the end of one known name
 * and the whole of the next, where the two together are a single substance.
 */
const DERIVATIVES: readonly (readonly [left: RegExp, right: RegExp])[] = [
  [/./, /^(?:pca|[mdt]ea|betaine|edta|[dr]na|beta-glucan)$/],
  [/./, /^(?:\S+yl|\S+-\d+) ether\b|^(?!jojoba).*esters?$|^(?:dimer \S+|\S+ate[ /]\S+ate)$/],
  [
    /^(?:arginine|lysine|chitosan|silica|gold|silver|pvp|paba|tallow|rosin)$/,
    /oyl |silylate|phosphate|sulfate|^alcohol$|peptide/,
  ],
  [/(?:amine|idine|\d)$/, /^(?:urea|citrulline)$/],
  [/(?:^| )(?:\S*p[ep]g-\d+|sorbeth-\d+|quaternium-\d+)$/, /^(?!phenoxy|parfum|fragrance)/],
  [/peptide-\d+$|hyaluronate$|vulgaris$/, /^(?:\S+ )?\S*peptide-\d+/],
  [/^(?:allantoin|dimethiconol)$/, /panthen|pantothen|acid$|ine$|wax$|biotin|paba/],
  [/\//, /(?:polymer|ferment|filtrate|lysate)\b/],
];

function isDerivative(left: Part, right: Part): boolean {
  const [first, second] = [
    left.text.toLowerCase(),
    right.text.toLowerCase().replace(/\*+$| [\d.,]+ ?%$/, ''),
  ];
  return DERIVATIVES.some(([end, start]) => start.test(second) && end.test(first));
}

/** Beside unknown words, only a long name that a grade can turn on is worth the risk of splitting. */
const standsOut = ({ identity, key }: Part): boolean =>
  identity !== null && isDecisive(identity) && key.length > 7;

/** Whether a known name really ends where the unknown words after it begin. */
function endsBefore(name: Segment, rest: Segment, isFirst: boolean, bare: boolean): boolean {
  const { after, plain } = rest.first;
  if (after === 'amount' || name.part.percent !== null) return true;
  if (opensDenial(rest.part.text)) return true;
  if (SUFFIX.test(plain) && after !== 'link') return false;
  if (rest.part.kind === 'prose') return after !== 'space' || isFirst || bare;
  if (after === 'link' || bare || !hasLetters(rest.part.text)) return true;
  const mayBeItsEnd = rest.last.index - rest.first.index < 2 && SUFFIX.test(rest.last.plain);
  return !mayBeItsEnd && (after !== 'space' || (rest.first !== rest.last && standsOut(name.part)));
}

/** Whether a known name really begins where the unknown words before it end. */
function beginsAfter(rest: Segment, name: Segment, bare: boolean): boolean {
  const { after } = name.first;
  const { identity, percent } = name.part;
  // `Aqua` is no word of prose and ends no name, where `water` is both.
  if (isWater(identity) && /^a/i.test(name.part.text)) return true;
  if (isGrammar(rest.last.plain)) return isWater(identity) && name.part.text.startsWith('Water');
  if (rest.part.kind === 'prose') {
    return after === 'line' || (after !== 'link' && (percent !== null || isWater(identity)));
  }
  if (after === 'link' || after === 'amount' || /^\W*\d{3}/.test(rest.last.plain)) return true;
  if (PREFIX.test(rest.last.plain) || isDerivative(rest.part, name.part)) return false;
  return (
    bare ||
    (after === 'line' && !name.part.text.includes('/')) ||
    (rest.first !== rest.last && standsOut(name.part))
  );
}

/**
 * Whether two neighbouring segments are separate things. Parting a real name could invent an active,
 * so doubt joins them, unless the text is `bare`: a list that has plainly lost all its commas.
 */
export function standApart(left: Segment, right: Segment, isFirst: boolean, bare: boolean): boolean {
  if (left.part.identity && right.part.identity) {
    const { after } = right.first;
    return after === 'link' || after === 'amount' || bare || !isDerivative(left.part, right.part);
  }
  if (left.part.identity) return endsBefore(left, right, isFirst, bare);
  return right.part.identity !== null && beginsAfter(left, right, bare);
}
