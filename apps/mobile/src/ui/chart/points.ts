import { daysBetween, meanScore, type Day, type SkinScores } from '@skingrade/core';
import type { ScoreName } from '../routine/scores';

export interface DayRange {
  from: Day;
  until: Day;
}

export interface Point {
  /** Days after the first one of the range. */
  day: number;
  value: number;
  /** Check-ins are missing between this point and the next. */
  gapAfter: boolean;
}

/** The room above a plot, and the height of one point of a score. */
export const PLOT_TOP = 10;
export const SCORE_HEIGHT = 16;

/** Past this many days a day is too narrow to see, and each point is a week's mean. */
const DAILY_LIMIT = 100;

export const dayCount = ({ from, until }: DayRange): number => daysBetween(from, until) + 1;

export const daysPerPoint = (range: DayRange): number => (dayCount(range) > DAILY_LIMIT ? 7 : 1);

/** `checkIns` are in order of date and within the range. */
export function pointsOf(checkIns: readonly SkinScores[], score: ScoreName, range: DayRange): Point[] {
  const span = daysPerPoint(range);
  const groups = new Map<number, SkinScores[]>();
  for (const checkIn of checkIns) {
    const index = Math.floor(daysBetween(range.from, checkIn.date) / span);
    groups.set(index, [...(groups.get(index) ?? []), checkIn]);
  }
  return [...groups].map(([index, group], place) => ({
    day: Math.min(index * span + (span - 1) / 2, dayCount(range) - 1),
    value: meanScore(group, score) ?? 0,
    gapAfter: place < groups.size - 1 && !groups.has(index + 1),
  }));
}
