import type { CatalogImport, ImportProblem } from '@skingrade/contract/admin';
import type { Knex } from 'knex';
import { productTitle, type Product } from '../catalog/product';
import { rateAll } from '../catalog/rating-pool';
import { lockCatalogForBatch, removeSamples, saveProducts } from '../catalog/store';
import { currentReference } from '../curation/current';
import { selectRows } from '../database/rows';
import type { FileRow } from './file/rows';
import { outcomeOf, storedProducts } from './plan';

const MAX_FAILURES = 5;

interface Batch extends Pick<CatalogImport, 'id' | 'format' | 'dryRun'> {
  firstRow: number;
  rows: string;
}

// Imports run in turn, so that an old file which resumes late cannot undo a newer one.
const CLAIM = `
  with turn as (
    select id, format, dry_run from imports where state = 'running' order by queued_at, id limit 1
  )
  select turn.id, format, dry_run as "dryRun", first_row as "firstRow", rows
  from turn, lateral (
    select first_row, rows from import_batches where import_id = turn.id and not done
    order by first_row limit 1 for update skip locked
  ) batch`;

const COUNT = `
  update imports set added = added + :added, updated = updated + :updated, unchanged = unchanged + :unchanged,
    rejected = rejected + :rejected, notes = notes + :notes, failures = 0, touched_at = now(),
    state = case when state = 'running' and added + updated + unchanged + rejected + :size = total
      then 'done' else state end
  where id = :id`;

async function runBatch(
  trx: Knex.Transaction,
  { id, format, dryRun, firstRow, rows: text }: Batch,
): Promise<void> {
  const rows = JSON.parse(text) as FileRow[];
  const reference = await currentReference(trx);
  const productRows = rows.filter((entry) => 'facts' in entry);
  const graded = await rateAll(productRows, ({ facts }) => facts, reference);

  await lockCatalogForBatch(trx);
  const stored = await storedProducts(trx, id, graded);
  const problems = rows.flatMap((entry): ImportProblem[] =>
    'cause' in entry ? [{ ...entry, kind: 'rejected' }] : [],
  );
  const counts = { added: 0, updated: 0, unchanged: 0, rejected: problems.length };
  const products: Product[] = [];
  for (const [index, entry] of graded.entries()) {
    const outcome = outcomeOf(entry, stored[index], { format, reference });
    const remark = (kind: ImportProblem['kind'], cause: string) => {
      if (cause) problems.push({ row: entry.row, kind, product: productTitle(entry.facts), cause });
    };
    counts[outcome.kind]++;
    if (outcome.kind === 'rejected') remark('rejected', outcome.cause);
    else remark('note', [...entry.notes, 'note' in outcome ? outcome.note : ''].join(' ').trim());
    if ('product' in outcome) products.push(outcome.product);
  }

  const batch = trx('import_batches').where({ import_id: id, first_row: firstRow });
  await (dryRun ? batch.update({ done: true }) : batch.delete());
  if (!dryRun) {
    if (counts.added > 0) await removeSamples(trx);
    await saveProducts(
      trx,
      counts.added > 0 ? products.filter(({ origin }) => origin !== 'sample') : products,
    );
  }
  await trx.raw(
    `insert into import_problems select ?, * from json_to_recordset(?) as fresh (kind text, row int, product text, cause text)`,
    [id, JSON.stringify(problems)],
  );
  await trx.raw(COUNT, { id, ...counts, notes: problems.length - counts.rejected, size: rows.length });
}

/**
 * Takes the next free batch through one transaction: its products, problems and counts are all kept,
 * or after a crash the batch is free again. False when there is none.
 */
export async function runNextBatch(db: Knex): Promise<boolean> {
  let batch: Batch | undefined;
  try {
    await db.transaction(async (trx) => {
      [batch] = await selectRows<Batch>(trx, CLAIM);
      if (batch) await runBatch(trx, batch);
    });
    return batch !== undefined;
  } catch (error) {
    // A batch that can never succeed must not hold up the imports behind it.
    if (batch) await countFailure(db, batch);
    throw error;
  }
}

async function countFailure(db: Knex, { id, firstRow }: Batch): Promise<void> {
  await db('imports').where({ id }).increment('failures');
  await db('imports')
    .where({ id, state: 'running' })
    .where('failures', '>=', MAX_FAILURES)
    .update({
      state: 'failed',
      error: `The rows from ${firstRow} on could not be saved. The server's log says why.`,
    });
}
