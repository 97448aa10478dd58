import type { FeatureRoutes } from '../../ui/routes';
import { CheckInScreen } from './CheckInScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      CheckIn: undefined;
      History: undefined;
    }
  }
}

export const routes: FeatureRoutes = {
  screens: [{ name: 'CheckIn', title: 'Check-in', path: 'check-in', component: CheckInScreen }],
};
