/**
 * The doses that an estimate chooses among, in percent. They are the round figures that formulators use,
 * and choosing one of them keeps the last digits of a platform's `Math.exp` and `Math.log` out of a grade.
 */
// prettier-ignore
export const LEVELS: readonly number[] = [
  0.0000001, 0.000001, 0.00001, 0.00003, 0.0001, 0.0003, 0.0005, 0.001, 0.002, 0.003, 0.005, 0.01, 0.02, 0.03,
  0.04, 0.05, 0.075, 0.1, 0.15, 0.2, 0.3, 0.5, 0.7, 1, 1.5, 2, 3, 4, 5, 7, 10, 15, 20, 30, 60,
];

/** Indexes into `LEVELS`. */
export const ONE_PERCENT = LEVELS.indexOf(1);
export const TOP = LEVELS.length - 1;

/** One number for each of the levels. */
export type PerLevel = Float64Array;

/** Single precision, in which every platform's result is the same. */
export const log = (value: number): number => Math.fround(Math.log(value));
export const exp = (value: number): number => Math.fround(Math.exp(value));

export const LOG_LEVELS: PerLevel = Float64Array.from(LEVELS, log);

/** How much of the log scale each level stands for: half the way to each of its neighbours. */
const WIDTHS = LOG_LEVELS.map(
  (level, index) => ((LOG_LEVELS[index + 1] ?? level + 0.7) - (LOG_LEVELS[index - 1] ?? level - 2.3)) / 2,
);

/** The total of the weights up to and including the level at index `top`. */
export function sum(weights: PerLevel, top = TOP): number {
  let total = 0;
  for (let level = 0; level <= top; level++) total += weights[level] ?? 0;
  return total;
}

/** The chance of each level under a curve over the log of the dose. */
export function chancesUnder(curve: (logLevel: number) => number): PerLevel {
  const chances = LOG_LEVELS.map((logLevel, level) => (WIDTHS[level] ?? 0) * curve(logLevel));
  const total = sum(chances);
  return total > 0 ? chances.map((chance) => chance / total) : chances;
}

/** Several sets of chances, each with its odds, as one. */
export function mixed(...parts: (readonly [odds: number, chances: PerLevel])[]): PerLevel {
  const mixture = new Float64Array(LEVELS.length);
  const total = parts.reduce((all, [odds]) => all + odds, 0);
  for (const [odds, chances] of parts)
    for (let level = 0; level <= TOP; level++)
      mixture[level] = (mixture[level] ?? 0) + (odds / total) * (chances[level] ?? 0);
  return mixture;
}

/** The level at which the weights, added up from the lowest, reach `reach`. */
export function levelReaching(weights: PerLevel, reach: number): number {
  let level = 0;
  for (let reached = weights[0] ?? 0; reached < reach && level < TOP;) reached += weights[++level] ?? 0;
  return LEVELS[level] ?? 0;
}
