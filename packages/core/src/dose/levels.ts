/**
 * The doses that an estimate chooses among, in percent. They are the round figures that formulators use,
 * and choosing one of them keeps the last digits of a platform's `Math.exp` and `Math.log` out of a grade.
 */
// prettier-ignore
export const LEVELS: readonly number[] = [
  0.0000001, 0.000001, 0.00001, 0.00003, 0.0001, 0.0002, 0.0003, 0.0005, 0.001, 0.002, 0.003, 0.005, 0.007,
  0.01, 0.015, 0.02, 0.03, 0.05, 0.07, 0.1, 0.15, 0.2, 0.3, 0.5, 0.7, 1, 1.5, 2, 3, 4, 5, 7, 10, 15, 20, 30,
];

/** One number for each of the levels. */
export type PerLevel = Float64Array;

/** Single precision, in which every platform's logarithm is the same. */
export const log = (value: number): number => Math.fround(Math.log(value));
export const exp = (value: number): number => Math.fround(Math.exp(value));

export const LOG_LEVELS: PerLevel = Float64Array.from(LEVELS, log);

export const sum = (values: PerLevel): number => values.reduce((total, value) => total + value, 0);

/** The highest level that is not above `percent`. */
export function levelAtMost(percent: number): number {
  let index = LEVELS.length - 1;
  while (index > 0 && (LEVELS[index] ?? 0) > percent) index--;
  return LEVELS[index] ?? percent;
}

/** The level at which the weights, added up from the lowest, reach the given share of `total`. */
export function quantile(weights: PerLevel, total: number, share: number): number {
  let index = 0;
  for (let reached = weights[0] ?? 0; reached < share * total && index < weights.length - 1;) {
    reached += weights[++index] ?? 0;
  }
  return LEVELS[index] ?? 0;
}
