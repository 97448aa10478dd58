import type { FeatureRoutes } from '../../ui/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Dupes: { gradeId: string };
      Compare: { productId: string };
    }
  }
}

export const routes: FeatureRoutes = { screens: [] };
