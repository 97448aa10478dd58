import { editionOf } from '@skingrade/contract';
import { carryChanges, changesBetween, problemsOf, type ReferenceVersion } from '@skingrade/contract/admin';
import type { Reference } from '@skingrade/core';
import type { Knex } from 'knex';
import { startRegrade } from '../catalog/regrade';
import { HttpError, notFound } from '../http/errors';
import type { Services } from '../services';
import { recordAudit } from './audit';
import { currentReference } from './current';
import { refuseProblems, refuseUnseen, withDraft, writeDraft } from './draft';
import { readPage } from './paging';

interface VersionRow {
  number: number;
  version: string;
  kind: ReferenceVersion['kind'];
  content: Reference;
  /** What a release bundled, before curators' edits were carried onto it. */
  bundle: Reference | null;
  note: string;
  published_by: string | null;
  published_at: Date;
}

const SUMMARY = ['number', 'version', 'kind', 'note', 'published_by', 'published_at'] as const;

export const versions = (db: Knex) => db<VersionRow>('reference_versions');

const toVersion = ({ published_by, published_at, ...row }: Pick<VersionRow, (typeof SUMMARY)[number]>) => ({
  ...row,
  publishedBy: published_by,
  publishedAt: published_at.toISOString(),
});

const ACTIONS = { release: 'Took a release’s reference', publication: 'Published', rollback: 'Rolled back' };

interface Publication extends Pick<VersionRow, 'kind' | 'content' | 'note'> {
  edition: string;
  actor: string | null;
  bundle?: Reference;
}

/** Content that is exactly a release's bundle keeps the bundle's version, so the app sees nothing new in it. */
export async function addVersion(
  trx: Knex.Transaction,
  { kind, content, note, edition, actor, bundle }: Publication,
) {
  const number = ((await versions(trx).orderBy('number', 'desc').first('number'))?.number ?? 0) + 1;
  const version = bundle && changesBetween(bundle, content).length === 0 ? edition : `${edition}+${number}`;
  const [row] = (await trx('reference_versions')
    .insert({
      number,
      version,
      kind,
      content: JSON.stringify({ ...content, version }),
      bundle: bundle && JSON.stringify(bundle),
      note,
      published_by: actor,
    })
    .returning<VersionRow[]>(SUMMARY)) as [VersionRow];
  await recordAudit(trx, { actor, action: ACTIONS[kind], subject: version, detail: note });
  return toVersion(row);
}

export const publishDraft = (
  services: Services,
  actor: string,
  seen: { fingerprint: string; note: string },
) =>
  withDraft(services.db, async (draft, trx) => {
    refuseUnseen(draft, seen.fingerprint);
    if (draft.changes.length === 0)
      throw new HttpError(409, 'conflict', 'The draft has no changes to publish.');
    refuseProblems(problemsOf(draft.reference));

    await trx('reference_draft').delete();
    await startRegrade(services, trx);
    const edition = editionOf(draft.published.version);
    return addVersion(trx, {
      kind: 'publication',
      content: draft.reference,
      note: seen.note,
      edition,
      actor,
    });
  });

async function findVersion(db: Knex, number: number) {
  const row = await versions(db)
    .where({ number })
    .first(...SUMMARY, 'content');
  if (!row) throw notFound('There is no such version.');
  return row;
}

export const rollBack = (
  services: Services,
  actor: string,
  seen: { number: number; currentVersion: string },
) =>
  withDraft(services.db, async (draft, trx) => {
    const { content, version } = await findVersion(trx, seen.number);
    const { published } = draft;
    if (published.version !== seen.currentVersion) {
      const message = `Version ${published.version} has just been published. Check what rolling back would change now.`;
      throw new HttpError(409, 'conflict', message);
    }
    if (changesBetween(published, content).length === 0) {
      throw new HttpError(409, 'conflict', 'The version in use already has this content.');
    }
    refuseProblems(problemsOf(content));

    await writeDraft(trx, draft, content, carryChanges(draft.changes, content));
    await startRegrade(services, trx);
    const [edition, note] = [editionOf(published.version), `Back to the content of ${version}.`];
    return addVersion(trx, { kind: 'rollback', content, note, edition, actor });
  });

export async function listVersions(db: Knex, page: number) {
  const { rows, total } = await readPage<VersionRow>(
    versions(db).select(SUMMARY).orderBy('number', 'desc'),
    page,
  );
  return { items: rows.map(toVersion), total };
}

export async function getVersion(db: Knex, number: number) {
  const { content, ...row } = await findVersion(db, number);
  const previous = number > 1 ? (await findVersion(db, number - 1)).content : content;
  const current = await currentReference(db);
  return {
    ...toVersion(row),
    changes: changesBetween(previous, content),
    currentVersion: current.version,
    rollbackChanges: changesBetween(current, content),
  };
}
