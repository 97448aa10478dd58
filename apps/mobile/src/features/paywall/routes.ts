import type { FeatureRoutes } from '../../ui/routes';
import type { Reason } from './benefits';
import { PaywallScreen } from './PaywallScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** With a reason, it closes itself once the user has Premium. */
      Paywall: { reason: Reason } | undefined;
    }
  }
}

export const routes: FeatureRoutes = {
  screens: [{ name: 'Paywall', title: 'Premium', path: 'premium', component: PaywallScreen }],
};
