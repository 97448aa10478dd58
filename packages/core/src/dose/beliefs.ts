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

/** Western makers keep little order after the line. They declare too few doses there to fit this to. */
const WESTERN_TAIL_DISORDER = 20;

const behindRows: PerLevel[] = [];
const [ahead, aheadOfLater, weights, laterWeights] = [newRow(), newRow(), newRow(), newRow()];

/** Passes on a belief for each active that is to be estimated, in list order. */
export function forEachBelief(
  { entries, korean }: Lineup,
  knowledge: Knowledge,
  take: (belief: Belief) => void,
): void {
  const { tie, amongShowpieces } = knowledge.coefficients;
  let waiting = 0;
  for (const { profile } of entries) if (profile) waiting++;
  if (waiting === 0) return;

  const behindOf = (index: number): PerLevel =>
    index === entries.length - 1 ? LIST_END : (behindRows[index] ??= newRow());
  for (let index = entries.length - 1, left = waiting; left > 0; index--) {
    const entry = entries[index];
    if (entry?.profile) left--;
    if (entry && left > 0) ascend(behindOf(index), entry, tie, behindOf(index - 1));
  }

  /** Weighs an active that follows `previous` and has taken the place at `index`. */
  const place = (
    placing: Placing,
    moves: number,
    index: number,
    previous: Entry | undefined,
    into: PerLevel,
  ) => {
    placing.behind = behindOf(index);
    const rank = Math.max(Math.min(2, index + 1), index + 1 - (entries[index]?.bases ?? 0));
    placing.suitability = knowledge.suitability(rank, placing.beforeLine, korean);
    placing.moves =
      moves *
      (previous?.showpiece ? amongShowpieces : 1) *
      (entries[index + 1]?.showpiece ? amongShowpieces : 1) *
      (placing.beforeLine || korean ? 1 : WESTERN_TAIL_DISORDER);
    return weigh(placing, tie, into);
  };

  ahead.set(LIST_START);
  for (let index = 0; waiting > 0; index++) {
    const entry = entries[index];
    if (!entry) break;
    const { profile, beforeLine, prior, forms } = entry;
    if (profile) {
      waiting--;
      const moves = profile.moves * forms;
      const habits = prior.chances;
      const placing = { ahead, behind: LIST_END, habits, suitability: LIST_END, moves, beforeLine };
      const total = place(placing, moves, index, entries[index - 1], weights);
      let median = levelReaching(weights, total / 2);

      placing.ahead = aheadOfLater;
      aheadOfLater.set(ahead);
      for (let later = index + 1; median < profile.use[1]; later++) {
        const passed = entries[later];
        if (!passed || (median >= 1 && !passed.beforeLine)) break;
        descend(aheadOfLater, passed, tie);
        placing.beforeLine = passed.beforeLine;
        const laterTotal = place(placing, moves, later, passed, laterWeights);
        median = Math.max(median, levelReaching(laterWeights, laterTotal / 2));
      }
      take({ entry, profile, weights, total, median });
    }
    descend(ahead, entry, tie);
  }
}
