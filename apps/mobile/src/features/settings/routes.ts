import type { FeatureRoutes } from '../../ui/routes';
import { SettingsScreen } from './SettingsScreen';
import { SkinScreen } from './SkinScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Settings: undefined;
      SkinProfile: undefined;
    }
  }
}

export const routes: FeatureRoutes = {
  screens: [
    { name: 'Settings', title: 'Settings', path: 'settings', component: SettingsScreen },
    { name: 'SkinProfile', title: 'Skin profile', path: 'settings/skin', component: SkinScreen },
  ],
};
