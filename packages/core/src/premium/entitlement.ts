export const OFFLINE_GRACE_DAYS = 7;

const MS_PER_DAY = 86_400_000;
/** How far a clock may step back when it is corrected. */
const CLOCK_SLACK_MS = 10 * 60_000;

export interface CachedEntitlement {
  premium: boolean;
  expiresAt: string | null;
  /** When the server last confirmed it, by the device's clock. */
  checkedAt: string;
  /** The latest time that the device's clock has shown since. */
  seenAt: string;
}

/**
 * A cached plan ends at its expiry, or after a week unchecked. A clock that was set back cannot
 * measure either, so the plan then waits for the next check.
 */
export function isPremium(cached: CachedEntitlement | null, now: Date): boolean {
  if (!cached?.premium) return false;
  const seen = Date.parse(cached.seenAt);
  const end = Math.min(
    cached.expiresAt === null ? Infinity : Date.parse(cached.expiresAt),
    Date.parse(cached.checkedAt) + OFFLINE_GRACE_DAYS * MS_PER_DAY,
  );
  return now.getTime() >= seen - CLOCK_SLACK_MS && Math.max(now.getTime(), seen) < end;
}
