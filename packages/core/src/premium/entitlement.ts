export const OFFLINE_GRACE_DAYS = 7;

const MS_PER_DAY = 86_400_000;

export interface CachedEntitlement {
  premium: boolean;
  expiresAt: string | null;
  /** When the server last confirmed it. */
  checkedAt: string;
}

/** The instant, in milliseconds, at which a cached plan stops counting: its expiry, or a week unchecked. */
export function premiumUntil({ premium, expiresAt, checkedAt }: CachedEntitlement): number {
  if (!premium) return -Infinity;
  return Math.min(
    expiresAt === null ? Infinity : Date.parse(expiresAt),
    Date.parse(checkedAt) + OFFLINE_GRACE_DAYS * MS_PER_DAY,
  );
}

export const isPremium = (cached: CachedEntitlement | null, now: Date): boolean =>
  cached !== null && now.getTime() < premiumUntil(cached);
