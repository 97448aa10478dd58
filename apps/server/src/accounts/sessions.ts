import type { Knex } from 'knex';
import { secondsFromNow } from '../database/time';
import { toAccount, type Account, type AccountRow } from './account';
import { LIFETIME_SECONDS } from './lifetimes';
import { deriveToken, hashToken, newToken } from './tokens';

export interface SignedIn {
  account: Account;
  sessionId: string;
}

export interface Tokens {
  token: string;
  /** `FAMILY.SECRET`. The family stays through every rotation, so any old token leads to its session. */
  refreshToken: string;
}

interface RefreshRow extends AccountRow {
  session_id: string;
  refresh_hash: Buffer;
  previous_refresh_hash: Buffer | null;
  /** The last rotation's salt while that rotation is recent. */
  recent_salt: string | null;
}

const familyOf = (refreshToken: string) => refreshToken.replace(/\..*/s, '');

const tokenColumns = (db: Knex, { token, refreshToken }: Tokens) => ({
  token_hash: hashToken(token),
  token_expires_at: secondsFromNow(db, LIFETIME_SECONDS.sessionToken),
  refresh_hash: hashToken(refreshToken),
  expires_at: secondsFromNow(db, LIFETIME_SECONDS.refreshToken),
});

const sessionsWithAccounts = (db: Knex) =>
  db('sessions')
    .join('accounts', 'accounts.id', 'sessions.account_id')
    .select('accounts.*', 'sessions.id as session_id');

export async function findSession(
  db: Knex,
  kind: 'app' | 'admin',
  token?: string,
): Promise<SignedIn | undefined> {
  if (!token) return undefined;
  const row = await sessionsWithAccounts(db)
    .where({ kind, token_hash: hashToken(token) })
    .where('token_expires_at', '>', db.fn.now())
    .first<(AccountRow & { session_id: string }) | undefined>();
  return row && { account: toAccount(row), sessionId: row.session_id };
}

export async function startAppSession(db: Knex, accountId: string): Promise<Tokens> {
  const family = newToken();
  const tokens = { token: newToken(), refreshToken: `${family}.${newToken()}` };
  await db('sessions').insert({
    kind: 'app',
    account_id: accountId,
    family_hash: hashToken(family),
    ...tokenColumns(db, tokens),
  });
  return tokens;
}

export async function startAdminSession(db: Knex, accountId: string): Promise<string> {
  const token = newToken();
  const expiry = secondsFromNow(db, LIFETIME_SECONDS.adminSession);
  await db('sessions').insert({
    kind: 'admin',
    account_id: accountId,
    token_hash: hashToken(token),
    token_expires_at: expiry,
    expires_at: expiry,
  });
  return token;
}

/**
 * Trades a refresh token for a new pair. The token before the current one still works, because the
 * reply that replaced it may never have arrived. Any other token of the family means that two
 * parties hold the session, and ends it.
 */
export function rotateSession(
  db: Knex,
  presented: string,
): Promise<{ account: Account; tokens: Tokens } | undefined> {
  const family = familyOf(presented);
  const presentedHash = hashToken(presented);
  return db.transaction(async (trx) => {
    const row = await sessionsWithAccounts(trx)
      .select(
        trx.raw('case when rotated_at > ? then rotation_salt end as recent_salt', [
          secondsFromNow(trx, -LIFETIME_SECONDS.refreshReply),
        ]),
        'refresh_hash',
        'previous_refresh_hash',
      )
      .where({ family_hash: hashToken(family) })
      .where('expires_at', '>', trx.fn.now())
      .forUpdate('sessions')
      .first<RefreshRow | undefined>();
    if (!row) return undefined;

    const session = trx('sessions').where({ id: row.session_id });
    const repeated = row.previous_refresh_hash?.equals(presentedHash) ?? false;
    if (!repeated && !row.refresh_hash.equals(presentedHash)) {
      await session.delete();
      return undefined;
    }

    // Refreshes that race derive one and the same pair, so it does not matter whose reply is kept.
    const salt = (repeated ? row.recent_salt : null) ?? newToken();
    const tokens = {
      token: deriveToken(presented, `token ${salt}`),
      refreshToken: `${family}.${deriveToken(presented, `refresh ${salt}`)}`,
    };
    if (salt !== row.recent_salt) {
      await session.update({
        ...tokenColumns(trx, tokens),
        previous_refresh_hash: presentedHash,
        rotation_salt: salt,
        rotated_at: trx.fn.now(),
      });
    }
    return { account: toAccount(row), tokens };
  });
}

export async function endAppSession(
  db: Knex,
  { token = '', refreshToken = '' }: Partial<Tokens>,
): Promise<void> {
  await db('sessions')
    .where({ token_hash: hashToken(token) })
    .orWhere({ family_hash: hashToken(familyOf(refreshToken)) })
    .delete();
}
