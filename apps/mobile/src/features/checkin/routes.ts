import type { FeatureRoutes } from '../../ui/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      CheckIn: undefined;
      History: undefined;
    }
  }
}

export const routes: FeatureRoutes = { screens: [] };
