import type { Knex } from 'knex';
import type { AccountRow } from '../accounts/account';
import { replacePassword } from '../accounts/credentials';
import { LIFETIME_SECONDS } from '../accounts/lifetimes';
import { hashPassword } from '../accounts/passwords';
import { hashToken, newToken } from '../accounts/tokens';
import { recordAudit } from '../curation/audit';
import { secondsFromNow } from '../database/time';
import { HttpError, invalidField } from '../http/errors';

const invitations = (db: Knex) => db<{ email: string | null }>('curator_invitations');

/** The path of a one-time link that makes `email` a curator, or with null whoever opens it. */
export async function inviteCurator(db: Knex, email: string | null): Promise<string> {
  const token = newToken();
  await invitations(db).where({ email }).delete();
  await db('curator_invitations').insert({
    token_hash: hashToken(token),
    email,
    expires_at: secondsFromNow(db, LIFETIME_SECONDS.setupLink),
  });
  return `/admin/setup?${new URLSearchParams({ token, ...(email && { email }) }).toString()}`;
}

export const listCurators = (db: Knex): Promise<string[]> =>
  db<AccountRow>('accounts').where({ curator: true }).orderBy('email').pluck('email');

/** The demo's link, for as long as there is no curator. */
export const inviteFirstCurator = async (db: Knex): Promise<string | undefined> =>
  (await listCurators(db)).length === 0 ? inviteCurator(db, null) : undefined;

/** Takes away the role and any open invitation, and says whether there was either. The account stays. */
export const removeCurator = (db: Knex, email: string): Promise<boolean> =>
  db.transaction(async (trx) => {
    const invited = await invitations(trx).where({ email }).delete();
    const [demoted] = await trx<AccountRow>('accounts')
      .where({ email, curator: true })
      .update({ curator: false }, ['id']);
    if (demoted)
      await recordAudit(trx, { actor: null, action: 'Removed curator', subject: { accountId: demoted.id } });
    return invited > 0 || demoted !== undefined;
  });

/**
 * Nobody proves an email at registration, so an existing account may be a stranger's. It therefore
 * takes the password given here and loses its sessions.
 */
export async function acceptInvitation(
  db: Knex,
  { token, email, password }: { token: string; email: string; password: string },
): Promise<AccountRow> {
  const link = (on: Knex) =>
    invitations(on).where('token_hash', hashToken(token)).where('expires_at', '>', on.fn.now());
  const expired = new HttpError(
    400,
    'link_expired',
    'This link has expired or was already used. `skingrade curator add` prints a new one.',
  );

  const invitation = await link(db).first('email');
  if (!invitation) throw expired;
  if (invitation.email !== null && invitation.email !== email) {
    throw invalidField('email', 'This link was made for another email address.');
  }
  const passwordHash = await hashPassword(password);
  return db.transaction(async (trx) => {
    if ((await link(trx).delete()) === 0) throw expired;
    await invitations(trx).whereNull('email').delete();
    const [{ id }] = (await trx<AccountRow>('accounts')
      .insert({ email, password_hash: passwordHash, curator: true })
      .onConflict('email')
      .merge(['curator'])
      .returning('id')) as [{ id: string }];
    await recordAudit(trx, { actor: null, action: 'Added curator', subject: { accountId: id } });
    return replacePassword(trx, id, passwordHash);
  });
}
