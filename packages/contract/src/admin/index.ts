import { appEndpoints } from '../app/client';
import { createClient, type Client } from '../client';
import { CSRF_HEADER } from '../endpoint';
import { adminCatalogEndpoints } from './catalog';
import { curationEndpoints } from './curation';
import { curatorEndpoints } from './curators';

export * from './catalog';
export * from './curation';
export * from './curators';
export { CHOICES, describeChanges, fieldChanges, labelOf, LABELS } from './wording';

/** The whole API. It has an entry point of its own to keep the admin's part out of the phone's bundle. */
export const endpoints = {
  ...appEndpoints,
  ...curatorEndpoints,
  ...curationEndpoints,
  ...adminCatalogEndpoints,
};

export type AdminClient = Client<typeof endpoints>;

/** The admin's client. The browser sends the session's cookie, and `csrfToken` is that session's. */
export const createAdminClient = (options: {
  baseUrl: string;
  csrfToken: () => string | undefined;
}): AdminClient =>
  createClient(endpoints, {
    baseUrl: options.baseUrl,
    credentials: () => ({ [CSRF_HEADER]: options.csrfToken() ?? '' }),
  });
