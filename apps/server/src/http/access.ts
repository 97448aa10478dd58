import { CSRF_HEADER, type Endpoint } from '@skingrade/contract';
import type { Knex } from 'knex';
import type { Context } from 'koa';
import { readCookie } from '../accounts/cookies';
import { findSession, type SignedIn } from '../accounts/sessions';
import { csrfTokenFor, sameToken } from '../accounts/tokens';
import { HttpError } from './errors';

export const signedOut = () => new HttpError(401, 'signed_out', 'Sign in to continue.');

export const bearerToken = (ctx: Context): string | undefined =>
  /^Bearer +(\S+)$/i.exec(ctx.get('Authorization'))?.[1];

type Guard = (db: Knex, ctx: Context) => Promise<SignedIn | undefined>;

async function requireAccount(db: Knex, ctx: Context): Promise<SignedIn> {
  const caller = await findSession(db, 'app', bearerToken(ctx));
  if (!caller) throw signedOut();
  return caller;
}

/** What each access level demands. Role and plan are read afresh for every request. */
export const guards: Record<Endpoint['access'], Guard> = {
  public: () => Promise.resolve(undefined),

  account: requireAccount,

  async premium(db, ctx) {
    const caller = await requireAccount(db, ctx);
    if (!caller.account.entitlement.premium) {
      throw new HttpError(402, 'premium_required', 'This is part of Premium.');
    }
    return caller;
  },

  async curator(db, ctx) {
    const cookie = readCookie(ctx, 'admin') ?? '';
    const session = await findSession(db, 'admin', cookie);
    if (!session) await requireAccount(db, ctx);
    if (!session?.account.curator) {
      throw new HttpError(403, 'curators_only', 'This is for curators who are signed in to the admin.');
    }
    if (!['GET', 'HEAD'].includes(ctx.method) && !sameToken(ctx.get(CSRF_HEADER), csrfTokenFor(cookie))) {
      throw new HttpError(403, 'bad_csrf_token', 'This page is out of date. Reload it and try again.');
    }
    return session;
  },
};
