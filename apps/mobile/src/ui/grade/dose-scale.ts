import type { GradeItem } from '@skingrade/core';

export type Dosed = Pick<GradeItem, 'estimatedPercent' | 'range' | 'thresholds'>;

/** A log scale in whole powers of ten that holds every dose given, with room around the effective range. */
export function doseScale(items: readonly Dosed[]) {
  const values = items.flatMap(({ estimatedPercent, range, thresholds }) => [
    thresholds.effectiveMin / 4,
    thresholds.effectiveMax * 1.5,
    estimatedPercent ?? thresholds.effectiveMin,
    ...(range ?? []),
  ]);
  const high = Math.min(2, Math.ceil(Math.log10(Math.max(...values))));
  // A dose of parts per billion would squeeze the range out of sight, so it rests on the left end.
  const low = Math.max(high - 5, Math.floor(Math.log10(Math.min(...values))));
  return {
    ticks: Array.from({ length: high - low + 1 }, (_, step) => Number(`1e${low + step}`)),
    /** From 0 at the left end to 100 at the right. */
    place: (percent: number) => 100 * Math.min(1, Math.max(0, (Math.log10(percent) - low) / (high - low))),
  };
}
