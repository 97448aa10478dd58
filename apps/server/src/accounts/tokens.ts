import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Tokens are random, so a fast hash is enough to make a stored one useless to a thief. */
export const hashToken = (token: string): Buffer => createHash('sha256').update(token).digest();

export const deriveToken = (secret: string, purpose: string): string =>
  createHmac('sha256', secret).update(purpose).digest('base64url');

export const csrfTokenFor = (sessionToken: string): string => deriveToken(sessionToken, 'csrf');

export const sameToken = (a: string, b: string): boolean => timingSafeEqual(hashToken(a), hashToken(b));
