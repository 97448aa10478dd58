import { registerRootComponent } from 'expo';
import { App } from './src/app/App';
import { crashes } from './src/platform/crashes';
import { prepareOffline } from './src/platform/offline';
import { followTimeZone } from './src/platform/time-zone';

crashes.watch(process.env.EXPO_PUBLIC_SENTRY_DSN);
registerRootComponent(App);
prepareOffline();
followTimeZone();
