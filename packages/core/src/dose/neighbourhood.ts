import type { Ingredient } from '../label/types';
import { COEFFICIENTS } from './coefficients';
import type { Knowledge } from './knowledge';
import { isForShow, type Layout } from './layout';
import type { Vote } from './neighbours';

/** An ingredient of the ordered list, as evidence of the level of those around it. */
export interface Neighbour {
  ingredient: Ingredient;
  index: number;
  position: number;
  vote: Vote;
  weight: number;
  /** The declared dose of an active, where it bounds the others. */
  anchor: number | null;
}

/** Whether a declared dose has been ranked with the rest, and not printed apart, as a medicine's is. */
function isRanked(percent: number, index: number, line: number, { water }: Layout): boolean {
  return index < line ? index > water || percent >= 20 : percent <= 1;
}

/** The ordered ingredients that say something of their neighbours. An active appears once, at its first form. */
export function neighboursOf(
  ingredients: readonly Ingredient[],
  declared: ReadonlyMap<string, number>,
  line: number,
  layout: Layout,
  knowledge: Knowledge,
): Neighbour[] {
  const neighbours: Neighbour[] = [];
  const activesSeen = new Set<string>();
  let previousRole;
  for (let index = 0; index < ingredients.length; index++) {
    const ingredient = ingredients[index];
    if (!ingredient || ingredient.position === null) continue;
    const { activeId, position, percent, substance } = ingredient;
    let weight = 1;
    let stated = percent;
    if (activeId !== null) {
      if (activesSeen.has(activeId)) continue;
      activesSeen.add(activeId);
      stated = declared.get(activeId) ?? null;
    } else {
      const role = substance?.role;
      if (isForShow(role))
        weight = index < layout.baseEnd ? 0 : COEFFICIENTS.weightForShow ** (role === previousRole ? 2 : 1);
      previousRole = role;
    }
    if (stated !== null && !isRanked(stated, index, line, layout)) continue;
    const votes = knowledge.votesOf(ingredient, stated);
    const vote = index < line ? votes.beforeLine : votes.afterLine;
    neighbours.push({ ingredient, index, position, vote, weight, anchor: activeId === null ? null : stated });
  }
  return neighbours;
}
