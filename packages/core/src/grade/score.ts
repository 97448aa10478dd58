import type { EvidenceTier } from '../reference/schema';
import type { Grade, GradeItem, Letter, Status } from './schema';

type Thresholds = GradeItem['thresholds'];

/** Where a dose falls among an active's thresholds. */
export type Level = 'unknown' | 'trace' | 'low' | 'effective' | 'irritating';

const OUTCOMES: Record<Level, { subscore: number; status: Status }> = {
  unknown: { subscore: 50, status: 'unknown' },
  trace: { subscore: 0, status: 'decorative' },
  low: { subscore: 40, status: 'underDosed' },
  effective: { subscore: 100, status: 'working' },
  irritating: { subscore: 70, status: 'working' },
};
export const INSTABILITY_PENALTY = 20;
export const TIER_WEIGHTS: Record<EvidenceTier, number> = { 1: 3, 2: 2, 3: 1 };

/** The lowest score of each letter. */
export const GRADE_BANDS = [
  { letter: 'A', from: 85 },
  { letter: 'B', from: 70 },
  { letter: 'C', from: 55 },
  { letter: 'D', from: 40 },
  { letter: 'F', from: 0 },
] as const;

export function levelOf(percent: number | null, { effectiveMin, irritationMax }: Thresholds): Level {
  if (percent === null) return 'unknown';
  if (percent < effectiveMin / 4) return 'trace';
  if (percent < effectiveMin) return 'low';
  return irritationMax !== null && percent > irritationMax ? 'irritating' : 'effective';
}

export const isIrritating = (item: GradeItem): boolean =>
  levelOf(item.estimatedPercent, item.thresholds) === 'irritating';

export function outcomeOf(level: Level, unstable: boolean): { subscore: number; status: Status } {
  const { subscore, status } = OUTCOMES[level];
  if (!unstable) return { subscore, status };
  return {
    subscore: Math.max(0, subscore - INSTABILITY_PENALTY),
    status: level === 'trace' || level === 'low' ? status : 'unstable',
  };
}

export interface ScoreBreakdown {
  /** `points` is the subscore times the weight. */
  rows: { activeId: string; name: string; subscore: number; weight: number; points: number }[];
  totalPoints: number;
  totalWeight: number;
  /** The points over the weight, rounded half up. */
  score: number;
  letter: Letter;
}

/** How the score adds up. */
export function explainScore({ items }: Pick<Grade, 'items'>): ScoreBreakdown {
  const rows = items.map(({ activeId, name, subscore, weight }) => ({
    activeId,
    name,
    subscore,
    weight,
    points: subscore * weight,
  }));
  const totalPoints = rows.reduce((sum, row) => sum + row.points, 0);
  const totalWeight = rows.reduce((sum, row) => sum + row.weight, 0);
  if (totalWeight === 0) return { rows, totalPoints, totalWeight, score: 0, letter: 'none' };
  const score = Math.round(totalPoints / totalWeight);
  const letter = GRADE_BANDS.find(({ from }) => score >= from)?.letter ?? 'F';
  return { rows, totalPoints, totalWeight, score, letter };
}
