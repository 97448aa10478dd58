import type { FeatureRoutes } from '../../ui/routes';
import { ReminderScreen } from './ReminderScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Reminder: undefined;
    }
  }
}

export const routes: FeatureRoutes = {
  screens: [{ name: 'Reminder', title: 'Daily reminder', path: 'reminder', component: ReminderScreen }],
};
