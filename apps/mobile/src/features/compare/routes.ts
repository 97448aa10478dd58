import type { FeatureRoutes } from '../../ui/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Compare: { productId: string };
    }
  }
}

export const routes: FeatureRoutes = { screens: [] };
