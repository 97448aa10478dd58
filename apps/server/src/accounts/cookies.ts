import type { Context } from 'koa';
import type { Config } from '../config';
import { isHttps } from '../http/headers';
import { LIFETIME_SECONDS } from './lifetimes';

const COOKIES = {
  refresh: { path: '/api/auth', seconds: LIFETIME_SECONDS.refreshToken },
  admin: { path: '/api/admin', seconds: LIFETIME_SECONDS.adminSession },
  device: { path: '/api', seconds: LIFETIME_SECONDS.knownDevice },
};
type CookieName = keyof typeof COOKIES;

export const readCookie = (ctx: Context, name: CookieName): string | undefined =>
  ctx.cookies.get(`skingrade_${name}`);

/** Sets the cookie, or with null removes it. */
export function writeCookie(ctx: Context, config: Config, name: CookieName, value: string | null): void {
  const { path, seconds } = COOKIES[name];
  // TLS ends at a proxy, so the public address decides and not this connection.
  ctx.cookies.secure ||= isHttps(config);
  ctx.cookies.set(`skingrade_${name}`, value, {
    path,
    maxAge: seconds * 1000,
    httpOnly: true,
    sameSite: 'strict',
  });
}
