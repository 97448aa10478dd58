import type { FeatureRoutes } from '../../ui/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Titration: undefined;
    }
  }
}

export const routes: FeatureRoutes = { screens: [] };
