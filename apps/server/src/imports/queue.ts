import type { Knex } from 'knex';
import { recordAudit } from '../curation/audit';
import { secondsFromNow } from '../database/time';
import { HttpError } from '../http/errors';
import type { Job, Services } from '../services';
import { runNextBatch } from './batch';
import { getImport } from './records';

export const INTERRUPTED = 'The file stopped arriving before its end, so nothing was imported.';

const SLICE_MS = 2_000;
const STALLED_AFTER_SECONDS = 10 * 60;
const DRY_RUN_KEPT_SECONDS = 24 * 60 * 60;

/** Gives up on files whose reader died, and drops the staged rows that nothing needs any more. */
export async function tidyImports(db: Knex): Promise<void> {
  await db('imports')
    .where({ state: 'reading' })
    .where('touched_at', '<', secondsFromNow(db, -STALLED_AFTER_SECONDS))
    .update({ state: 'failed', error: INTERRUPTED });
  await db.raw(
    `with spent as (
      update imports set staged = false
      where id in (
        select id from imports
        where staged and state not in ('reading', 'running') and not (dry_run and state = 'done' and touched_at > ?)
        for update skip locked
      )
      returning id
    ),
    batches as (delete from import_batches where import_id in (select id from spent))
    delete from import_identities where import_id in (select id from spent)`,
    [secondsFromNow(db, -DRY_RUN_KEPT_SECONDS)],
  );
}

/** Embedded Postgres never gathers statistics by itself, and the planner needs them once a catalog is large. */
export const refreshStatistics = (db: Knex) =>
  db.raw('analyze catalog_products, catalog_groups, catalog_words');

/** Works through batches for a short while, then queues itself again as long as any import is running. */
export const importJob: Job = {
  queue: { name: 'catalog-import', policy: 'short', expireInSeconds: 10 },
  everyMinutes: 5,
  async run(_, { db, jobs }) {
    const deadline = Date.now() + SLICE_MS;
    let batches = 0;
    while (Date.now() < deadline && (await runNextBatch(db))) batches++;

    if (await db('imports').where({ state: 'running' }).first('id')) {
      // With nothing to take, the last batches are in other hands, which may yet let go of them.
      return jobs.send(importJob, {}, { startAfter: batches > 0 ? 0 : 1 });
    }
    if (batches > 0) await refreshStatistics(db);
    await tidyImports(db);
  },
};

/** Starts an import whose rows are staged. The job exists if, and only if, the transaction commits. */
export async function queueImport(
  { jobs }: Services,
  trx: Knex.Transaction,
  id: number,
  actor: string | null,
) {
  const queued = await trx('imports')
    .where({ id, staged: true })
    .update({ state: 'running', error: null, queued_at: trx.fn.now() });
  if (queued === 0) throw new HttpError(409, 'conflict', INTERRUPTED);
  const { dryRun, fileName, total } = await getImport(trx, id);
  if (!dryRun)
    await recordAudit(trx, {
      actor,
      action: 'Imported file',
      subject: fileName,
      detail: `Rows: ${total.toLocaleString('en')}`,
    });
  await jobs.send(importJob, {}, { trx });
}

export const applyDryRun = (services: Services, id: number, actor: string) =>
  services.db.transaction(async (trx) => {
    await getImport(trx, id);
    const reset = await trx('imports')
      .where({ id, state: 'done', dry_run: true, staged: true })
      .update({ dry_run: false, added: 0, updated: 0, unchanged: 0, rejected: 0, notes: 0 });
    if (reset === 0)
      throw new HttpError(
        409,
        'conflict',
        'Only a dry run that finished within the last day can be applied.',
      );
    await trx('import_batches').where({ import_id: id }).update({ done: false });
    await trx('import_problems').where({ import_id: id }).delete();
    await queueImport(services, trx, id, actor);
    return getImport(trx, id);
  });

export const cancelImport = (db: Knex, id: number, actor: string) =>
  db.transaction(async (trx) => {
    const cancelled = await trx('imports').where({ id, state: 'running' }).update({ state: 'cancelled' });
    const record = await getImport(trx, id);
    if (cancelled === 0) throw new HttpError(409, 'conflict', 'This import is not running.');
    await recordAudit(trx, { actor, action: 'Cancelled import', subject: record.fileName });
    return record;
  });
