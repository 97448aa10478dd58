import type { FeatureRoutes } from '../../ui/routes';
import { PaywallScreen } from './PaywallScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Paywall: { reason: 'quota' | 'report' | 'coach' | 'protocol' } | undefined;
    }
  }
}

export const routes: FeatureRoutes = {
  screens: [{ name: 'Paywall', title: 'Premium', path: 'premium', component: PaywallScreen }],
};
