import { registerRootComponent } from 'expo';
import { App } from './src/app/App';
import { prepareOffline } from './src/platform/offline';

registerRootComponent(App);
prepareOffline();
