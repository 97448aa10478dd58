import * as v from 'valibot';
import { addMonths, type Day } from '../days';
import type { Letter } from '../grade';

export const FREE_GRADES_PER_MONTH = 3;

export const usageSchema = v.object({
  quotaMonth: v.pipe(v.string(), v.regex(/^\d{4}-\d{2}$/)),
  gradesUsedMonth: v.pipe(v.number(), v.integer(), v.minValue(0)),
  /** Whether this install has had its one full sample report. */
  sampleUsed: v.boolean(),
});
export type Usage = v.InferOutput<typeof usageSchema>;

const monthOf = (day: Day) => day.slice(0, 7);

export const freshUsage = (today: Day): Usage => ({
  quotaMonth: monthOf(today),
  gradesUsedMonth: 0,
  sampleUsed: false,
});

function usageOn(usage: Usage, today: Day): Usage {
  // Flying west over a month's end brings the old month back, which is no new month.
  const running = usage.quotaMonth === monthOf(today) || usage.quotaMonth === monthOf(addMonths(today, 1));
  return running ? usage : { ...freshUsage(today), sampleUsed: usage.sampleUsed };
}

export const gradesLeft = (usage: Usage, today: Day): number =>
  Math.max(0, FREE_GRADES_PER_MONTH - usageOn(usage, today).gradesUsedMonth);

/** The usage once a grade is stored, and whether that grade is the sample report. */
export function spendGrade(usage: Usage, letter: Letter, today: Day): { usage: Usage; sample: boolean } {
  if (letter === 'none') return { usage, sample: false };
  const { quotaMonth, gradesUsedMonth, sampleUsed } = usageOn(usage, today);
  return {
    usage: { quotaMonth, gradesUsedMonth: gradesUsedMonth + 1, sampleUsed: true },
    sample: !sampleUsed,
  };
}

/** The usage after an import, which never gives quota or the sample report back. */
export function mergeUsage(here: Usage, imported: Usage, today: Day): Usage {
  const [ours, theirs] = [usageOn(here, today), usageOn(imported, today)];
  const higher = theirs.gradesUsedMonth > ours.gradesUsedMonth ? theirs : ours;
  return { ...higher, sampleUsed: ours.sampleUsed || theirs.sampleUsed };
}
