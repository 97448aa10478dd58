import type { Active, Reference } from '../reference/schema';
import type { Coefficients } from './coefficients';
import { activeHabits, neighbourHabits, suitability, typicalUse, type Range } from './habits';
import { ONE_PERCENT, sum, type PerLevel } from './levels';

/** An ingredient's chance of each level, and the odds that it is at 1% or less and stands out of order. */
export interface Prior {
  chances: PerLevel;
  outOfOrder: number;
}

/** What is known of an active before its list is read. */
export interface Profile {
  active: Active;
  use: Range;
  /** The odds that it stands out of order, given that it is at 1% or less. */
  moves: number;
  korean: Prior;
  elsewhere: Prior;
}

/** An active that is used below this percentage is too slight to be felt in the formula. */
const MICRO_DOSE = 0.1;

export const priorOf = (chances: PerLevel, moves: number): Prior => ({
  chances,
  outOfOrder: moves * sum(chances, ONE_PERCENT),
});

/** The tables that estimates share, each worked out when it is first needed. */
export class Knowledge {
  private readonly profiles = new Map<string, Profile | null>();
  private readonly priors = new WeakMap<Range, Prior>();
  private readonly places: (PerLevel | undefined)[] = [];

  constructor(
    readonly reference: Reference,
    readonly coefficients: Coefficients,
  ) {}

  /** Null for an active with no known range, such as a prescription retinoid. */
  profileOf(activeId: string): Profile | null {
    let profile = this.profiles.get(activeId);
    if (profile === undefined) this.profiles.set(activeId, (profile = this.describe(activeId)));
    return profile;
  }

  priorWithin(usual: Range): Prior {
    let prior = this.priors.get(usual);
    if (!prior) {
      prior = priorOf(neighbourHabits(usual, this.coefficients), this.coefficients.outOfOrder);
      this.priors.set(usual, prior);
    }
    return prior;
  }

  suitability(rank: number, beforeLine: boolean, korean: boolean): PerLevel {
    return (this.places[4 * rank + (beforeLine ? 2 : 0) + (korean ? 1 : 0)] ??= suitability(
      rank,
      beforeLine,
      korean,
      this.coefficients,
    ));
  }

  private describe(activeId: string): Profile | null {
    const C = this.coefficients;
    const active = this.reference.actives.find(({ id }) => id === activeId);
    const use = active && typicalUse(active);
    if (!use) return null;
    const moves = use[0] < MICRO_DOSE ? C.microActiveOutOfOrder : C.activeOutOfOrder;
    const prior = (korean: boolean) => priorOf(activeHabits(active, use, korean, C), moves);
    return { active, use, moves, korean: prior(true), elsewhere: prior(false) };
  }
}
