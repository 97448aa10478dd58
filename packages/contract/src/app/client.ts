import { createClient, type Client, type Transport } from '../client';
import { accountEndpoints } from './accounts';
import { billingEndpoints, type Billing } from './billing';
import { catalogEndpoints } from './catalog';
import { coachEndpoints } from './coach';
import { healthEndpoints } from './health';
import { referenceEndpoints } from './reference';

export const appEndpoints = {
  ...healthEndpoints,
  ...referenceEndpoints,
  ...catalogEndpoints,
  ...accountEndpoints,
  ...billingEndpoints,
  ...coachEndpoints,
};

export type AppClient = Client<typeof appEndpoints>;

interface AppClientOptions extends Pick<Transport, 'baseUrl' | 'renew'> {
  /** The session token, or null while there is none. */
  token?: () => Promise<string | null> | string | null;
}

/** The app's client. Public calls carry no token, so a look-up is never tied to an account. */
export const createAppClient = ({ token, ...transport }: AppClientOptions): AppClient =>
  createClient(appEndpoints, {
    ...transport,
    credentials: async ({ access }): Promise<Record<string, string>> => {
      const bearer = access === 'public' ? null : await token?.();
      return bearer ? { Authorization: `Bearer ${bearer}` } : {};
    },
  });

export const serverBilling = (client: AppClient): Billing => ({
  getOfferings: () => client.getOfferings(),
  purchase: (productId) => client.purchase({ body: { productId } }),
  restore: () => client.restore(),
  getEntitlement: () => client.getEntitlement(),
});
