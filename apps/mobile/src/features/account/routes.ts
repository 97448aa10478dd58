import type { FeatureRoutes } from '../../ui/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Account: undefined;
    }
  }
}

export const routes: FeatureRoutes = { screens: [] };
