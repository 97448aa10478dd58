import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { followTimeZone } from './time-zone';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test('the app starts afresh when it comes forward in another time zone, and only then', () => {
  getCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);
  followTimeZone();
  const [, change] = AppState.addEventListener.mock.lastCall;

  change('active');
  getCalendars.mockReturnValue([{ timeZone: 'America/Los_Angeles' }]);
  change('background');
  expect(reloadAppAsync).not.toHaveBeenCalled();

  change('active');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
