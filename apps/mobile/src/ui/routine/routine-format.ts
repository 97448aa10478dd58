import {
  className,
  CONFLICT_CLASSES,
  counted,
  describeWeekdays,
  localDate,
  runDay,
  standingWeekdays,
  type ProtocolRun,
  weekdayName,
  type Clash,
  type Day,
  type Placement,
  type Schedule,
  type Slot,
  type TitrationPlan,
  type Traits,
  type UseBy,
} from '@skingrade/core';
import { categoryLabel, dotted, formatDate } from '../format';

export const SLOT_LABELS: Record<Slot, string> = { AM: 'Morning', PM: 'Evening' };

/** "Jan 4", in the user's order. */
export const formatDay = (day: Day): string =>
  localDate(day).toLocaleDateString(undefined, { day: 'numeric', month: 'short' });

/** "Monday, Jan 4". */
export const formatWeekday = (day: Day): string => `${weekdayName(day)}, ${formatDay(day)}`;

/** "Serum · Retinoid, Niacinamide", with the classes that can conflict first and never cut. */
export function describeTraits({ category, classes }: Traits): string {
  const strong = CONFLICT_CLASSES.filter((name) => classes.includes(name));
  const shown = [...new Set([...strong, ...classes])].slice(0, Math.max(3, strong.length));
  return dotted(category !== 'other' && categoryLabel(category), shown.map(className).join(', '));
}

function describeDays(days: readonly Schedule[], firstDate: Day): string {
  const weekdays = standingWeekdays(days);
  if (weekdays.length > 0) return describeWeekdays(weekdays);
  const once = days.every(({ from, until }) => from === firstDate && until === firstDate);
  return once ? formatWeekday(firstDate) : `from ${formatWeekday(firstDate)}`;
}

/** "Evening · Mon and Thu". */
export const describeClash = ({ slot, days, firstDate }: Clash): string =>
  dotted(SLOT_LABELS[slot], describeDays(days, firstDate));

/** "Tue and Fri evenings", "every morning". */
export function describeRepeat(slot: Slot, weekdays: readonly number[]): string {
  const time = SLOT_LABELS[slot].toLowerCase();
  return weekdays.length === 7 ? `every ${time}` : `${describeWeekdays(weekdays).replace(/s$/, '')} ${time}s`;
}

/** "Tuesday evening" for one day, and otherwise its repeat. */
export const describePlacement = ({ slot, schedule }: Placement): string =>
  schedule.from === schedule.until
    ? `${weekdayName(schedule.from)} ${SLOT_LABELS[slot].toLowerCase()}`
    : describeRepeat(slot, schedule.weekdays);

/** "3 nights a week · next review Jan 18". */
export function describeTitration({ state, nightsPerWeek, nextStepAt }: TitrationPlan): string {
  const standing = { active: `next review ${formatDay(nextStepAt)}`, paused: 'paused', complete: 'complete' };
  return dotted(`${nightsPerWeek} nights a week`, standing[state]);
}

/** "Finished Jan 31", "Abandoned on day 4, Jan 7". */
export const describeRun = (run: ProtocolRun): string =>
  run.state === 'abandoned'
    ? `Abandoned on day ${runDay(run, run.endsAt)}, ${formatDay(run.endsAt)}`
    : `Finished ${formatDay(run.endsAt)}`;

export function describeUseBy({ status, date, daysLeft }: UseBy): string {
  if (status === 'past') return 'Past its use-by date';
  if (status === 'fresh') return `Use by ${formatDate(localDate(date))}`;
  return daysLeft === 0 ? 'Use by today' : `Use within ${counted(daysLeft, 'day')}`;
}
