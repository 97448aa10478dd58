import { isWater } from '../lexicon';
import { shiftRepair, type Token } from '../names/parts';
import { isRole } from '../text/prose';
import type { Ingredient, Label, Repair } from '../types';
import type { List } from './kits';
import { settlePanel } from './panel';
import type { Block } from './sections';

const FORMULA_CODE = /^\W*[A-Z]{0,4}[ -]?\d{4}\w*$/;

/** In `Aqua / Water / Glycerin`, where slashes part the names too, the second says the first again. */
const translates = ({ part, offset }: Token, previous: Token | undefined): boolean =>
  previous?.offset === offset &&
  part.percent === null &&
  part.identity?.name === previous.part.identity?.name;

/** Whether words take no place in the list: a description, a name's role below it, or what leads up to the first name. */
function isRemark(token: Token, index: number, tokens: readonly Token[]): boolean {
  const { part, gap } = token;
  if (part.isRemark || part.identity)
    return part.isRemark || translates(token, index > 0 ? tokens[index - 1] : undefined);
  if (gap === 'line' && isRole(part.text)) return true;
  if (index > 0) return false;
  const [, second] = tokens;
  return FORMULA_CODE.test(part.text) || (second?.gap === 'space' && isWater(second.part.identity));
}

const withoutRemarks = (block: Block): Block =>
  block.tokens.some(isRemark)
    ? { ...block, tokens: block.tokens.filter((token, index, all) => !isRemark(token, index, all)) }
    : block;

const SHORTEST_ALPHABETICAL = 6;
const SHARE_IN_ORDER = 0.85;

function isAlphabetical(keys: readonly string[]): boolean {
  if (keys.length < SHORTEST_ALPHABETICAL) return false;
  const pairs = keys.length - 1;
  let outOfOrder = 0;
  let previous = '';
  for (const key of keys) {
    const letters = key.charCodeAt(0) <= 57 ? key.replace(/^\d+/, '') : key;
    if (letters < previous && (pairs - ++outOfOrder) / pairs < SHARE_IN_ORDER) return false;
    previous = letters;
  }
  return true;
}

/** Numbers one product's names. Only the main list has positions and markers, as only its order means anything. */
export function labelOf(list: List): Label {
  const ingredients: Ingredient[] = [];
  const repairs: Repair[] = [];
  const keys: string[] = [];
  for (const { section, tokens } of settlePanel(list.map(withoutRemarks))) {
    const ordered = section === 'main';
    // A list that is all in brackets is no blend.
    const allOneBlend = tokens.every(({ part }, index) => index === 0 || part.inBlend);
    for (const token of tokens) {
      const { part, offset } = token;
      const { identity } = part;
      if (ordered && (allOneBlend || !part.inBlend)) keys.push(part.key);
      for (const repair of part.repairs) repairs.push(shiftRepair(repair, offset));
      ingredients.push({
        text: part.text,
        name: identity?.name ?? null,
        substance: identity?.substance ?? null,
        activeId: section === 'mayContain' ? null : (identity?.activeId ?? null),
        markerId: ordered ? (identity?.markerId ?? null) : null,
        position: ordered ? Math.max(1, keys.length) : null,
        section: section === 'highlights' ? 'drugFacts' : section,
        percent: part.percent,
        suggestions: part.suggestions,
        span: [offset + part.start, offset + part.end],
      });
    }
  }
  return { ingredients, repairs, alphabetical: isAlphabetical(keys) };
}
