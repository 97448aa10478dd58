import type { Ingredient } from '../label/types';
import type { Profile } from './knowledge';
import type { Entry } from './lineup';

/** Why an active that stands before the 1% line may still be under 1%. */
export type Excuse =
  { kind: 'neverThatHigh' | 'farDown' } | { kind: 'lowerDoseAhead' | 'traceAhead'; ingredient: Ingredient };

/** A declared dose that an active stands ahead of or behind. */
export interface Anchor {
  ingredient: Ingredient;
  percent: number;
}

/** What labelling law and arithmetic allow, whatever the model believes. Each only rises as an active moves up. */
export interface Bounds {
  low: number;
  high: number;
  /** The declared doses that set `low` and `high`, where they do. */
  behind: Anchor | null;
  ahead: Anchor | null;
  excuse: Excuse | null;
}

/** From this position on, an active before the line may be under 1% for no other reason. */
const FAR_DOWN = 8;

/** The most that a position can show: any more would be unheard of, or is for a label to state. */
export const highestEstimate = ({ use, active }: Profile): number =>
  Math.min(use[1], active.irritationMax ?? 100);

/** `least` is what the label's own layout promises of everything in its ordered list. */
export function boundsOf(own: Entry, profile: Profile, entries: readonly Entry[], least: number): Bounds {
  const position = own.ingredient.position ?? 1;
  let ahead: Anchor | null = null;
  let behind: Anchor | null = null;
  let trace: Ingredient | null = null;
  let undeclared = 100;
  let passed = false;
  for (const entry of entries) {
    const { ingredient, declared: percent } = entry;
    passed ||= entry === own;
    if (!passed && entry.trace) trace ??= ingredient;
    if (percent === null) continue;
    undeclared -= percent;
    // An extract's figure may include its solvent, and the parts of a blend stand in no order of their own.
    if (entry.showpiece || ingredient.position === position) continue;
    if (!passed && percent < (ahead?.percent ?? Infinity)) ahead = { ingredient, percent };
    if (passed && percent > (behind?.percent ?? 1)) behind = { ingredient, percent };
  }

  let excuse: Excuse | null = null;
  if (highestEstimate(profile) <= 1) excuse = { kind: 'neverThatHigh' };
  else if (ahead && ahead.percent <= 1) excuse = { kind: 'lowerDoseAhead', ingredient: ahead.ingredient };
  else if (trace) excuse = { kind: 'traceAhead', ingredient: trace };
  else if (position >= FAR_DOWN) excuse = { kind: 'farDown' };

  // Order is free from 1% down, so a lower dose ahead shows no more than that.
  const high = Math.min(
    own.beforeLine ? Math.max(1, Math.min(undeclared, ahead?.percent ?? 100)) : 1,
    100 / position,
  );
  const low = Math.max(own.beforeLine && !excuse ? 1 : 0, least, behind?.percent ?? 0);
  return { low: Math.min(low, high), high, behind, ahead, excuse };
}
