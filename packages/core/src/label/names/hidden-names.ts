import { firstWord, fold, lastWord } from '../keys';
import { isDecisive, type Lexicon } from '../lexicon';
import { splitBrackets } from '../text/brackets';
import { restoreCommas } from './lost-commas';
import type { Part, Reading } from './parts';

/** The names of actives and markers run to this many words. */
const EDGE_WORDS = 4;

/** A family rule or a translation can take in a neighbour that lost its comma: `Aqua/Eau Panthenol`. */
function mayHideAnother(text: string, { identity, key }: Part, { spellings, decisive }: Lexicon): boolean {
  if (spellings.has(key)) return false;
  const outer = fold(splitBrackets(text).outer);
  const isLong = /(?:extract|oil)\s+\w+\s+\w|^\s*(?:\S+\s+){10}\S/.test(outer);
  const plain = outer.replace(/[\s*]+/g, ' ').trim();
  if (!isLong && !decisive.firstWords.has(firstWord(plain)) && !decisive.lastWords.has(lastWord(plain)))
    return false;
  const words = outer.match(/[a-z\d]+/g) ?? [];
  if (spellings.get(words.join(''))?.identity === identity) return false;
  if (isLong) return true;
  let [opening, ending] = ['', ''];
  for (let count = 1; count <= EDGE_WORDS && count < words.length; count++) {
    opening += words[count - 1] ?? '';
    ending = (words[words.length - count] ?? '') + ending;
    for (const edge of [spellings.get(opening)?.identity, spellings.get(ending)?.identity]) {
      if (edge && edge.name !== identity?.name && isDecisive(edge)) return true;
    }
  }
  return false;
}

/** The several names in text that was recognised as one, or null if it is one. */
export function hiddenNames(text: string, whole: Part, reading: Reading): Part[] | null {
  const divided = mayHideAnother(text, whole, reading.lexicon) ? restoreCommas(text, reading) : null;
  if (!divided) return null;
  const known = divided.flatMap(({ identity }) => identity ?? []);
  const revealsMore = known.some(
    (identity) => identity.name !== whole.identity?.name && isDecisive(identity),
  );
  return revealsMore || (known.length === divided.length && !text.includes('/')) ? divided : null;
}
