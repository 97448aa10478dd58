import type { SignInReason } from '../../data/account/sign-in';
import type { FeatureRoutes } from '../../ui/routes';
import { AccountScreen } from './AccountScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Account: undefined;
      /** Closes itself once the user is signed in. */
      SignIn: { reason: SignInReason } | undefined;
      ForgotPassword: undefined;
      ResetPassword: { token?: string } | undefined;
    }
  }
}

export const routes: FeatureRoutes = {
  screens: [
    { name: 'Account', title: 'Account', path: 'account', component: AccountScreen },
    { name: 'SignIn', title: 'Account', path: 'sign-in', component: SignInScreen },
    { name: 'ForgotPassword', title: 'Password', path: 'forgot-password', component: ForgotPasswordScreen },
    { name: 'ResetPassword', title: 'Password', path: 'reset-password', component: ResetPasswordScreen },
  ],
};
