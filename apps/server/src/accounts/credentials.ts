import type { Knex } from 'knex';
import type { Context } from 'koa';
import { secondsFromNow } from '../database/time';
import { signedOut } from '../http/access';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import type { AccountRow } from './account';
import { readCookie, writeCookie } from './cookies';
import { LIFETIME_SECONDS } from './lifetimes';
import { verifyPassword } from './passwords';
import type { SignedIn } from './sessions';
import { forgive, networkOf, throttle, type Counter } from './throttle';
import { hashToken, newToken } from './tokens';

const wrongCredentials = () => new HttpError(401, 'wrong_credentials', 'The email or password is wrong.');

/** Marks this device as one on which the account's owner has signed in. */
export async function rememberDevice(
  { db, config }: Services,
  ctx: Context,
  accountId: string,
): Promise<void> {
  const token = /^[\w-]{43}$/.exec(readCookie(ctx, 'device') ?? '')?.[0] ?? newToken();
  await db('known_devices')
    .insert({
      account_id: accountId,
      token_hash: hashToken(token),
      expires_at: secondsFromNow(db, LIFETIME_SECONDS.knownDevice),
    })
    .onConflict(['account_id', 'token_hash'])
    .merge(['expires_at']);
  writeCookie(ctx, config, 'device', token);
}

/** A known device has a count of its own, which strangers' guesses cannot use up. */
async function countersFor(db: Knex, ctx: Context, email: string): Promise<Counter[]> {
  const device = readCookie(ctx, 'device');
  if (device) {
    const known = await db('known_devices')
      .join('accounts', 'accounts.id', 'account_id')
      .where({ email, token_hash: hashToken(device) })
      .where('expires_at', '>', db.fn.now())
      .pluck('account_id');
    if (known.length > 0) return [['passwordByDevice', email, device]];
  }
  const network = networkOf(ctx);
  return [
    ['passwordByEmailAndNetwork', email, network],
    ['passwordByNetwork', network],
    ['passwordByEmail', email],
  ];
}

/** Checks an email and password, and runs `start` on their account. All failures look alike. */
export async function signInWith<T>(
  services: Services,
  ctx: Context,
  { email, password, curator }: { email: string; password: string; curator?: true },
  start: (trx: Knex, accountId: string) => Promise<T>,
): Promise<[AccountRow, T]> {
  const { db } = services;
  const counters = await countersFor(db, ctx, email);
  await throttle(db, ...counters);
  const account = await db<AccountRow>('accounts')
    .where({ email, ...(curator && { curator }) })
    .first();
  if (!(await verifyPassword(account?.password_hash, password)) || !account) throw wrongCredentials();

  const session = await db.transaction(async (trx) => {
    // A password change during the slow check has ended every session, and must end this one too.
    const { id, password_hash } = account;
    if (!(await trx<AccountRow>('accounts').where({ id, password_hash }).forShare().first('id'))) {
      throw wrongCredentials();
    }
    return start(trx, id);
  });
  await Promise.all([forgive(db, ...counters), rememberDevice(services, ctx, account.id)]);
  return [account, session];
}

/** Asks someone who is signed in for their password again. It is no 401, since the session stands. */
export async function confirmPassword(
  db: Knex,
  caller: SignedIn,
  field: string,
  password: string,
): Promise<void> {
  const counter: Counter = ['passwordBySession', caller.sessionId];
  await throttle(db, counter);
  const row = await db<AccountRow>('accounts').where({ id: caller.account.id }).first('password_hash');
  if (!(await verifyPassword(row?.password_hash, password))) {
    const message = 'The password is wrong.';
    throw new HttpError(403, 'wrong_password', message, { fields: { [field]: message } });
  }
  await forgive(db, counter);
}

/**
 * Holds the account until the transaction ends, if the caller's session still stands. A reset or a curator's
 * invitation during a slow password check has taken the account from them, and they must not take it back.
 */
export async function lockOwnAccount(trx: Knex.Transaction, { account, sessionId }: SignedIn): Promise<void> {
  await trx('accounts').where({ id: account.id }).forUpdate();
  if (!(await trx('sessions').where({ id: sessionId }).first('id'))) throw signedOut();
}

/** Sets the password, and ends all that the old one gave: sessions, known devices and reset links. */
export async function replacePassword(
  trx: Knex.Transaction,
  accountId: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<AccountRow> {
  const [account] = await trx<AccountRow>('accounts')
    .where({ id: accountId })
    .update({ password_hash: passwordHash }, '*');
  if (!account) throw wrongCredentials();
  const owned = { account_id: accountId };
  await trx('sessions')
    .where(owned)
    .whereNot({ id: keptSessionId ?? null })
    .delete();
  await trx('known_devices').where(owned).delete();
  await trx('password_resets').where(owned).delete();
  return account;
}
