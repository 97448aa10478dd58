import type { Coefficients } from './coefficients';
import { LEVELS, ONE_PERCENT, TOP, type PerLevel } from './levels';
import type { Entry } from './lineup';

/*
 * What the order of a list says, as a hidden Markov chain. Its state between two ingredients is the level of
 * the last one that stood in order. The next either stands in order too, at or below that level, or is at 1%
 * or less and stands out of order, which shows that the list has come down to 1%.
 *
 * These loops run for each ingredient of each list, so they write into rows that the caller owns. They only
 * add, multiply and divide, which every platform does alike.
 */

export const newRow = (): PerLevel => new Float64Array(LEVELS.length);

/** The state before the first ingredient, which nothing limits. */
export const LIST_START = newRow().fill(1, TOP);
/** After the last ingredient, any state fits. */
export const LIST_END = newRow().fill(1);

/** Turns the chance of each state before an ingredient into the chance of each after it. */
export function descend(states: PerLevel, { prior, beforeLine }: Entry, tie: number): void {
  const { chances, outOfOrder } = prior;
  let above = 0;
  for (let level = TOP; level > ONE_PERCENT; level--) {
    const here = states[level] ?? 0;
    states[level] = beforeLine ? (chances[level] ?? 0) * (above + tie * here) : 0;
    above += here;
  }
  const comeDown = outOfOrder * above;
  for (let level = ONE_PERCENT; level >= 0; level--) {
    const here = states[level] ?? 0;
    states[level] = (chances[level] ?? 0) * (above + tie * here) + outOfOrder * here;
    above += here;
  }
  states[ONE_PERCENT] = (states[ONE_PERCENT] ?? 0) + comeDown;
  if (above < FAINT) amplify(states);
}

/** How well each state before an ingredient fits the rest of the list, from how well each after it does. */
export function ascend(after: PerLevel, { prior, beforeLine }: Entry, tie: number, before: PerLevel): void {
  const { chances, outOfOrder } = prior;
  const comeDown = outOfOrder * (after[ONE_PERCENT] ?? 0);
  let below = 0;
  for (let level = 0; level <= ONE_PERCENT; level++) {
    const fit = after[level] ?? 0;
    const here = (chances[level] ?? 0) * fit;
    before[level] = below + tie * here + outOfOrder * fit;
    below += here;
  }
  for (let level = ONE_PERCENT + 1; level <= TOP; level++) {
    const here = beforeLine ? (chances[level] ?? 0) * (after[level] ?? 0) : 0;
    before[level] = below + tie * here + comeDown;
    below += here;
  }
  if (below < FAINT) amplify(before);
}

/** Only the ratios within a row matter. Without this, a long list's would sink to zero. */
const FAINT = 1e-60;
function amplify(row: PerLevel): void {
  for (let level = 0; level <= TOP; level++) row[level] = (row[level] ?? 0) / FAINT;
}

/** An active in one gap of the list. */
export interface Placing {
  /** From `descend`, over the ingredients ahead of the gap. */
  ahead: PerLevel;
  /** From `ascend`, over those behind it. */
  behind: PerLevel;
  habits: PerLevel;
  suitability: PerLevel;
  /** The odds that it stands out of order there, given that it is at 1% or less. */
  moves: number;
  beforeLine: boolean;
}

/** Writes the weight of each level for an active so placed, and returns their total. */
export function weigh(placing: Placing, { tie, heldBack }: Coefficients, weights: PerLevel): number {
  const { ahead, behind, habits, suitability, moves, beforeLine } = placing;
  let above = 0;
  let total = 0;
  for (let level = TOP; level > ONE_PERCENT; level--) {
    const here = ahead[level] ?? 0;
    const inOrder = beforeLine ? (above + tie * here) * (behind[level] ?? 0) : 0;
    total += weights[level] = inOrder * (habits[level] ?? 0) * (suitability[level] ?? 0);
    above += here;
  }

  // How well the list fits without the active: in all, and where it has not yet come down past a level.
  let higher = above * (behind[ONE_PERCENT] ?? 0);
  let without = higher;
  for (let level = 0; level <= ONE_PERCENT; level++) without += (ahead[level] ?? 0) * (behind[level] ?? 0);
  for (let level = ONE_PERCENT; level >= 0; level--) {
    const here = ahead[level] ?? 0;
    const fit = behind[level] ?? 0;
    higher += here * fit;
    const either = (above + tie * here) * fit + moves * (heldBack * without + (1 - heldBack) * higher);
    total += weights[level] = either * (habits[level] ?? 0) * (suitability[level] ?? 0);
    above += here;
  }
  return total;
}
