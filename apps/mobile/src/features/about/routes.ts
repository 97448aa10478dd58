import type { FeatureRoutes } from '../../ui/routes';
import { HowItWorksScreen } from './HowItWorksScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      HowItWorks: undefined;
    }
  }
}

export const routes: FeatureRoutes = {
  screens: [
    {
      name: 'HowItWorks',
      title: 'How grading works',
      path: 'how-grading-works',
      component: HowItWorksScreen,
    },
  ],
};
