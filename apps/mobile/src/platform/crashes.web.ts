import type { Crashes } from './crashes.types';

let loading: Promise<((error: unknown) => void) | undefined> | undefined;

export const crashes: Crashes = {
  watch(dsn) {
    if (!dsn) return;
    loading = import('./sentry-browser').then(
      ({ startSentry }) => startSentry(dsn),
      // The code is fetched, which fails offline.
      () => undefined,
    );
  },
  report: (error) => void loading?.then((capture) => capture?.(error)),
};
