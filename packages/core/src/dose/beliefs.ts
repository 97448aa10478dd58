import type { Knowledge, Profile } from './knowledge';
import { levelReaching, type PerLevel } from './levels';
import type { Entry, Lineup } from './lineup';
import { ascend, descend, LIST_END, LIST_START, newRow, weigh, type Placing } from './order';

/** What the whole list says of one active's level. */
export interface Belief {
  entry: Entry;
  profile: Profile;
  /** The weight of each level where it stands. The row is used again for the next active. */
  weights: PerLevel;
  total: number;
  /** The highest median that it would have here or anywhere later, so that earlier is never less. */
  median: number;
}

const [ahead, aheadOfLater, weights, laterWeights] = [newRow(), newRow(), newRow(), newRow()];
/** For each index, how well each state fits the entries after it. */
const behindRows: PerLevel[] = [];

function behindOf(entries: readonly Entry[], index: number): PerLevel {
  return index === entries.length - 1 ? LIST_END : (behindRows[index] ??= newRow());
}

/** The active at `own`, as if it had moved to `index`, past the entries between them. */
function placingOf(own: number, index: number, { entries, korean }: Lineup, knowledge: Knowledge): Placing {
  const { amongShowpieces } = knowledge.coefficients;
  const [active, there] = [entries[own], entries[index]];
  const previous = index === own ? entries[index - 1] : there;
  const beforeLine = there?.beforeLine ?? false;
  const rank = Math.max(Math.min(2, index + 1), index + 1 - (there?.headStart ?? 0));
  return {
    ahead: index === own ? ahead : aheadOfLater,
    behind: behindOf(entries, index),
    habits: active?.prior.chances ?? LIST_END,
    suitability: knowledge.suitability(rank, beforeLine, korean),
    moves:
      (active?.profile?.moves ?? 0) *
      (active?.forms ?? 1) *
      (previous?.showpiece ? amongShowpieces : 1) *
      (entries[index + 1]?.showpiece ? amongShowpieces : 1),
    beforeLine,
  };
}

function highestLaterMedian(own: number, from: number, most: number, lineup: Lineup, knowledge: Knowledge) {
  const { tie } = knowledge.coefficients;
  let median = from;
  aheadOfLater.set(ahead);
  for (let index = own + 1; median < most; index++) {
    const passed = lineup.entries[index];
    if (!passed || (!passed.beforeLine && (median >= 1 || !lineup.korean))) break;
    descend(aheadOfLater, passed, tie);
    const total = weigh(placingOf(own, index, lineup, knowledge), knowledge.coefficients, laterWeights);
    median = Math.max(median, levelReaching(laterWeights, total / 2));
  }
  return median;
}

/** Passes on a belief for each active that is to be estimated from its place, in list order. */
export function forEachBelief(lineup: Lineup, knowledge: Knowledge, take: (belief: Belief) => void): void {
  const { entries, korean } = lineup;
  const { tie } = knowledge.coefficients;
  const first = entries.findIndex(({ profile }) => profile !== null);
  if (first < 0) return;

  let last = -1;
  for (let index = entries.length - 1; index >= first; index--) {
    const entry = entries[index];
    if (entry?.profile && last < 0) last = index;
    if (entry && index > first) ascend(behindOf(entries, index), entry, tie, behindOf(entries, index - 1));
  }

  ahead.set(LIST_START);
  for (let index = 0; index <= last; index++) {
    const entry = entries[index];
    if (!entry) return;
    const { profile } = entry;
    if (profile) {
      const total = weigh(placingOf(index, index, lineup, knowledge), knowledge.coefficients, weights);
      const here = Math.max(levelReaching(weights, total / 2), korean ? 0 : profile.afterLine[1]);
      const median = highestLaterMedian(index, here, profile.use[1], lineup, knowledge);
      take({ entry, profile, weights, total, median });
    }
    descend(ahead, entry, tie);
  }
}
