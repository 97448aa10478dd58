import type { Knex } from 'knex';
import { secondsFromNow } from '../database/time';
import { HttpError } from '../http/errors';
import type { Job, Services } from '../services';
import type { AccountRow } from './account';
import { replacePassword } from './credentials';
import { LIFETIME_SECONDS } from './lifetimes';
import { hashPassword } from './passwords';
import { countAttempt, throttle } from './throttle';
import { hashToken, newToken } from './tokens';

async function sendMail({ config, print }: Services, mail: { to: string; subject: string; text: string }) {
  if (!config.mail) {
    if (config.demo) print(`\nMail to ${mail.to}: ${mail.subject}\n\n${mail.text}\n`);
    return;
  }
  const { createTransport } = await import('nodemailer');
  // Nodemailer's own limits of up to ten minutes would outlast the job. It reads options from the address.
  const address = new URL(config.mail.smtpUrl);
  for (const limit of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    address.searchParams.set(limit, '15000');
  }
  await createTransport(address.href).sendMail({ from: config.mail.from, ...mail });
}

/** A job, so that the request takes as long without an account as with one, and a failed send is retried. */
export const resetMailJob: Job<{ email: string }> = {
  queue: { name: 'reset-mail', retryLimit: 6, retryDelay: 5 },
  async run({ email }, services) {
    const { db, config } = services;
    const account = await db<AccountRow>('accounts').where({ email }).first('id');
    if (!account) return;
    const token = newToken();
    await db('password_resets').insert({
      token_hash: hashToken(token),
      account_id: account.id,
      expires_at: secondsFromNow(db, LIFETIME_SECONDS.resetLink),
    });
    await sendMail(services, {
      to: email,
      subject: 'Reset your SkinGrade password',
      text: [
        'Open this link within an hour to choose a new password:',
        `${config.publicUrl ?? ''}/reset-password?token=${token}`,
        'If you did not ask for it, ignore this mail. Your password stays as it is.',
      ].join('\n\n'),
    });
  },
};

export async function requestReset(
  { db, config, jobs }: Services,
  email: string,
  network: string,
): Promise<void> {
  if (!config.mail && !config.demo) {
    throw new HttpError(
      409,
      'mail_not_set_up',
      'This server cannot send mail. Ask whoever runs it for help.',
    );
  }
  await throttle(db, ['resetByNetwork', network]);
  // Past this limit the owner already holds links that outlast it, so nobody can block their reset.
  if ((await countAttempt(db, ['resetByEmail', email])) === 0) await jobs.send(resetMailJob, { email });
}

export async function completeReset(db: Knex, token: string, password: string): Promise<AccountRow> {
  const link = (on: Knex) =>
    on<{ account_id: string }>('password_resets')
      .where('token_hash', hashToken(token))
      .where('expires_at', '>', on.fn.now());
  const expired = new HttpError(
    400,
    'link_expired',
    'This link has expired or was already used. Ask for a new one.',
  );

  const owner = await link(db).first('account_id');
  if (!owner) throw expired;
  const passwordHash = await hashPassword(password);
  return db.transaction(async (trx) => {
    // Of several links used at once, the first one wins and ends the others.
    await trx('accounts').where({ id: owner.account_id }).forUpdate();
    if (!(await link(trx).first())) throw expired;
    return replacePassword(trx, owner.account_id, passwordHash);
  });
}
