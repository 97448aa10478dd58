import { registerRootComponent } from 'expo';
import { App } from './src/app/App';
import { prepareOffline } from './src/platform/offline';
import { followTimeZone } from './src/platform/time-zone';

registerRootComponent(App);
prepareOffline();
followTimeZone();
