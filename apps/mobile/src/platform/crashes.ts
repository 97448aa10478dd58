import type * as Sentry from '@sentry/react-native';
import { crashOptions } from './crash-options';
import type { Crashes } from './crashes.types';

let sentry: typeof Sentry | undefined;

export const crashes: Crashes = {
  watch(dsn) {
    if (!dsn) return;
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import() would miss a crash at start-up.
    sentry = require('@sentry/react-native') as typeof Sentry;
    sentry.init({
      ...crashOptions,
      dsn,
      enableAutoSessionTracking: false,
      // Events that the native SDK raises never pass `beforeSend`, so it only stores and sends ours.
      enableNativeCrashHandling: false,
      enableNdk: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
    });
  },
  report: (error) => void sentry?.captureException(error),
};
