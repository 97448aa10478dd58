export interface Crashes {
  /** Reports uncaught errors from here on. Without a DSN, Sentry is not even loaded. */
  watch: (dsn: string | undefined) => void;
  /** For an error that an error boundary caught. */
  report: (error: unknown) => void;
}
