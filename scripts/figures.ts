export interface Figure {
  what: string;
  measured: string;
  baseline?: string;
  /** The measured figure against the baseline, such as `3.2x`. */
  ratio?: string;
  target?: { text: string; met: boolean };
}

/** Prints a benchmark's or an evaluation's results. A missed target is reported, not thrown. */
export function printFigures(figures: Figure[]): void {
  for (const { what, measured, baseline, ratio, target } of figures) {
    const notes = [
      baseline && `baseline ${baseline}`,
      ratio && `ratio ${ratio}`,
      target && `target ${target.text}: ${target.met ? 'met' : 'MISSED'}`,
    ];
    console.log([`- ${what}: ${measured}`, ...notes.filter(Boolean)].join(' | '));
  }
}

export function percentile(values: readonly number[], share: number): number {
  const sorted = values.toSorted((a, b) => a - b);
  return sorted[Math.max(0, Math.ceil(share * sorted.length) - 1)] ?? NaN;
}
