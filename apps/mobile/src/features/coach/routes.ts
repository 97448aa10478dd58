import type { FeatureRoutes } from '../../ui/routes';

export const routes: FeatureRoutes = { screens: [] };
