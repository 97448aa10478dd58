import type { accountEndpoints, Session } from '@skingrade/contract';
import type { Context } from 'koa';
import type { Feature } from '../feature';
import { bearerToken, signedOut } from '../http/access';
import { HttpError } from '../http/errors';
import { expiryJob } from '../jobs/expiry';
import type { Services } from '../services';
import { toAccount, type Account, type AccountRow } from './account';
import { readCookie, writeCookie } from './cookies';
import { confirmPassword, lockOwnAccount, rememberDevice, replacePassword, signInWith } from './credentials';
import { LIFETIME_SECONDS } from './lifetimes';
import { migrations } from './migrations';
import { hashPassword } from './passwords';
import { completeReset, requestReset, resetMailJob } from './resets';
import { endAppSession, rotateSession, startAppSession, type Tokens } from './sessions';
import { networkOf, throttle } from './throttle';

interface Exchange {
  services: Services;
  ctx: Context;
}

function sessionReply(
  { services, ctx }: Exchange,
  account: Account,
  tokens: Tokens,
  useCookie: boolean,
): Session {
  if (useCookie) writeCookie(ctx, services.config, 'refresh', tokens.refreshToken);
  return {
    token: tokens.token,
    expiresInSeconds: LIFETIME_SECONDS.sessionToken,
    refreshToken: useCookie ? undefined : tokens.refreshToken,
    account,
    entitlement: account.entitlement,
  };
}

async function welcome(call: Exchange, row: AccountRow, useCookie: boolean): Promise<Session> {
  await rememberDevice(call.services, call.ctx, row.id);
  return sessionReply(call, toAccount(row), await startAppSession(call.services.db, row.id), useCookie);
}

export const accounts: Feature<typeof accountEndpoints> = {
  migrations,
  jobs: [
    resetMailJob,
    expiryJob('expire-sessions', ['sessions', 'password_resets', 'known_devices', 'throttles']),
  ],
  handlers: {
    async register(call) {
      const { db } = call.services;
      const { email, password, useCookie } = call.body;
      await throttle(db, ['registrationByNetwork', networkOf(call.ctx)]);
      const [row] = await db<AccountRow>('accounts')
        .insert({ email, password_hash: await hashPassword(password) })
        .onConflict('email')
        .ignore()
        .returning('*');
      if (!row) {
        const message =
          'No account can be made with this email. If you have one, sign in or reset your password.';
        throw new HttpError(409, 'cannot_register', message);
      }
      return welcome(call, row, useCookie);
    },

    async signIn(call) {
      const [row, tokens] = await signInWith(call.services, call.ctx, call.body, startAppSession);
      return sessionReply(call, toAccount(row), tokens, call.body.useCookie);
    },

    async refresh(call) {
      const presented = call.body.refreshToken ?? readCookie(call.ctx, 'refresh');
      const rotated = presented && (await rotateSession(call.services.db, presented));
      if (!rotated) throw signedOut();
      return sessionReply(call, rotated.account, rotated.tokens, call.body.refreshToken === undefined);
    },

    async signOut({ services, ctx, body }) {
      const cookie = readCookie(ctx, 'refresh');
      await endAppSession(services.db, {
        token: bearerToken(ctx),
        refreshToken: body.refreshToken ?? cookie,
      });
      if (cookie) writeCookie(ctx, services.config, 'refresh', null);
      if (body.forgetDevice) writeCookie(ctx, services.config, 'device', null);
      return {};
    },

    async requestPasswordReset({ services, ctx, body }) {
      await requestReset(services, body.email, networkOf(ctx));
      return {};
    },

    async resetPassword(call) {
      const { token, password, useCookie } = call.body;
      return welcome(call, await completeReset(call.services.db, token, password), useCookie);
    },

    getAccount: ({ account }) => account,

    async changePassword(call) {
      const { services, ctx, account, sessionId, body } = call;
      await confirmPassword(services.db, call, 'currentPassword', body.currentPassword);
      const passwordHash = await hashPassword(body.newPassword);
      await services.db.transaction(async (trx) => {
        await lockOwnAccount(trx, call);
        await replacePassword(trx, account.id, passwordHash, sessionId);
      });
      await rememberDevice(services, ctx, account.id);
      return {};
    },

    async deleteAccount(call) {
      const { services, ctx, account, body } = call;
      await confirmPassword(services.db, call, 'password', body.password);
      await services.db.transaction(async (trx) => {
        await lockOwnAccount(trx, call);
        await trx('accounts').where({ id: account.id }).delete();
      });
      writeCookie(ctx, services.config, 'refresh', null);
      return {};
    },
  },
};
