import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, NativeModules, Platform } from 'react-native';
import { profile, updateProfile } from '../../data/profile';
import { renderApp } from '../../testing/app';
import { returnToApp } from '../../testing/app-state';

const phone = NativeModules.NotifeeApiModule;
const android = Platform.OS === 'android';
const scheduledTimes = () => [
  ...new Set([...phone.triggers.values()].map(({ notification }) => notification.data.time)),
];
const withReminder = () => updateProfile({ reminderTime: '21:00' });
const tap = () =>
  notifee.emitter.emit('app.notifee.notification-event', {
    type: EventType.PRESS,
    detail: { notification: {} },
  });

beforeEach(() => phone.reset());

test('a picked time is stored and scheduled, and turning it off cancels it', async () => {
  const { press } = await renderApp({ path: 'reminder' });
  if (android) await press(/^Reminder time/);
  fireEvent(await screen.findByLabelText('Reminder time'), 'valueChange', {}, new Date('2000-01-01T07:45Z'));
  await press('Turn on the reminder');
  expect(await screen.findByText(/^Set for 0?7:45/)).toBeVisible();
  expect((await profile.read()).reminderTime).toBe('07:45');
  await waitFor(() => expect(scheduledTimes()).toEqual(['07:45']));

  await press('Turn off the reminder');
  await waitFor(() => expect(scheduledTimes()).toEqual([]));
});

test('a refusal is explained with the way to Settings, and clears on coming back with permission', async () => {
  phone.settings.authorizationStatus = AuthorizationStatus.DENIED;
  const { press } = await renderApp({ path: 'reminder' });
  await press('Turn on the reminder');
  expect(await screen.findByText('Notifications are off for SkinGrade')).toBeVisible();
  await press('Allow notifications');
  await waitFor(() => expect(android ? phone.opened : Linking.openSettings.mock.calls).toHaveLength(1));

  phone.settings = { ...phone.settings, authorizationStatus: AuthorizationStatus.AUTHORIZED };
  returnToApp();
  expect(await screen.findByText(/^Set for/)).toBeVisible();
  expect(scheduledTimes()).toEqual(['21:00']);
});

test('a time from an import, on a phone that was never asked, needs no trip to Settings', async () => {
  phone.settings.authorizationStatus = android
    ? AuthorizationStatus.DENIED
    : AuthorizationStatus.NOT_DETERMINED;
  jest.spyOn(phone, 'requestPermission').mockImplementationOnce(async () => {
    phone.settings.authorizationStatus = AuthorizationStatus.AUTHORIZED;
    return phone.settings;
  });
  const { press } = await renderApp({ path: 'reminder', seed: withReminder });
  await press('Allow notifications');
  expect(await screen.findByText(/^Set for/)).toBeVisible();
  expect([scheduledTimes(), phone.opened]).toEqual([['21:00'], []]);
});

test('only Android, without exact alarms, says that it may be late', async () => {
  phone.settings.android.alarm = 0;
  await renderApp({ path: 'reminder', seed: withReminder });
  await waitFor(() => expect(scheduledTimes()).toEqual(['21:00']));
  await screen.findByText(/^Set for/);
  await waitFor(() =>
    expect(screen.queryAllByText('It may come a little late')).toHaveLength(android ? 1 : 0),
  );
});

test('a tap opens the check-in', async () => {
  await renderApp();
  await screen.findByRole('button', { name: 'Check in' });
  act(() => void tap());
  expect(await screen.findByText('How is your skin today?')).toBeVisible();
});

test('so does the tap that started the app', async () => {
  if (android) phone.initialNotification = { notification: {} };
  else tap();
  await renderApp();
  expect(await screen.findByText('How is your skin today?')).toBeVisible();
});
