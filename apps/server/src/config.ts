import { resolve } from 'node:path';
import * as v from 'valibot';

const url = (...protocols: string[]) =>
  v.pipe(
    v.string(),
    v.check(
      (text) => URL.canParse(text) && protocols.includes(new URL(text).protocol.slice(0, -1)),
      `must be an address that starts with ${protocols.map((name) => `${name}://`).join(' or ')}`,
    ),
  );

const count = (min: number) => {
  const message = `must be a whole number, ${min} or more`;
  return v.pipe(v.string(), v.digits(message), v.toNumber(), v.minValue(min, message));
};

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const settingsSchema = v.object({
  DATABASE_URL: v.optional(v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'))),
  DATABASE_POOL_SIZE: v.optional(count(2), '10'),
  PUBLIC_URL: v.optional(
    v.pipe(
      url('https', 'http'),
      v.transform((text) => new URL(text).origin),
    ),
  ),
  TRUSTED_PROXIES: v.optional(count(0), '0'),
  SMTP_URL: v.optional(url('smtps', 'smtp')),
  MAIL_FROM: v.optional(v.string()),
  SENTRY_DSN: v.optional(url('https', 'http')),
  EXPO_PUBLIC_SENTRY_DSN: v.optional(url('https', 'http')),
  LOG_LEVEL: v.optional(v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)),
});

export interface EmbeddedLocation {
  dataDir: string;
  /** Where a server holds the folder, work through that server. */
  guest?: boolean;
}

export type DatabaseLocation = { url: string; poolSize: number } | EmbeddedLocation;

export interface Config {
  /** Sandbox purchases, the sample catalog, and mail printed to the terminal. */
  demo: boolean;
  database: DatabaseLocation;
  /** The origin that links are built from. A request's Host header never is. */
  publicUrl: string | undefined;
  trustedProxies: number;
  mail: { smtpUrl: string; from: string } | undefined;
  sentryDsn: string | undefined;
  /** Where the web app sends its crash reports, which its pages must be allowed to reach. */
  appSentryOrigin: string | undefined;
  logLevel: (typeof LOG_LEVELS)[number];
}

export interface ConfigOptions {
  demo?: boolean;
  /** Use the embedded database in this folder, whatever `DATABASE_URL` says. */
  dataDir?: string;
}

export function readConfig({ demo = false, dataDir }: ConfigOptions, env = process.env): Config {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  if (demo || dataDir !== undefined) delete given.DATABASE_URL;
  const parsed = v.safeParse(settingsSchema, given, { abortPipeEarly: true });
  if (!parsed.success) {
    throw new Error(parsed.issues.map((issue) => `${v.getDotPath(issue) ?? ''} ${issue.message}.`).join(' '));
  }
  const { DATABASE_URL, SMTP_URL, MAIL_FROM, ...settings } = parsed.output;
  if (SMTP_URL && !(MAIL_FROM && (settings.PUBLIC_URL ?? demo))) {
    throw new Error('With SMTP_URL, also set MAIL_FROM, and PUBLIC_URL for the links in the mail.');
  }
  return {
    demo,
    database: DATABASE_URL
      ? { url: DATABASE_URL, poolSize: settings.DATABASE_POOL_SIZE }
      : { dataDir: resolve(dataDir ?? '.skingrade') },
    publicUrl: settings.PUBLIC_URL,
    trustedProxies: settings.TRUSTED_PROXIES,
    mail: SMTP_URL && MAIL_FROM ? { smtpUrl: SMTP_URL, from: MAIL_FROM } : undefined,
    sentryDsn: settings.SENTRY_DSN,
    appSentryOrigin: settings.EXPO_PUBLIC_SENTRY_DSN && new URL(settings.EXPO_PUBLIC_SENTRY_DSN).origin,
    logLevel: settings.LOG_LEVEL ?? (demo ? 'warn' : 'info'),
  };
}
