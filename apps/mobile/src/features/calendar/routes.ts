import type { Day, Slot } from '@skingrade/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { FeatureRoutes } from '../../ui/routes';
import { AddStepScreen } from './AddStepScreen';
import { CalendarScreen } from './CalendarScreen';
import { PlanScreen } from './PlanScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      AddStep: { date: Day; slot: Slot };
      PlanCycle: undefined;
    }
  }
}

export const routes: FeatureRoutes = {
  tab: { name: 'Routine', path: 'routine', icon: CalendarDays, component: CalendarScreen },
  screens: [
    { name: 'AddStep', title: 'Add a step', path: 'routine/:date/:slot', component: AddStepScreen },
    { name: 'PlanCycle', title: 'Plan my cycle', path: 'routine/plan', component: PlanScreen },
  ],
};
