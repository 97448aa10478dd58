import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

/**
 * Hermes keeps the time zone in which it started, so after a flight "today" would be the old zone's day
 * (facebook/hermes#1751). Only a new runtime mends that.
 */
export function followTimeZone(): void {
  const zone = () => getCalendars()[0].timeZone;
  const atLaunch = zone();
  AppState.addEventListener('change', (state) => {
    if (state === 'active' && zone() !== atLaunch) void reloadAppAsync('The time zone changed');
  });
}
