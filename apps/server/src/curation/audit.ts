import type { AuditEntry } from '@skingrade/contract/admin';
import type { Knex } from 'knex';
import { readPage } from './paging';

interface AuditEvent {
  /** A curator's email, or null for the server and its commands. */
  actor: string | null;
  /** As the log shows it: `Edited product`. */
  action: string;
  /** A user is named by their account, so that deleting it takes their email out of the log. */
  subject: string | { accountId: string };
  detail?: string;
}

/** Call it in the transaction that makes the change, so that neither exists without the other. */
export async function recordAudit(
  db: Knex,
  { actor, action, subject, detail = '' }: AuditEvent,
): Promise<void> {
  const about = typeof subject === 'string' ? { subject } : { account_id: subject.accountId };
  await db('audit_log').insert({ actor, action, detail, ...about });
}

const SUBJECT = "coalesce(subject, accounts.email, 'A deleted account')";

export async function listAudit(db: Knex, { q, page }: { q: string; page: number }) {
  const query = db('audit_log')
    .leftJoin('accounts', 'accounts.id', 'account_id')
    .select('audit_log.id', 'at', 'actor', 'action', 'detail', db.raw(`${SUBJECT} as subject`))
    .orderBy('audit_log.id', 'desc');
  for (const word of q.split(/\s+/).filter(Boolean)) {
    query.whereRaw(`strpos(lower(concat_ws(' ', actor, action, ${SUBJECT}, detail)), lower(?)) > 0`, [word]);
  }
  const { rows, total } = await readPage<Omit<AuditEntry, 'at'> & { at: Date }>(query, page);
  return { items: rows.map((row) => ({ ...row, at: row.at.toISOString() })), total };
}
