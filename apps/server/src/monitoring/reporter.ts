import type { Logger } from 'pino';
import type { Config } from '../config';
import type { Services } from '../services';

/**
 * The error's kind, code and stack frames. Its message stays behind, since parsers, validators and
 * Postgres all quote their input there.
 */
function withoutText(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error(`A thrown ${typeof thrown}`);
  const { code, constraint, syscall } = thrown as Error & Record<string, unknown>;
  const safe = new Error([code, constraint, syscall].filter((part) => typeof part === 'string').join(' '));
  safe.name = thrown.constructor.name;
  const frames = (thrown.stack ?? '')
    .split('\n')
    .filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line) && !thrown.message.includes(line));
  safe.stack = [`${safe.name}: ${safe.message}`, ...frames].join('\n');
  return safe;
}

async function startSentry(dsn: string) {
  const sentry = await import('@sentry/node-core/light');
  // The default integrations attach requests, console lines and local variables.
  sentry.init({ dsn, defaultIntegrations: false, sendClientReports: false });
  return sentry;
}

export async function createReporter(
  { sentryDsn }: Config,
  log: Logger,
): Promise<{ report: Services['report']; flush: () => Promise<unknown> }> {
  const sentry = sentryDsn ? await startSentry(sentryDsn) : undefined;
  return {
    report(error, where) {
      const safe = withoutText(error);
      log.error({ where, stack: safe.stack }, 'fault');
      log.debug({ where, err: error }, 'fault in full');
      sentry?.captureException(safe, { tags: { where } });
    },
    flush: async () => sentry?.flush(2_000),
  };
}
