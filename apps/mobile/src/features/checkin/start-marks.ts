import { daysBetween, type Day } from '@skingrade/core';
import type { ProductStart } from '../../data/routine/check-ins';
import { dayCount, type DayRange } from '../../ui/chart/points';

export interface StartMark {
  pin: string;
  dates: Day[];
  starts: ProductStart[];
}

/** The most pins that fit side by side on the narrowest phone. */
const PIN_PLACES = 10;

/** Numbers the days on which products were started. Days too close for a pin each share one. */
export function startMarks(starts: readonly ProductStart[], range: DayRange): StartMark[] {
  const pinDays = dayCount(range) / PIN_PLACES;
  const groups: [ProductStart, ...ProductStart[]][] = [];
  for (const start of starts) {
    const last = groups.at(-1);
    if (last && daysBetween(last[0].date, start.date) < pinDays) last.push(start);
    else groups.push([start]);
  }
  return groups.map((group, index) => ({
    pin: String(index + 1),
    dates: [...new Set(group.map(({ date }) => date))],
    starts: group,
  }));
}
