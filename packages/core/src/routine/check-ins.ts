import { addDays, type Day } from '../days';
import type { CheckIn, CheckInForm, SkinScores } from './schema';

/**
 * Saves today's check-in, the only one that can be written, among those from yesterday on. Later ones
 * exist after a flight east to west over the date line, and their streaks follow.
 */
export function recordCheckIn(checkIns: readonly CheckIn[], form: CheckInForm, today: Day): CheckIn[] {
  const saved = checkIns.filter(({ date }) => date < today);
  const later = checkIns.filter(({ date }) => date > today).sort((a, b) => (a.date < b.date ? -1 : 1));
  for (const checkIn of [{ ...form, date: today }, ...later]) {
    const before = saved.find(({ date }) => date === addDays(checkIn.date, -1));
    saved.push({ ...checkIn, streak: checkIn.routineDone ? (before?.streak ?? 0) + 1 : 0 });
  }
  return saved;
}

/** A streak that ran through yesterday stands until today ends. */
export function currentStreak(checkIns: readonly CheckIn[], today: Day): number {
  const yesterday = addDays(today, -1);
  return Math.max(
    0,
    ...checkIns.filter(({ date }) => date === today || date === yesterday).map(({ streak }) => streak),
  );
}

export function meanScore(
  checkIns: readonly SkinScores[],
  score: Exclude<keyof SkinScores, 'date'>,
): number | null {
  return checkIns.length === 0
    ? null
    : checkIns.reduce((sum, checkIn) => sum + checkIn[score], 0) / checkIns.length;
}
