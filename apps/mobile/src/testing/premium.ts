import { unwrap } from '@skingrade/contract';
import { localBilling } from '../data/account/local-billing';
import { startSession } from '../data/account/session';

export const TEST_ACCOUNT = { id: 'account-1', email: 'someone@example.com' };

const signIn = (entitlement: Parameters<typeof startSession>[0]['entitlement']) =>
  startSession({
    token: 'token-1',
    expiresInSeconds: 900,
    refreshToken: 'refresh-1',
    account: TEST_ACCOUNT,
    entitlement,
  });

/** A signed-in user without a plan. */
export const seedAccount = async () => signIn(await unwrap(localBilling.getEntitlement()));

/** A signed-in user with an annual plan that was checked just now. */
export const seedPremium = async () => signIn(await unwrap(localBilling.purchase('annual')));
