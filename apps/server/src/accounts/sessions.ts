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

const familyOf = (refreshToken: string) => refreshToken.replace(/\..*/s, '');

const tokenColumns = (db: Knex, { token, refreshToken }: Tokens) => ({
  token_hash: hashToken(token),
  token_expires_at: secondsFromNow(db, LIFETIME_SECONDS.sessionToken),
  refresh_hash: hashToken(refreshToken),
  expires_at: secondsFromNow(db, LIFETIME_SECONDS.refreshToken),
});

export async function findSession(
  db: Knex,
  kind: 'app' | 'admin',
  token?: string,
): Promise<SignedIn | undefined> {
  if (!token) return undefined;
  const row = await db('sessions')
    .join('accounts', 'accounts.id', 'account_id')
    .where({ kind, token_hash: hashToken(token) })
    .where('token_expires_at', '>', db.fn.now())
    .first<(AccountRow & { session_id: string }) | undefined>('accounts.*', 'sessions.id as session_id');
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

const successorOf = (refreshToken: string, salt: string): Tokens => ({
  token: deriveToken(refreshToken, `token ${salt}`),
  refreshToken: `${familyOf(refreshToken)}.${deriveToken(refreshToken, `refresh ${salt}`)}`,
});

/**
 * Trades a refresh token for a new pair. The token before the current one still works, because the
 * reply that replaced it may never have arrived. Any other token of the family means that two
 * parties hold the session, and ends it.
 */
export async function rotateSession(
  db: Knex,
  presented: string,
): Promise<{ account: Account; tokens: Tokens } | undefined> {
  const hash = hashToken(presented);
  const session = () =>
    db('sessions')
      .where({ family_hash: hashToken(familyOf(presented)) })
      .where('expires_at', '>', db.fn.now());

  const salt = newToken();
  const tokens = successorOf(presented, salt);
  const [rotated] = await session()
    .whereRaw('(refresh_hash = :hash or (previous_refresh_hash = :hash and rotated_at < :recent))', {
      hash,
      recent: secondsFromNow(db, -LIFETIME_SECONDS.refreshReply),
    })
    .update({
      ...tokenColumns(db, tokens),
      previous_refresh_hash: hash,
      rotation_salt: salt,
      rotated_at: db.fn.now(),
    })
    .updateFrom('accounts')
    .whereRaw('accounts.id = account_id')
    .returning<AccountRow[]>('accounts.*');
  if (rotated) return { account: toAccount(rotated), tokens };

  // Refreshes that race get one and the same pair, so it does not matter whose reply is kept.
  const raced = await session()
    .join('accounts', 'accounts.id', 'account_id')
    .where({ previous_refresh_hash: hash })
    .first<(AccountRow & { rotation_salt: string }) | undefined>('accounts.*', 'rotation_salt');
  if (raced) return { account: toAccount(raced), tokens: successorOf(presented, raced.rotation_salt) };

  await session().delete();
  return undefined;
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
