import type { FeatureRoutes } from '../../ui/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Reminder: undefined;
    }
  }
}

export const routes: FeatureRoutes = { screens: [] };
