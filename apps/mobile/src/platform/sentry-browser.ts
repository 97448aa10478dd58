import { captureException, dedupeIntegration, globalHandlersIntegration, init } from '@sentry/browser';
import { crashOptions } from './crash-options';

export function startSentry(dsn: string): (error: unknown) => void {
  // The default integrations also record sessions, clicks, requests and the console.
  init({ ...crashOptions, dsn, defaultIntegrations: [globalHandlersIntegration(), dedupeIntegration()] });
  return (error) => void captureException(error);
}
