import { keyOf } from './keys';
import type { List } from './kits';
import { isSame, shiftRepair, type Token } from './parts';
import { isRole } from './prose';
import type { Ingredient, Label, Repair } from './types';

/** The drugs that a US Drug Facts panel prints with their strength, ahead of the list and outside its order. */
const PANEL_DRUGS =
  /^(?:salicylicacid|benzoylperoxide|sul(?:f|ph)ur|adapalene|colloidaloatmeal|resorcinol|hydroquinone|hydrocortisone|zincoxide|titaniumdioxide|avobenzone|homosalate|octinoxate|octisalate|octocr[iy]lene|oxybenzone|ensulizole|ecamsule|meradimate)/;

const isPanelDrug = ({ part }: Token): boolean =>
  part.percent !== null && PANEL_DRUGS.test(keyOf(part.text.replace(/^[\d.,%\s]+/, '')));

/** Retailers drop the panel's headings, which leaves its drugs at one end of the list. */
function panelAround(tokens: readonly Token[]): Set<Token> | null {
  let [from, to] = [0, tokens.length];
  for (let token = tokens[from]; token && isPanelDrug(token); token = tokens[from]) from++;
  for (let token = tokens[to - 1]; to > from && token && isPanelDrug(token); token = tokens[to - 1]) to--;
  return from === 0 && to === tokens.length ? null : new Set([...tokens.slice(0, from), ...tokens.slice(to)]);
}

const isRemark = ({ part, gap }: Token): boolean =>
  part.isRemark || (gap === 'line' && !part.identity && isRole(part.text));

/**
 * Names picked out above the list, as key or active ingredients, are read where the list itself has them,
 * with the amount that they were given. A Drug Facts panel's drugs stay in their panel.
 */
function withoutMentions(list: List): List {
  if (!list.some(({ section }) => section === 'drugFacts')) return list;
  const blocks = list.map((block) => ({ ...block, tokens: [...block.tokens] }));
  const listed = blocks.filter(({ section }) => section === 'main').map(({ tokens }) => tokens);
  const moveToList = (mention: Token): boolean =>
    listed.some((tokens) => {
      const at = tokens.findIndex(({ part }) => isSame(part, mention.part));
      const token = tokens[at];
      if (token)
        tokens[at] = {
          ...token,
          part: { ...token.part, percent: token.part.percent ?? mention.part.percent },
        };
      return token !== undefined;
    });
  for (const block of blocks) {
    if (block.section === 'drugFacts')
      block.tokens = block.tokens.filter((token) => isPanelDrug(token) || !moveToList(token));
  }
  return blocks;
}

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
  let position = 0;
  for (const block of withoutMentions(list)) {
    const tokens = block.tokens.some(isRemark)
      ? block.tokens.filter((token) => !isRemark(token))
      : block.tokens;
    const panel = block.section === 'main' ? panelAround(tokens) : null;
    // A list that is all in brackets is no blend.
    const allOneBlend = tokens.every(({ part }, index) => index === 0 || part.inBlend);
    for (const token of tokens) {
      const { part, offset } = token;
      const { identity } = part;
      const section = panel?.has(token)
        ? 'drugFacts'
        : block.section === 'highlights'
          ? 'main'
          : block.section;
      const ordered = section === 'main';
      if (ordered && (allOneBlend || !part.inBlend)) {
        position++;
        keys.push(part.key);
      }
      for (const repair of part.repairs) repairs.push(shiftRepair(repair, offset));
      ingredients.push({
        text: part.text,
        name: identity?.name ?? null,
        substance: identity?.substance ?? null,
        activeId: section === 'mayContain' ? null : (identity?.activeId ?? null),
        markerId: ordered ? (identity?.markerId ?? null) : null,
        position: ordered ? Math.max(1, position) : null,
        section,
        percent: part.percent,
        suggestions: part.suggestions,
        span: [offset + part.start, offset + part.end],
      });
    }
  }
  return { ingredients, repairs, alphabetical: isAlphabetical(keys) };
}
