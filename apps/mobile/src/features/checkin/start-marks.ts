import { daysBetween, type Day } from '@skingrade/core';
import type { ProductStart } from '../../data/routine/check-ins';
import { dayCount, type DayRange } from '../../ui/chart/points';
import type { ChartMark } from '../../ui/chart/ScoreChart';
import { formatDay } from '../../ui/routine-format';

/** The most pins that fit side by side on the narrowest phone. */
const PIN_PLACES = 10;

/** Numbers the days on which products were started. Days too close for a pin each share one. */
export function startMarks(
  starts: readonly ProductStart[],
  range: DayRange,
): (ChartMark & { text: string })[] {
  const groups: { first: Day; names: Map<Day, string[]> }[] = [];
  for (const { date, name } of starts) {
    const last = groups.at(-1);
    if (last && daysBetween(last.first, date) < dayCount(range) / PIN_PLACES) {
      last.names.set(date, [...(last.names.get(date) ?? []), name]);
    } else {
      groups.push({ first: date, names: new Map([[date, [name]]]) });
    }
  }
  return groups.map(({ names }, index) => ({
    pin: String(index + 1),
    dates: [...names.keys()],
    text: [...names].map(([date, some]) => `${formatDay(date)}: ${some.join(', ')}`).join('\n'),
  }));
}
