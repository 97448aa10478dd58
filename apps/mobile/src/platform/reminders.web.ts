import { localDay } from '@skingrade/core';
import { REMINDER_TEXT } from '../ui/routine/reminder-text';
import { files } from './files';
import type { Notifier, SaveCalendarEvent } from './reminders.types';

/** A closed page can show nothing without a push server, so the web leaves reminders to the user's calendar. */
export const notifier: Notifier | null = null;

const MINUTE_MS = 60_000;

export const saveCalendarEvent: SaveCalendarEvent | null = async (time) => {
  const ical = await import('ical-generator');
  const now = new Date();
  const link = new URL('/check-in', location.href).href;
  // A floating time has no zone, so it follows clock changes and travel. The library writes its UTC fields.
  const start = new Date(`${localDay(now)}T${time}:00Z`);
  const calendar = ical.default({ prodId: { company: 'SkinGrade', product: 'Reminder' } });
  calendar.createEvent({
    // With the same id and a higher sequence, a later file replaces the event instead of doubling it.
    id: 'skingrade-daily-check-in',
    sequence: Math.floor(now.getTime() / MINUTE_MS),
    start,
    end: new Date(start.getTime() + 5 * MINUTE_MS),
    floating: true,
    repeating: { freq: ical.ICalEventRepeatingFreq.DAILY },
    transparency: ical.ICalEventTransparency.TRANSPARENT,
    summary: REMINDER_TEXT.title,
    description: `${REMINDER_TEXT.body}\n${link}`,
    alarms: [{ type: ical.ICalAlarmType.display, trigger: 0 }],
  });
  await files.save({
    name: 'skingrade-reminder.ics',
    mimeType: 'text/calendar',
    text: `${calendar.toString()}\r\n`,
  });
};
