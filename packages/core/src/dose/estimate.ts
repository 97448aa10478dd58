import type { Dose } from '../grade/schema';
import { oncePer } from '../label/lexicon';
import type { Ingredient, Label } from '../label/types';
import type { Reference } from '../reference/schema';
import { forEachBelief, type Belief } from './beliefs';
import { boundsOf, highestEstimate, TRACE_HEADING_LIMIT, type Bounds } from './bounds';
import { COEFFICIENTS } from './coefficients';
import * as explain from './explain';
import { Knowledge, type Profile } from './knowledge';
import { levelReaching, LEVELS, sum } from './levels';
import { onePercentLine } from './line';
import { lineupOf } from './lineup';

const knowledgeOf = oncePer((reference: Reference) => new Knowledge(reference, COEFFICIENTS));

const within = (low: number, value: number, high: number): number => Math.min(Math.max(low, value), high);

/** A limit such as 100/7, rounded down to three decimal places. */
const tidyLimit = (limit: number): number => Math.floor(limit * 1000 + 1e-6) / 1000;

/** The median within its bounds, and the range from the 10th to the 90th percentile. */
function doseWithin(
  { profile, weights, total, median }: Omit<Belief, 'entry'>,
  bounds: Pick<Bounds, 'low' | 'high' | 'behind'>,
  explanation: (percent: number) => string,
): Dose {
  const limit = tidyLimit(bounds.high);
  const percent = Math.min(within(bounds.low, median, limit), highestEstimate(profile));
  const low = within(bounds.behind?.percent ?? 0, levelReaching(weights, 0.1 * total), percent);
  const high = within(percent, levelReaching(weights, 0.9 * total), limit);
  const confidence = high <= 2 * low ? 'high' : high <= 5 * low ? 'medium' : 'low';
  return {
    estimatedPercent: percent,
    range: [low, high],
    confidence,
    basis: 'position',
    explanation: explanation(percent),
  };
}

/** For an active of which the list shows only that it is not above `high`. */
function usualDose(profile: Profile, high: number, explanation: string): Dose {
  const weights = profile.elsewhere.chances.map((chance, level) =>
    (LEVELS[level] ?? 0) > high ? 0 : chance,
  );
  const total = sum(weights);
  const median = levelReaching(weights, total / 2);
  return doseWithin({ profile, weights, total, median }, { low: 0, high, behind: null }, () => explanation);
}

function unknownDose({ position }: Ingredient, { alphabetical }: Label, line: number | null): Dose {
  let cause: keyof typeof explain.UNKNOWN_BECAUSE = line === null ? 'noMarker' : 'noRange';
  if (position === null) cause = 'unordered';
  if (alphabetical) cause = 'alphabetical';
  const explanation = explain.UNKNOWN_BECAUSE[cause];
  return { estimatedPercent: null, range: null, confidence: 'low', basis: 'unknown', explanation };
}

/** The dose of each listed active that has no declared percentage, by its id. */
export function estimateDoses(
  label: Label,
  declared: ReadonlyMap<string, number>,
  reference: Reference,
  knowledge = knowledgeOf(reference),
): Map<string, Dose> {
  const { ingredients } = label;
  const doses = new Map<string, Dose>();
  if (ingredients.every(({ activeId }) => activeId === null || declared.has(activeId))) return doses;
  const line = onePercentLine(label, reference);
  const marker = line === null ? undefined : ingredients[line];

  if (line !== null && marker) {
    const lineup = lineupOf(ingredients, declared, line, knowledge);
    const hasTraceHeading = ingredients.some(({ section }) => section === 'trace');
    forEachBelief(lineup, knowledge, (belief) => {
      const { entry, profile } = belief;
      const bounds = boundsOf(entry, profile, lineup.entries, hasTraceHeading);
      const dose = doseWithin(belief, bounds, (percent) =>
        entry.beforeLine
          ? explain.beforeTheLine(entry.ingredient, marker, percent, bounds)
          : explain.afterTheLine(entry.ingredient, marker),
      );
      doses.set(profile.active.id, dose);
    });
  }

  for (const ingredient of ingredients) {
    const { activeId, position, section } = ingredient;
    if (activeId === null || declared.has(activeId) || doses.has(activeId)) continue;
    const profile = knowledge.profileOf(activeId);
    let dose: Dose;
    if (profile && section === 'trace') dose = usualDose(profile, TRACE_HEADING_LIMIT, explain.AMONG_TRACES);
    // A marker, such as adenosine, is always at the line or after it, so its place says nothing more.
    else if (profile && marker && position !== null)
      dose = usualDose(profile, Math.min(1, 100 / position), explain.afterTheLine(ingredient, marker));
    else dose = unknownDose(ingredient, label, line);
    doses.set(activeId, dose);
  }
  return doses;
}
