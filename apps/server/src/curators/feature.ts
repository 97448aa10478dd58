import type { CuratorSession, curatorEndpoints } from '@skingrade/contract/admin';
import { readCookie, writeCookie } from '../accounts/cookies';
import { rememberDevice, signInWith } from '../accounts/credentials';
import { startAdminSession } from '../accounts/sessions';
import { csrfTokenFor } from '../accounts/tokens';
import type { Feature } from '../feature';
import { expiryJob } from '../jobs/expiry';
import { acceptInvitation } from './invitations';

const sessionReply = (account: CuratorSession['account'], token: string): CuratorSession => ({
  account,
  csrfToken: csrfTokenFor(token),
});

export const curators: Feature<typeof curatorEndpoints> = {
  migrations: [
    {
      name: '002-curator-invitations',
      up: (db) =>
        db.raw(`
          create table curator_invitations (
            token_hash bytea primary key,
            email text,
            expires_at timestamptz not null
          )
        `),
    },
  ],
  jobs: [expiryJob('expire-invitations', ['curator_invitations'])],
  handlers: {
    async setUpCurator({ services, ctx, body }) {
      const account = await acceptInvitation(services.db, body);
      const token = await startAdminSession(services.db, account.id);
      await rememberDevice(services, ctx, account.id);
      writeCookie(ctx, services.config, 'admin', token);
      return sessionReply(account, token);
    },

    async signInCurator({ services, ctx, body }) {
      const [account, token] = await signInWith(services, ctx, { ...body, curator: true }, startAdminSession);
      writeCookie(ctx, services.config, 'admin', token);
      return sessionReply(account, token);
    },

    getCuratorSession: ({ ctx, account }) => sessionReply(account, readCookie(ctx, 'admin') ?? ''),

    async signOutCurator({ services, ctx, sessionId }) {
      await services.db('sessions').where({ id: sessionId }).delete();
      writeCookie(ctx, services.config, 'admin', null);
      return {};
    },
  },
};
