import type { FeatureRoutes } from '../../ui/routes';
import { TitrationScreen } from './TitrationScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Titration: undefined;
    }
  }
}

export const routes: FeatureRoutes = {
  screens: [
    { name: 'Titration', title: 'Retinoid titration', path: 'titration', component: TitrationScreen },
  ],
};
