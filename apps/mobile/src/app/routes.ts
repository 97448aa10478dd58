import { routes as about } from '../features/about/routes';
import { routes as account } from '../features/account/routes';
import { routes as calendar } from '../features/calendar/routes';
import { routes as capture } from '../features/capture/routes';
import { routes as checkin } from '../features/checkin/routes';
import { routes as coach } from '../features/coach/routes';
import { routes as compare } from '../features/compare/routes';
import { routes as dupes } from '../features/dupes/routes';
import { routes as grade } from '../features/grade/routes';
import { routes as home } from '../features/home/routes';
import { routes as paywall } from '../features/paywall/routes';
import { routes as protocols } from '../features/protocols/routes';
import { routes as reminder } from '../features/reminder/routes';
import { routes as report } from '../features/report/routes';
import { routes as settings } from '../features/settings/routes';
import { routes as shelf } from '../features/shelf/routes';
import { routes as titration } from '../features/titration/routes';

/** The tab bar follows this order. */
const features = [
  home,
  grade,
  shelf,
  calendar,
  coach,
  report,
  capture,
  dupes,
  compare,
  paywall,
  account,
  settings,
  checkin,
  titration,
  protocols,
  reminder,
  about,
];

export const tabs = features.flatMap(({ tab }) => tab ?? []);
export const screens = features.flatMap((feature) => feature.screens);
