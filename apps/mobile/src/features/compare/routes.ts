import type { DupeScope } from '../../data/dupes';
import type { FeatureRoutes } from '../../ui/routes';
import { CompareScreen } from './CompareScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** `left` and `right` name stored products, or dupes of `productId`, which stands on the left at first. */
      Compare: { productId: string; left?: string; right?: string } & DupeScope;
    }
  }
}

export const routes: FeatureRoutes = {
  screens: [{ name: 'Compare', title: 'Compare', path: 'compare/:productId', component: CompareScreen }],
};
