const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

export const LIFETIME_SECONDS = {
  sessionToken: 15 * MINUTE,
  /** Counted from the last refresh. */
  refreshToken: 90 * DAY,
  /** How long a repeated refresh gets the very same tokens. */
  refreshReply: MINUTE,
  adminSession: 12 * HOUR,
  resetLink: HOUR,
  setupLink: DAY,
  knownDevice: 365 * DAY,
};
