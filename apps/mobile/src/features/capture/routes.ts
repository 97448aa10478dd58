import type { FeatureRoutes } from '../../ui/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Scan: undefined;
      LabelPhoto: undefined;
      Search: undefined;
    }
  }
}

export const routes: FeatureRoutes = { screens: [] };
