import { addMonths, daysBetween, type Day } from '../days';

export const USE_BY_NOTICE_DAYS = 30;

export interface UseBy {
  date: Day;
  /** Negative once it has passed. */
  daysLeft: number;
  status: 'fresh' | 'soon' | 'past';
}

/** The use-by date, from the day a product was opened and the months on its open-jar symbol. */
export function jarUseBy(
  { openedAt, monthsAfterOpening }: { openedAt: Day | null; monthsAfterOpening: number | null },
  today: Day,
): UseBy | null {
  if (openedAt === null || monthsAfterOpening === null) return null;
  const date = addMonths(openedAt, monthsAfterOpening);
  const daysLeft = daysBetween(today, date);
  return {
    date,
    daysLeft,
    status: daysLeft < 0 ? 'past' : daysLeft <= USE_BY_NOTICE_DAYS ? 'soon' : 'fresh',
  };
}
