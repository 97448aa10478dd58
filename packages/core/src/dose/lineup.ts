import type { Ingredient } from '../label/types';
import { activesById } from '../reference/by-id';
import type { Reference } from '../reference/schema';
import type { Role } from '../vocabulary/types';
import { declaredLevel, type Range } from './habits';
import { priorOf, type Knowledge, type Prior, type Profile } from './knowledge';
import { marksLine } from './line';

/** One ingredient of the ordered list. An active stands once, at its first form. */
export interface Entry {
  ingredient: Ingredient;
  prior: Prior;
  beforeLine: boolean;
  /** Set for an active whose dose is to be estimated from its place. */
  profile: Profile | null;
  /** How many of its forms are listed. */
  forms: number;
  /** How many extracts, up to here, are the liquid that the formula is built on. They count as its water. */
  bases: number;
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
/** In a list that is unsorted after the line, only this many names past the marker show how high the line stands. */
const PAST_THE_MARKER = 3;
const TRACE = 0.5;
/** A declared dose ahead of the water is printed apart, as a medicine's is, unless it is at least this. */
const RIVALS_WATER = 20;

/** What makers like to show early whatever its level, and what suppliers sell as blends of many names. */
const SHOWPIECES: ReadonlySet<Role> = new Set<Role>([
  'extract',
  'ferment',
  'plant water',
  'oil',
  'peptide',
  'protein',
  'amino acid',
  'lipid',
  'vitamin',
  'skin conditioner',
  'antioxidant',
]);

/** Names that mark a formula as built the Korean way (1) or the Western way (-1). */
const STYLE: ReadonlyMap<string | null, number> = new Map(
  Object.entries({
    '1,2-hexanediol': 1,
    'dipropylene glycol': 1,
    tromethamine: 1,
    adenosine: 1,
    'polyglyceryl-10 laurate': 1,
    'hydrogenated lecithin': 1,
    phenoxyethanol: -1,
    'sodium benzoate': -1,
    'potassium sorbate': -1,
    'sodium hydroxide': -1,
  }),
);

/** Korean makers keep to descending order below 1% too, and declare more token amounts. */
function isKoreanStyle(ingredients: readonly Ingredient[]): boolean {
  let balance = 0;
  for (const { name } of ingredients) balance += STYLE.get(name) ?? 0;
  return balance > 0;
}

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
  // An extract that stands ahead of the water and of every bulk ingredient is the base, not a trace.
  let pastBase = false;
  let bases = 0;

  for (let index = 0; index < ingredients.length; index++) {
    const ingredient = ingredients[index];
    if (!ingredient || ingredient.position === null) continue;
    const { activeId, substance } = ingredient;
    const firstForm = activeId !== null && actives.find((entry) => entry.ingredient.activeId === activeId);
    if (firstForm) {
      firstForm.forms++;
      continue;
    }

    if (index > line + PAST_THE_MARKER && !korean) continue;

    const beforeLine = index < line;
    const stated = activeId === null ? ingredient.percent : (declared.get(activeId) ?? null);
    const ranked =
      stated !== null &&
      stated > 0 &&
      (beforeLine ? index > water || water > line || stated >= RIVALS_WATER : stated <= 1);
    const active = activeId === null ? undefined : activesById(reference).get(activeId);
    const profile = active ? knowledge.profileOf(active) : null;
    const usual = profile?.use ?? substance?.usual ?? UNRECOGNISED;
    const showpiece = activeId === null && (substance === null || SHOWPIECES.has(substance.role));

    let prior: Prior;
    if (ranked) prior = priorOf(declaredLevel(stated), knowledge.coefficients.outOfOrder);
    else if (stated !== null) prior = knowledge.priorWithin(UNRECOGNISED);
    else if (profile) prior = korean ? profile.korean : profile.elsewhere;
    else prior = knowledge.priorWithin(usual);

    if (showpiece && !pastBase) bases++;
    const entry: Entry = {
      ingredient,
      prior,
      beforeLine,
      profile:
        profile && (korean || beforeLine) && stated === null && !marksLine(ingredient, reference)
          ? profile
          : null,
      forms: 1,
      bases,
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
