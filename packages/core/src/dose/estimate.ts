import type { Dose } from '../grade/schema';
import type { Ingredient, Label } from '../label/types';
import type { Reference } from '../reference/schema';
import { COEFFICIENTS as C } from './coefficients';
import * as explain from './explain';
import { Knowledge, type Profile } from './knowledge';
import { layoutOf, type Layout } from './layout';
import { exp, levelAtMost, LEVELS, log, LOG_LEVELS, quantile, sum, type PerLevel } from './levels';
import { onePercentLine } from './line';
import { neighboursOf, type Neighbour } from './neighbourhood';

const knowledgeByReference = new WeakMap<Reference, Knowledge>();

interface OrderedList {
  ingredients: readonly Ingredient[];
  line: number;
  marker: Ingredient;
  layout: Layout;
  neighbours: Neighbour[];
}

function add(total: PerLevel, values: PerLevel, weight: number): void {
  for (let level = 0; level < total.length; level++)
    total[level] = (total[level] ?? 0) + weight * (values[level] ?? 0);
}

/** How likely each level is for an active, from its habits and the votes of those ahead of it and behind it. */
function chancesOf(
  { index, position }: Neighbour,
  { habits }: Profile,
  { line, layout }: OrderedList,
  ahead: PerLevel,
  behind: PerLevel,
): PerLevel {
  const cap = levelAtMost(Math.min(index >= line ? 1 : 100, 100 / position));
  const behindWeight = index + 1 >= layout.firstTrace ? C.weightAmongTraces : 1;
  const base =
    (layout.manyGlycols ? C.ceilingAmongGlycols : 1) * (layout.anhydrous ? C.ceilingWithoutWater : 1);
  const ceiling = log(C.fifthPlaceCeiling * base) - C.ceilingFall * log(position / 5);
  const scores = LOG_LEVELS.map((logLevel, level) => {
    if ((LEVELS[level] ?? 0) > cap) return -Infinity;
    const votes = (ahead[level] ?? 0) + behindWeight * (behind[level] ?? 0);
    return C.neighbourWeight * votes - C.ceilingFirmness * Math.max(0, logLevel - ceiling) ** 2;
  });
  const top = Math.max(...scores);
  return scores.map((score, level) => exp(score - top) * (habits[level] ?? 0));
}

function excuseOf(
  { index, position }: Neighbour,
  { use, active }: Profile,
  list: OrderedList,
): explain.Excuse | null {
  if (Math.min(use[1], active.irritationMax ?? 100) <= 1) return { kind: 'neverThatHigh' };
  const lower = list.neighbours.find(
    (other) => other.index < index && other.anchor !== null && other.anchor <= 1,
  );
  if (lower) return { kind: 'lowerDoseAhead', ingredient: lower.ingredient };
  const trace = list.layout.firstTrace < index ? list.ingredients[list.layout.firstTrace] : undefined;
  if (trace) return { kind: 'traceAhead', ingredient: trace };
  return position >= C.farDown ? { kind: 'farDown' } : null;
}

function doseOf(listed: Neighbour, profile: Profile, list: OrderedList, chances: PerLevel): Dose {
  const { index, position } = listed;
  const total = sum(chances);
  const excuse = excuseOf(listed, profile, list);
  const floor = index < list.line && !excuse ? 1 : 0;
  const percent = Math.min(
    Math.max(floor, quantile(chances, total, 0.5)),
    profile.use[1],
    profile.active.irritationMax ?? 100,
  );
  const low = Math.min(percent, quantile(chances, total, 0.1));
  const high = Math.max(percent, quantile(chances, total, 0.9));

  let explanation = explain.asTheMarker(position);
  if (index < list.line)
    explanation = explain.beforeTheLine(position, list.marker, percent < 1 ? excuse : null);
  if (index > list.line) explanation = explain.afterTheLine(position, list.marker);
  const confidence = high <= 2 * low ? 'high' : high <= 5 * low ? 'medium' : 'low';
  return { estimatedPercent: percent, range: [low, high], confidence, basis: 'position', explanation };
}

function whyUnknown({ section, position }: Ingredient, { alphabetical }: Label, line: number | null): string {
  if (section === 'mayContain') return explain.UNKNOWN_BECAUSE.mayContain;
  if (alphabetical) return explain.UNKNOWN_BECAUSE.alphabetical;
  if (position === null) return explain.UNKNOWN_BECAUSE.unordered;
  return line === null ? explain.UNKNOWN_BECAUSE.noMarker : explain.UNKNOWN_BECAUSE.noRange;
}

/** The dose of each listed active that has no declared percentage, by its id. */
export function estimateDoses(
  label: Label,
  declared: ReadonlyMap<string, number>,
  reference: Reference,
): Map<string, Dose> {
  const knowledge = knowledgeByReference.get(reference) ?? new Knowledge(reference, C.neighbourSpread);
  knowledgeByReference.set(reference, knowledge);
  const { ingredients } = label;
  const doses = new Map<string, Dose>();
  const line = onePercentLine(label, reference);
  const marker = line === null ? undefined : ingredients[line];

  if (line !== null && marker) {
    const layout = layoutOf(ingredients, line);
    const neighbours = neighboursOf(ingredients, declared, line, layout, knowledge);
    const list = { ingredients, line, marker, layout, neighbours };
    const [ahead, behind] = [new Float64Array(LEVELS.length), new Float64Array(LEVELS.length)];
    for (const { vote, weight } of neighbours) add(behind, vote.behind, weight);
    for (const listed of neighbours) {
      add(behind, listed.vote.behind, -listed.weight);
      const id = listed.ingredient.activeId;
      const profile = id === null || declared.has(id) ? null : knowledge.profileOf(id);
      if (profile)
        doses.set(
          profile.active.id,
          doseOf(listed, profile, list, chancesOf(listed, profile, list, ahead, behind)),
        );
      add(ahead, listed.vote.ahead, listed.weight);
    }
  }

  for (const ingredient of ingredients) {
    const id = ingredient.activeId;
    if (id === null || declared.has(id) || doses.has(id)) continue;
    const explanation = whyUnknown(ingredient, label, line);
    doses.set(id, { estimatedPercent: null, range: null, confidence: 'low', basis: 'unknown', explanation });
  }
  return doses;
}
