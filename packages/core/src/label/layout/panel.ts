import { isSame, type Token } from '../names/parts';
import type { Block } from './sections';

/** The drugs that a US Drug Facts panel prints with their strength, ahead of the list and outside its order. */
const PANEL_DRUGS =
  /^(?:salicylicacid|benzoylperoxide|sul(?:f|ph)ur|adapalene|tretinoin|tazarotene|colloidaloatmeal|resorcinol|hydroquinone|hydrocortisone|zincoxide|titaniumdioxide|avobenzone|homosalate|octinoxate|octisalate|octocr[iy]lene|oxybenzone|ensulizole|ecamsule|meradimate)/;

const isPanelDrug = ({ part }: Token): boolean => part.percent !== null && PANEL_DRUGS.test(part.key);

/** Retailers drop the panel's headings, which leaves its drugs at one end of the list. */
function splitPanel(block: Block): Block[] {
  const { tokens } = block;
  let [from, to] = [0, tokens.length];
  for (let token = tokens[from]; token && isPanelDrug(token); token = tokens[from]) from++;
  for (let token = tokens[to - 1]; to > from && token && isPanelDrug(token); token = tokens[to - 1]) to--;
  if (from === 0 && to === tokens.length) return [block];
  return [
    { ...block, section: 'drugFacts', tokens: tokens.slice(0, from) },
    { ...block, tokens: tokens.slice(from, to) },
    { ...block, section: 'drugFacts', tokens: tokens.slice(to) },
  ];
}

/** Gives a mention's amount to the same name in the list, and says whether the list has that name. */
function foldInto(lists: readonly Block[], { part: mention }: Token): boolean {
  for (const { tokens } of lists) {
    const token = tokens.find(({ part }) => isSame(part, mention));
    if (!token) continue;
    token.part = { ...token.part, percent: token.part.percent ?? mention.percent };
    return true;
  }
  return false;
}

/**
 * Settles what stands outside one product's order. A panel's drugs stay apart. Any other name that is picked
 * out is read where the list has it, with its amount, and a mere mention adds no active that the list lacks.
 */
export function settlePanel(blocks: readonly Block[]): Block[] {
  const lists = blocks.filter(({ section }) => section === 'main');
  const settled: Block[] = [];
  let beforeList = true;
  for (const block of blocks) {
    if (block.section === 'main') {
      beforeList = false;
      settled.push(...splitPanel(block));
    } else if (block.section === 'drugFacts' || block.section === 'highlights') {
      const isPanel = block.section === 'drugFacts';
      const stays = (token: Token): boolean =>
        (isPanel && isPanelDrug(token)) ||
        (!foldInto(lists, token) &&
          (isPanel || (beforeList && (isPanelDrug(token) || !token.part.identity?.activeId))));
      settled.push({ ...block, section: 'drugFacts', tokens: block.tokens.filter(stays) });
    } else settled.push(block);
  }
  return settled;
}
