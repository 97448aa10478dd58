import type { DupeScope } from '../../data/dupes';
import type { FeatureRoutes } from '../../ui/routes';
import { DupesScreen } from './DupesScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Dupes: { gradeId: string } & DupeScope;
    }
  }
}

export const routes: FeatureRoutes = {
  screens: [{ name: 'Dupes', title: 'Dupes', path: 'report/:gradeId/dupes', component: DupesScreen }],
};
