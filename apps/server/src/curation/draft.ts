import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  applyChanges,
  changesBetween,
  describeChanges,
  entryOf,
  nameOf,
  problemsCausedBy,
  SECTION_NOUNS,
  type Change,
  type Draft,
  type Entry,
  type Problem,
  type Section,
} from '@skingrade/contract/admin';
import { referenceSchema, type Reference } from '@skingrade/core';
import type { Knex } from 'knex';
import * as v from 'valibot';
import { HttpError } from '../http/errors';
import { recordAudit } from './audit';
import { currentReference } from './current';

/** One entry that differs from the published reference. A null `entry` is a removal. */
interface DraftRow {
  section: Section;
  key: string;
  entry: Entry | null;
  edited_by: string | null;
  edited_at: Date;
}

export interface OpenDraft extends Draft {
  /** The published reference with the changes made. */
  reference: Reference;
}

async function readDraft(trx: Knex.Transaction): Promise<OpenDraft> {
  const published = await currentReference(trx);
  const rows = await trx<DraftRow>('reference_draft').orderBy('position');
  const changes = rows.map(({ section, key, entry, edited_by, edited_at }) => ({
    section,
    key,
    before: entryOf(published, section, key),
    after: entry,
    editedBy: edited_by,
    editedAt: edited_at.toISOString(),
  }));
  const fingerprint = createHash('sha256')
    .update(JSON.stringify([published.version, rows]))
    .digest('base64url');
  return { published, changes, fingerprint, reference: applyChanges(published, changes) };
}

/** Runs `work` while no other process can change the draft or publish. The app's reads never wait for it. */
export const withDraft = <T>(db: Knex, work: (draft: OpenDraft, trx: Knex.Transaction) => Promise<T> | T) =>
  db.transaction(async (trx) => {
    await trx.raw('lock table reference_draft in exclusive mode');
    return work(await readDraft(trx), trx);
  });

/** Makes `next` the draft on top of `published`. `editor` made the entries in `edited`, and the rest keep theirs. */
export async function writeDraft(
  trx: Knex.Transaction,
  earlier: Draft,
  published: Reference,
  next: Reference,
  { editor = null, edited = [] }: { editor?: string | null; edited?: Change[] } = {},
): Promise<void> {
  const rows = changesBetween(published, next).map(({ section, key, after }) => {
    const same = (other: Change) => other.section === section && other.key === key;
    const kept = edited.some(same) ? undefined : earlier.changes.find(same);
    const entry = after && JSON.stringify(after);
    return { section, key, entry, edited_by: kept ? kept.editedBy : editor, edited_at: kept?.editedAt };
  });
  await trx('reference_draft').delete();
  if (rows.length > 0) await trx('reference_draft').insert(rows);
}

export function refuseProblems(problems: Problem[]): void {
  const [first] = problems;
  if (!first) return;
  const fields = Object.fromEntries(
    problems.map(({ section, key, field, message }) => [
      [section, key, field].filter(Boolean).join('.'),
      message,
    ]),
  );
  const message = first.key ? `${first.key}: ${first.message}` : first.message;
  throw new HttpError(400, 'invalid_reference', message, { fields });
}

export function refuseUnseen(draft: Draft, fingerprint: string): void {
  if (draft.fingerprint === fingerprint) return;
  throw new HttpError(
    409,
    'conflict',
    'Another curator has just changed the draft. Look through it again, then retry.',
  );
}

function auditOf(change: Change) {
  const { section, before, after } = change;
  const verb = before ? (after ? 'Edited' : 'Removed') : 'Added';
  const detail = after ? describeChanges(before ?? {}, after) : '';
  return { action: `${verb} ${SECTION_NOUNS[section]}`, subject: nameOf(change), detail };
}

export const editDraft = (db: Knex, actor: string, changes: Change[]) =>
  withDraft(db, async (draft, trx) => {
    const stale = changes.find(
      ({ section, key, before }) => !isDeepStrictEqual(entryOf(draft.reference, section, key), before),
    );
    if (stale) {
      const message = `Another curator has just changed ${nameOf(stale)}. Reload to see how it stands.`;
      throw new HttpError(409, 'conflict', message);
    }
    refuseProblems(problemsCausedBy(changes, draft.reference));

    // Parsing drops the fields that an entry should not have, even if other entries are still to be mended.
    const next = v.safeParse(referenceSchema, applyChanges(draft.reference, changes)).output as Reference;
    const edited = changesBetween(draft.reference, next);
    await writeDraft(trx, draft, draft.published, next, { editor: actor, edited });
    for (const change of edited) await recordAudit(trx, { actor, ...auditOf(change) });
    return readDraft(trx);
  });

export const discardDraft = (db: Knex, actor: string, fingerprint: string) =>
  withDraft(db, async (draft, trx) => {
    refuseUnseen(draft, fingerprint);
    await trx('reference_draft').delete();
    const detail = draft.changes.map(nameOf).join(', ');
    if (detail)
      await recordAudit(trx, { actor, action: 'Discarded draft', subject: draft.published.version, detail });
    return readDraft(trx);
  });
