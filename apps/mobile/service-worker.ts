import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkFirst } from 'workbox-strategies';

/** The app's own files, which the build fills in. */
declare const PRECACHE: PrecacheEntry[];
declare const self: { skipWaiting: () => Promise<void> };

void self.skipWaiting();
clientsClaim();

precacheAndRoute(PRECACHE);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [/^\/(?:api|admin)\b/] }),
);

// The photo reader and the barcode scanner work offline once they have been used.
registerRoute(({ url }) => url.pathname.startsWith('/_expo/'), new CacheFirst({ cacheName: 'code' }));
registerRoute(
  ({ url }) => url.pathname.startsWith('/vendor/'),
  new NetworkFirst({ cacheName: 'vendor', networkTimeoutSeconds: 8 }),
);
