import { useQuery } from '@tanstack/react-query';
import { notifier, saveCalendarEvent } from '../platform/reminders';
import type { Delivery } from '../platform/reminders.types';
import { profile, updateProfile } from './profile';
import { queryClient } from './query-client';

const DELIVERY = ['reminder-delivery'];

/** Makes what the phone has scheduled match the profile, in the phone's present time zone. */
export async function syncReminder(): Promise<void> {
  await notifier?.schedule((await profile.read()).reminderTime);
  await queryClient.invalidateQueries({ queryKey: DELIVERY });
}

/**
 * On the web it downloads the calendar event. On a phone the time is kept even if notifications are refused,
 * so that allowing them later is all it takes.
 */
export async function setReminder(reminderTime: string | null): Promise<void> {
  if (reminderTime) await (notifier ? notifier.askPermission() : saveCalendarEvent?.(reminderTime));
  await updateProfile({ reminderTime });
  await syncReminder();
}

/** Asks in the app where the system still allows that, as after an import, and otherwise opens its settings. */
export async function mendDelivery(trouble: Exclude<Delivery, 'onTime'>): Promise<void> {
  if (trouble === 'refused') await notifier?.askPermission();
  if ((await notifier?.delivery()) === trouble) await notifier?.openSettings(trouble);
  await syncReminder();
}

/** Whether the phone will show a reminder. Null on the web, and undefined until it is known. */
export const useDelivery = (): Delivery | null | undefined =>
  useQuery({ queryKey: DELIVERY, queryFn: async () => (await notifier?.delivery()) ?? null }).data;
