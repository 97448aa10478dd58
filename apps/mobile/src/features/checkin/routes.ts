import type { FeatureRoutes } from '../../ui/routes';
import { CheckInScreen } from './CheckInScreen';
import { HistoryScreen } from './HistoryScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      CheckIn: undefined;
      History: undefined;
    }
  }
}

export const routes: FeatureRoutes = {
  screens: [
    { name: 'CheckIn', title: 'Check-in', path: 'check-in', component: CheckInScreen },
    { name: 'History', title: 'History', path: 'history', component: HistoryScreen },
  ],
};
