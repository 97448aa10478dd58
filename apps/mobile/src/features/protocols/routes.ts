import type { FeatureRoutes } from '../../ui/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Protocols: undefined;
    }
  }
}

export const routes: FeatureRoutes = { screens: [] };
