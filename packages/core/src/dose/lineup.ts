import type { Ingredient } from '../label/types';
import { activesById } from '../reference/by-id';
import type { Reference } from '../reference/schema';
import { declaredLevel, type Range } from './habits';
import { priorOf, type Knowledge, type Prior, type Profile } from './knowledge';
import { marksLine } from './line';
import { isKoreanStyle, isShowpiece, isWaterless } from './signs';

/** One ingredient of the ordered list. An active stands once, at its first form. */
export interface Entry {
  ingredient: Ingredient;
  prior: Prior;
  beforeLine: boolean;
  /** Set for an active whose dose is to be estimated from its place. */
  profile: Profile | null;
  /** How many of its forms are listed. */
  forms: number;
  /**
   * How many places earlier an active counts here. The extracts that a formula is built on count as its
   * water, and a formula with no water has more room for the rest.
   */
  headStart: number;
  /** Its declared dose, where that has been ranked with the rest. */
  declared: number | null;
  showpiece: boolean;
  /** Whether it is seldom used above half a percent. */
  trace: boolean;
}

export interface Lineup {
  entries: Entry[];
  korean: boolean;
}

const UNRECOGNISED: Range = [0.001, 2];
/** A formula adds up to 100%. With no water, whatever is used up to `FILLER` percent or more takes its place. */
const FILLER = 3;
const IN_PLACE_OF_WATER: Range = [4, 30];
/** In a list that is unsorted after the line, only this many names past the marker show how high the line stands. */
const PAST_THE_MARKER = 3;
/** The percentage that parts traces from bulk ingredients. */
const TRACE = 0.5;
/** A declared dose ahead of the water is printed apart, as a medicine's is, unless it is at least this. */
const RIVALS_WATER = 20;

/** The ordered list, with what is known of each ingredient's level before its place is considered. */
export function lineupOf(
  ingredients: readonly Ingredient[],
  declared: ReadonlyMap<string, number>,
  line: number,
  reference: Reference,
  knowledge: Knowledge,
): Lineup {
  const korean = isKoreanStyle(ingredients);
  const water = ingredients.findIndex(({ name, position }) => name === 'water' && position !== null);
  const entries: Entry[] = [];
  const actives: Entry[] = [];
  let pastMarker = 0;
  // An extract that stands ahead of the water and of every bulk ingredient is the base, not a trace.
  let pastBase = false;
  const waterless = isWaterless(ingredients, line);
  let headStart = waterless ? 1 : 0;

  for (let index = 0; index < ingredients.length; index++) {
    const ingredient = ingredients[index];
    if (!ingredient || ingredient.position === null) continue;
    const { activeId, substance } = ingredient;
    const firstForm = activeId !== null && actives.find((entry) => entry.ingredient.activeId === activeId);
    if (firstForm) {
      firstForm.forms++;
      continue;
    }

    if (index > line && ++pastMarker > PAST_THE_MARKER && !korean) continue;

    const beforeLine = index < line;
    const stated = activeId === null ? ingredient.percent : (declared.get(activeId) ?? null);
    const ranked =
      stated !== null &&
      stated > 0 &&
      (beforeLine ? index > water || water > line || stated >= RIVALS_WATER : stated <= 1);
    const active = activeId === null ? undefined : activesById(reference).get(activeId);
    const profile = active ? knowledge.profileOf(active) : null;
    const fills = waterless && beforeLine && activeId === null && (substance?.usual[1] ?? 0) >= FILLER;
    const usual = fills ? IN_PLACE_OF_WATER : (profile?.use ?? substance?.usual ?? UNRECOGNISED);
    const showpiece = isShowpiece(ingredient);

    let prior: Prior;
    if (ranked) prior = priorOf(declaredLevel(stated), knowledge.coefficients.outOfOrder);
    else if (stated !== null) prior = knowledge.priorWithin(UNRECOGNISED);
    else if (profile) prior = korean ? profile.korean : profile.elsewhere;
    else prior = knowledge.priorWithin(usual);

    if (showpiece && !pastBase) headStart++;
    const placeCounts =
      profile && stated === null && (korean || beforeLine) && !marksLine(ingredient, reference);
    const entry: Entry = {
      ingredient,
      prior,
      beforeLine,
      profile: placeCounts ? profile : null,
      forms: 1,
      headStart,
      declared: ranked ? stated : null,
      showpiece,
      trace: stated === null && usual[1] <= TRACE && (activeId !== null || (pastBase && index > water)),
    };
    entries.push(entry);
    if (activeId !== null) actives.push(entry);
    else pastBase ||= usual[0] >= TRACE && substance?.role !== 'water';
  }
  return { entries, korean };
}
