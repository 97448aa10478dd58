import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
  type TimestampTrigger,
} from '@notifee/react-native';
import { reminderTimes } from '@skingrade/core';
import { getCalendars } from 'expo-localization';
import { Linking, Platform } from 'react-native';
import { REMINDER_TEXT } from '../ui/routine/reminder-text';
import type { Notifier, SaveCalendarEvent } from './reminders.types';

const CHANNEL = 'check-in';
/** Notifee documents a limit of 50 on Android, and one device is reported to stop at 26. */
const ANDROID_DAYS = 21;
/** Each day's reminder has an id of its own, so one that stayed would pile up with the next. */
const SHOWN_MS = 20 * 3_600_000;

const upcoming = (time: string, count: number) =>
  reminderTimes(time, new Date(), count, getCalendars()[0].timeZone ?? undefined);

const allowsNotifications = async () =>
  (await notifee.getNotificationSettings()).authorizationStatus > AuthorizationStatus.DENIED;

const allowsExactAlarms = async () =>
  (await notifee.getNotificationSettings()).android.alarm !== AndroidNotificationSetting.DISABLED;

/** iOS keeps only a daily trigger's hour and minute, so one follows clock changes and travel without end. */
async function iosTriggers(time: string): Promise<TimestampTrigger[]> {
  const next = upcoming(time, 2).find(({ shifted }) => !shifted);
  // Apple asks for permission to come before scheduling. Coming back from Settings schedules it.
  if (!next || !(await allowsNotifications())) return [];
  return [
    { type: TriggerType.TIMESTAMP, timestamp: next.at.getTime(), repeatFrequency: RepeatFrequency.DAILY },
  ];
}

/**
 * Android's daily repeat is 24 hours, which drifts at a clock change, so each day has an alarm of its own.
 * Notifee sets them again after a restart. The last repeats, in case the app never gets to renew them.
 */
async function androidTriggers(time: string): Promise<TimestampTrigger[]> {
  await notifee.createChannel({ id: CHANNEL, name: 'Daily check-in', sound: 'default' });
  // Notifee drops an exact alarm that is not permitted, and reports success.
  const type = (await allowsExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  return upcoming(time, ANDROID_DAYS).map(({ at }, day) => ({
    type: TriggerType.TIMESTAMP,
    timestamp: at.getTime(),
    repeatFrequency: day === ANDROID_DAYS - 1 ? RepeatFrequency.DAILY : RepeatFrequency.NONE,
    alarmManager: { type },
  }));
}

const idOf = ({ timestamp }: TimestampTrigger) => `${CHANNEL}-${timestamp}`;

/** Triggers that Notifee lists are set again too, since a force stop cancels their alarms and leaves the list. */
async function replaceTriggers(time: string | null): Promise<void> {
  const triggers = time ? await (Platform.OS === 'ios' ? iosTriggers : androidTriggers)(time) : [];
  const wanted = triggers.map(idOf);
  const stale = (await notifee.getTriggerNotificationIds()).filter((id) => !wanted.includes(id));
  if (stale.length > 0) await notifee.cancelTriggerNotifications(stale);
  for (const trigger of triggers.filter(({ timestamp }) => timestamp > Date.now())) {
    await notifee.createTriggerNotification(
      {
        ...REMINDER_TEXT,
        id: idOf(trigger),
        data: { time: time ?? '' },
        android: {
          channelId: CHANNEL,
          smallIcon: 'ic_reminder',
          pressAction: { id: 'default' },
          timeoutAfter: SHOWN_MS,
        },
        ios: { sound: 'default' },
      },
      trigger,
    );
  }
}

let queue = Promise.resolve();

/** One at a time, or two runs could each leave their own set. */
function schedule(time: string | null): Promise<void> {
  const run = queue.then(() => replaceTriggers(time));
  queue = run.catch(() => undefined);
  return run;
}

let tapListener: (() => void) | null = null;
let tapWaiting = false;

function reportTap() {
  tapWaiting = tapListener === null;
  tapListener?.();
}

/** Android runs this with no screen and no database, so a reminder carries the time that renews the rest. */
async function handleEvent({ type, detail }: Event): Promise<void> {
  const time = detail.notification?.data?.time;
  if (type === EventType.PRESS) reportTap();
  if (type === EventType.DELIVERED && Platform.OS === 'android' && typeof time === 'string') {
    await schedule(time);
  }
}

notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent((event) => void handleEvent(event));

export const notifier: Notifier | null = {
  schedule,

  async askPermission() {
    await notifee.requestPermission({ badge: false, carPlay: false });
  },

  async delivery() {
    if (!(await allowsNotifications()) || (await notifee.isChannelBlocked(CHANNEL))) return 'refused';
    return Platform.OS === 'ios' || (await allowsExactAlarms()) ? 'onTime' : 'approximate';
  },

  openSettings(delivery) {
    if (Platform.OS === 'ios') return Linking.openSettings();
    return delivery === 'refused'
      ? notifee.openNotificationSettings()
      : notifee.openAlarmPermissionSettings();
  },

  onTap(listener) {
    tapListener = listener;
    if (tapWaiting) reportTap();
    // iOS reports the tap that started the app as an event, like any other.
    if (Platform.OS === 'android') void notifee.getInitialNotification().then((tap) => tap && reportTap());
    return () => void (tapListener = null);
  },
};

export const saveCalendarEvent: SaveCalendarEvent | null = null;
