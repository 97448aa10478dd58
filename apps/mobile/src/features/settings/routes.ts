import type { FeatureRoutes } from '../../ui/routes';
import { SettingsScreen } from './SettingsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Settings: undefined;
    }
  }
}

export const routes: FeatureRoutes = {
  screens: [{ name: 'Settings', title: 'Settings', path: 'settings', component: SettingsScreen }],
};
