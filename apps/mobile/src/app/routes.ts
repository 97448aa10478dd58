import { routes as home } from '../features/home/routes';
import { routes as grade } from '../features/grade/routes';
import { routes as shelf } from '../features/shelf/routes';
import { routes as calendar } from '../features/calendar/routes';
import { routes as report } from '../features/report/routes';
import { routes as capture } from '../features/capture/routes';
import { routes as dupes } from '../features/dupes/routes';
import { routes as paywall } from '../features/paywall/routes';
import { routes as settings } from '../features/settings/routes';
import { routes as checkin } from '../features/checkin/routes';
import { routes as about } from '../features/about/routes';

/** The tab bar follows this order. */
const features = [home, grade, shelf, calendar, report, capture, dupes, paywall, settings, checkin, about];

export const tabs = features.flatMap(({ tab }) => tab ?? []);
export const screens = features.flatMap((feature) => feature.screens);
