import type { Dose } from '../grade/schema';
import type { Ingredient, Label } from '../label/types';
import { activesById } from '../reference/by-id';
import type { Reference } from '../reference/schema';
import { forEachBelief } from './beliefs';
import { boundsOf, highestEstimate, type Bounds } from './bounds';
import { COEFFICIENTS } from './coefficients';
import * as explain from './explain';
import { Knowledge, spreadOf, TRACE_HEADING_LIMIT, type Profile, type Spread } from './knowledge';
import { LEVELS } from './levels';
import { onePercentLine } from './line';
import { lineupOf } from './lineup';

const FITTED = new Knowledge(COEFFICIENTS);

const within = (low: number, value: number, high: number): number => Math.min(Math.max(low, value), high);

/** A limit such as 100/7, rounded down to three decimal places. */
const tidyLimit = (limit: number): number => Math.floor(limit * 1000 + 1e-6) / 1000;

/** What the model believes, brought within what the list allows. */
function doseWithin(
  [tenth, median, ninetieth]: Spread,
  profile: Profile,
  bounds: Pick<Bounds, 'low' | 'high' | 'behind'>,
  explanation: (percent: number) => string,
): Dose {
  const limit = tidyLimit(bounds.high);
  const percent = Math.min(within(bounds.low, median, limit), highestEstimate(profile));
  const low = within(bounds.behind?.percent ?? 0, tenth, percent);
  // The top of a usual range may lie between two levels, as ascorbic acid's 23% does. The lower one stands for it.
  const top = profile.use[1];
  const high = within(
    percent,
    LEVELS.some((level) => level > ninetieth && level <= top) ? ninetieth : top,
    limit,
  );
  return {
    estimatedPercent: percent,
    range: [low, high],
    confidence: high <= 2 * low ? 'high' : high <= 5 * low ? 'medium' : 'low',
    basis: 'position',
    explanation: explanation(percent),
  };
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
  knowledge = FITTED,
): Map<string, Dose> {
  const { ingredients } = label;
  const doses = new Map<string, Dose>();
  const undeclared = ingredients.filter(({ activeId }) => activeId !== null && !declared.has(activeId));
  if (undeclared.length === 0) return doses;
  const line = onePercentLine(label, reference);
  const marker = line === null ? undefined : ingredients[line];
  const least = ingredients.some(({ section }) => section === 'trace') ? TRACE_HEADING_LIMIT : 0;

  if (line !== null && marker) {
    const lineup = lineupOf(ingredients, declared, line, reference, knowledge);
    forEachBelief(lineup, knowledge, ({ entry, profile, weights, total, median }) => {
      const bounds = boundsOf(entry, profile, lineup.entries, least);
      const [tenth, , ninetieth] = spreadOf(weights, total);
      const dose = doseWithin([tenth, median, ninetieth], profile, bounds, (percent) =>
        entry.beforeLine
          ? explain.beforeTheLine(entry.ingredient, marker, percent, bounds)
          : explain.afterTheLine(entry.ingredient, marker),
      );
      doses.set(profile.active.id, dose);
    });
  }

  // The rest stand where order says nothing more: they are markers themselves, or in a list's unsorted part.
  for (const ingredient of undeclared) {
    const { activeId, position, section } = ingredient;
    const active = activeId === null ? undefined : activesById(reference).get(activeId);
    if (!active || doses.has(active.id)) continue;
    const profile = knowledge.profileOf(active);
    let dose: Dose;
    if (profile && section === 'trace') {
      const bounds = { low: 0, high: TRACE_HEADING_LIMIT, behind: null };
      dose = doseWithin(profile.amongTraces, profile, bounds, () => explain.AMONG_TRACES);
    } else if (profile && marker && position !== null) {
      const bounds = { low: least, high: Math.min(1, 100 / position), behind: null };
      dose = doseWithin(profile.afterLine, profile, bounds, () => explain.afterTheLine(ingredient, marker));
    } else dose = unknownDose(ingredient, label, line);
    doses.set(active.id, dose);
  }
  return doses;
}
