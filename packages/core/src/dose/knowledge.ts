import type { Active } from '../reference/schema';
import type { Coefficients } from './coefficients';
import { activeHabits, neighbourHabits, suitability, typicalUse, type Range } from './habits';
import { levelReaching, LEVELS, ONE_PERCENT, sum, type PerLevel } from './levels';

/** An ingredient's chance of each level, and the odds that it is at 1% or less and stands out of order. */
export interface Prior {
  chances: PerLevel;
  outOfOrder: number;
}

/** The 10th, 50th and 90th percentiles of a dose. */
export type Spread = readonly [low: number, median: number, high: number];

/** What is known of an active before its list is read. */
export interface Profile {
  active: Active;
  use: Range;
  /** The odds that it stands out of order, given that it is at 1% or less. */
  moves: number;
  korean: Prior;
  elsewhere: Prior;
  /** Its dose where all that is known is that it stands after the line, or among the traces. */
  afterLine: Spread;
  amongTraces: Spread;
}

/** An active that is used below this percentage is too slight to be felt in the formula. */
const MICRO_DOSE = 0.1;
/** A Chinese label lists whatever is at or under this percentage apart, under a heading. */
export const TRACE_HEADING_LIMIT = 0.1;
/** A rank well down a list. */
const IN_THE_TAIL = 25;

export const priorOf = (chances: PerLevel, moves: number): Prior => ({
  chances,
  outOfOrder: moves * sum(chances, ONE_PERCENT),
});

export const spreadOf = (weights: PerLevel, total = sum(weights)): Spread => [
  levelReaching(weights, 0.1 * total),
  levelReaching(weights, 0.5 * total),
  levelReaching(weights, 0.9 * total),
];

/** The tables that estimates share, each worked out when it is first needed. */
export class Knowledge {
  private readonly profiles = new WeakMap<Active, Profile | null>();
  private readonly priors = new Map<Range, Prior>();
  private readonly places: (PerLevel | undefined)[] = [];

  constructor(readonly coefficients: Coefficients) {}

  /** Null for an active with no known range, such as a prescription retinoid. */
  profileOf(active: Active): Profile | null {
    let profile = this.profiles.get(active);
    if (profile === undefined) this.profiles.set(active, (profile = this.describe(active)));
    return profile;
  }

  /** For one of the vocabulary's ranges, which are few and never change. */
  priorWithin(usual: Range): Prior {
    let prior = this.priors.get(usual);
    if (!prior) {
      prior = priorOf(neighbourHabits(usual, this.coefficients), this.coefficients.outOfOrder);
      this.priors.set(usual, prior);
    }
    return prior;
  }

  suitability(rank: number, beforeLine: boolean, korean: boolean): PerLevel {
    const place = 4 * rank + (beforeLine ? 2 : 0) + (korean ? 1 : 0);
    return (this.places[place] ??= suitability(rank, beforeLine, korean, this.coefficients));
  }

  private describe(active: Active): Profile | null {
    const C = this.coefficients;
    const use = typicalUse(active);
    if (!use) return null;
    const moves = use[0] < MICRO_DOSE ? C.microActiveOutOfOrder : C.activeOutOfOrder;
    const habits = activeHabits(active, use, C);
    const tail = this.suitability(IN_THE_TAIL, false, false);
    const upTo = (limit: number): Spread =>
      spreadOf(
        habits.elsewhere.map((chance, at) => ((LEVELS[at] ?? 0) > limit ? 0 : chance * (tail[at] ?? 0))),
      );
    return {
      active,
      use,
      moves,
      korean: priorOf(habits.korean, moves),
      elsewhere: priorOf(habits.elsewhere, moves),
      afterLine: upTo(1),
      amongTraces: upTo(TRACE_HEADING_LIMIT),
    };
  }
}
