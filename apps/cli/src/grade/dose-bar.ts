import type { GradeItem } from '@skingrade/core';

const CELLS = 33;

/** A log scale with the effective range as a double line, the likely range in brackets and the dose as a dot. */
export function doseBar({ estimatedPercent, range, thresholds }: GradeItem): string {
  const from = thresholds.effectiveMin / 20;
  const to = thresholds.effectiveMax * 5;
  const cellOf = (percent: number) =>
    Math.round(((CELLS - 1) * Math.log(Math.min(Math.max(percent, from), to) / from)) / Math.log(to / from));

  const start = cellOf(thresholds.effectiveMin);
  const cells = Array<string>(CELLS)
    .fill('─')
    .fill('═', start, cellOf(thresholds.effectiveMax) + 1);
  if (range) {
    cells[cellOf(range[0])] = '(';
    cells[cellOf(range[1])] = ')';
  }
  if (estimatedPercent !== null) cells[cellOf(estimatedPercent)] = '●';
  return cells.join('');
}
