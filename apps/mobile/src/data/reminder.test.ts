import notifee, { AlarmType, EventType, RepeatFrequency } from '@notifee/react-native';
import { getCalendars } from 'expo-localization';
import { NativeModules, Platform } from 'react-native';
import { openFreshDatabase } from '../testing/database';
import { updateProfile } from './profile';
import { setReminder, syncReminder } from './reminder';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const phone = NativeModules.NotifeeApiModule;
const android = Platform.OS === 'android';

function at(instant, timeZone) {
  jest.useFakeTimers({
    now: new Date(instant),
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate'],
  });
  getCalendars.mockReturnValue([{ timeZone }]);
}
const triggers = () =>
  [...phone.triggers.values()].map(({ trigger }) => trigger).sort((a, b) => a.timestamp - b.timestamp);
const firstTwo = () =>
  triggers()
    .slice(0, 2)
    .map(({ timestamp }) => new Date(timestamp).toISOString().slice(0, 16));
/** iOS has one trigger, which repeats by the clock on the wall. */
const expected = (first, second) => (android ? [first, second] : [first]);

beforeEach(async () => {
  phone.reset();
  await openFreshDatabase();
});
afterEach(() => jest.useRealTimers());

test('the reminder keeps its local time across a clock change, and never runs out', async () => {
  at('2027-10-30T12:00+02:00', 'Europe/Berlin');
  await setReminder('21:00');
  expect(firstTwo()).toEqual(expected('2027-10-30T19:00', '2027-10-31T20:00'));
  expect(triggers().map(({ repeatFrequency }) => repeatFrequency)).toEqual([
    ...Array(android ? 20 : 0).fill(RepeatFrequency.NONE),
    RepeatFrequency.DAILY,
  ]);
});

test('a reminder missed while the phone was off leaves one a day at the same time', async () => {
  at('2027-02-10T20:30Z', 'UTC');
  await setReminder('21:00');
  at('2027-02-10T22:10Z', 'UTC');
  await syncReminder();
  expect(firstTwo()).toEqual(expected('2027-02-11T21:00', '2027-02-12T21:00'));
});

test('after a flight the reminder follows the new zone, and none is left from the old one', async () => {
  at('2027-05-03T12:00+01:00', 'Europe/London');
  await setReminder('21:00');
  at('2027-05-04T12:00-07:00', 'America/Los_Angeles');
  await syncReminder();
  expect(firstTwo()).toEqual(expected('2027-05-05T04:00', '2027-05-06T04:00'));
  expect(triggers()).toHaveLength(android ? 21 : 1);
});

test('a time that the spring change skips does not move the days after it', async () => {
  at('2027-03-27T12:00Z', 'Europe/Berlin');
  await setReminder('02:30');
  expect(firstTwo()).toEqual(android ? ['2027-03-28T01:30', '2027-03-29T00:30'] : ['2027-03-29T00:30']);
});

test('changes made at once leave only the last, and a profile with no time leaves nothing', async () => {
  at('2027-02-10T12:00Z', 'UTC');
  await Promise.all([setReminder('20:00'), setReminder('22:15'), syncReminder()]);
  expect(firstTwo()).toEqual(expected('2027-02-10T22:15', '2027-02-11T22:15'));
  await updateProfile({ reminderTime: null });
  await syncReminder();
  expect(triggers()).toEqual([]);
});

test('an alarm is exact only where Android permits that', async () => {
  const types = () => [...new Set(triggers().map(({ alarmManager }) => alarmManager?.type))];
  at('2027-02-10T12:00Z', 'UTC');
  await setReminder('21:00');
  expect(types()).toEqual([android ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : undefined]);
  phone.settings.android.alarm = 0;
  await syncReminder();
  expect(types()).toEqual([android ? AlarmType.SET_AND_ALLOW_WHILE_IDLE : undefined]);
});

test('on Android each reminder renews the rest, with the app closed', async () => {
  at('2027-05-03T12:00+01:00', 'Europe/London');
  await setReminder('21:00');
  const [{ notification }] = phone.triggers.values();
  at('2027-05-03T16:00-04:00', 'America/New_York');
  notifee.emitter.emit('app.notifee.notification-event', {
    type: EventType.DELIVERED,
    detail: { notification },
  });
  await new Promise(setImmediate);
  expect(firstTwo()).toEqual(android ? ['2027-05-04T01:00', '2027-05-05T01:00'] : ['2027-05-03T20:00']);
});
