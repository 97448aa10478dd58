import type { Notifier } from './reminders.types';

/** A closed page can show nothing without a push server, so the web leaves reminders to the user's calendar. */
export const notifier: Notifier | null = null;
