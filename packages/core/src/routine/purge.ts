import { addDays, daysFrom, type Day } from '../days';
import { coversDay, dailyFrom } from './schedule';
import type { SkinScores, TitrationPlan } from './schema';

const PURGE_DAYS = 42;
const REFERRAL_DAYS = 14;
const BREAKOUT_RUN = 5;

/** A referral on some day can rest on check-ins up to this many days before it. */
export const REFERRAL_LOOKBACK_DAYS = REFERRAL_DAYS + BREAKOUT_RUN - 2;

export type PurgeStatus = 'inWindow' | 'windowOver' | 'referral';

export const PURGE_LABELS: Record<PurgeStatus, string> = {
  inWindow: 'In purge window',
  windowOver: 'Purge window over',
  referral: 'Possible irritation – consult a dermatologist',
};

export interface SkinReferral {
  cause: 'irritation' | 'breakouts';
  /** The day of the check-in that raised it. */
  date: Day;
  /** The last day on which it shows. */
  until: Day;
  reason: string;
}

type Started = Pick<TitrationPlan, 'startedAt'>;

export const purgeWindow = ({ startedAt }: Started): { from: Day; until: Day } => ({
  from: startedAt,
  until: addDays(startedAt, PURGE_DAYS - 1),
});

const REASONS = {
  irritation: 'You rated your irritation 5 out of 5.',
  breakouts: 'You rated your breakouts 4 or more on five days in a row.',
};

/** The latest referral in force on that day. With no plan, every day is outside the purge window. */
export function skinReferral(
  checkIns: readonly Omit<SkinScores, 'dryness'>[],
  plan: Started | null,
  today: Day,
): SkinReferral | null {
  const byDate = new Map(checkIns.map((checkIn) => [checkIn.date, checkIn]));
  const window = plan && dailyFrom(plan.startedAt, purgeWindow(plan).until);
  const brokeOut = (day: Day) =>
    (byDate.get(day)?.breakouts ?? 0) >= 4 && !(window && coversDay(window, day));
  const causeOn = (day: Day) => {
    if (byDate.get(day)?.irritation === 5) return 'irritation';
    return brokeOut(day) && daysFrom(addDays(day, 1 - BREAKOUT_RUN), BREAKOUT_RUN).every(brokeOut)
      ? 'breakouts'
      : null;
  };
  for (const date of daysFrom(addDays(today, 1 - REFERRAL_DAYS), REFERRAL_DAYS).reverse()) {
    const cause = causeOn(date);
    if (cause) return { cause, date, until: addDays(date, REFERRAL_DAYS - 1), reason: REASONS[cause] };
  }
  return null;
}

export function purgeStatus(checkIns: readonly SkinScores[], plan: Started, today: Day): PurgeStatus {
  if (skinReferral(checkIns, plan, today)) return 'referral';
  return today <= purgeWindow(plan).until ? 'inWindow' : 'windowOver';
}
