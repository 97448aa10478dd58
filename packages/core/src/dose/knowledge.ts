import type { Ingredient } from '../label/types';
import type { Active, Reference } from '../reference/schema';
import { habitsOf, typicalUse } from './habits';
import type { PerLevel } from './levels';
import { votesFromChances, votesFromRange, type Votes } from './neighbours';

type Range = readonly [low: number, high: number];

const UNRECOGNISED: Range = [0.005, 1];

/** What is known of an active before its list is read. */
export interface Profile {
  active: Active;
  use: Range;
  habits: PerLevel;
  votes: Votes;
}

/** The tables that estimates share, each worked out when it is first needed. */
export class Knowledge {
  private readonly profiles = new Map<string, Profile | null>();
  private readonly votesByRange = new WeakMap<Range, Votes>();

  constructor(
    private readonly reference: Reference,
    private readonly spread: number,
  ) {}

  /** Null for an active with no known range, such as a prescription retinoid. */
  profileOf(activeId: string): Profile | null {
    let profile = this.profiles.get(activeId);
    if (profile === undefined) {
      const active = this.reference.actives.find(({ id }) => id === activeId);
      const use = active && typicalUse(active);
      const habits = active && use && habitsOf(active, use);
      profile = habits ? { active, use, habits, votes: votesFromChances(habits) } : null;
      this.profiles.set(activeId, profile);
    }
    return profile;
  }

  votesOf({ activeId, substance }: Ingredient, statedPercent: number | null): Votes {
    if (statedPercent) return votesFromRange([statedPercent / 1.5, statedPercent * 1.5], 1);
    const profile = activeId === null ? null : this.profileOf(activeId);
    if (profile) return profile.votes;
    const usual = substance?.usual ?? UNRECOGNISED;
    let votes = this.votesByRange.get(usual);
    if (!votes) this.votesByRange.set(usual, (votes = votesFromRange(usual, this.spread)));
    return votes;
  }
}
