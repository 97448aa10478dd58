import type { CatalogImport, ImportProblem } from '@skingrade/contract/admin';
import type { Knex } from 'knex';
import { readPage } from '../curation/paging';
import { selectRows } from '../database/rows';
import { notFound } from '../http/errors';

type Row = Omit<CatalogImport, 'startedAt'> & { startedAt: Date };

const selectImports = (db: Knex) =>
  db('imports').select(
    db.raw(`id, file_name as "fileName", format, dry_run as "dryRun", state, error, total, added, updated,
      unchanged, rejected, notes, ignored_columns as "ignoredColumns", started_by as "startedBy",
      started_at as "startedAt", dry_run and staged and state = 'done' as "canApply"`),
  );

const presented = (row: Row): CatalogImport => ({ ...row, startedAt: row.startedAt.toISOString() });

export async function getImport(db: Knex, id: number): Promise<CatalogImport> {
  const [row] = (await selectImports(db).where({ id })) as Row[];
  if (!row) throw notFound('There is no such import.');
  return presented(row);
}

export async function listImports(db: Knex, page: number) {
  const { rows, total } = await readPage<Row>(selectImports(db).orderBy('id', 'desc'), page);
  return { items: rows.map(presented), total };
}

const selectProblems = (db: Knex, id: number, kind: ImportProblem['kind']) =>
  db('import_problems')
    .select('row', 'kind', 'product', 'cause')
    .where({ import_id: id, kind })
    .orderBy('row');

/** Up to six causes that several rows share, commonest first. */
export const commonCauses = (db: Knex, id: number, kind: ImportProblem['kind']) =>
  selectRows<{ cause: string; count: number }>(
    db,
    `select cause, count(*)::int from import_problems where import_id = ? and kind = ?
    group by cause having count(*) > 1 order by count desc, cause limit 6`,
    [id, kind],
  );

export async function listProblems(
  db: Knex,
  id: number,
  { kind, cause, page }: Pick<ImportProblem, 'kind' | 'cause'> & { page: number },
) {
  await getImport(db, id);
  const query = selectProblems(db, id, kind).where(cause ? { cause } : {});
  const { rows, total } = await readPage<ImportProblem>(query, page);
  return { items: rows, total, causes: await commonCauses(db, id, kind) };
}

/** Every problem of one kind, a page at a time. */
export async function* allProblems(
  db: Knex,
  id: number,
  kind: ImportProblem['kind'],
): AsyncIterable<ImportProblem> {
  for (let after: number | undefined = 0; after !== undefined;) {
    const page = (await selectProblems(db, id, kind).where('row', '>', after).limit(1000)) as ImportProblem[];
    yield* page;
    after = page.at(-1)?.row;
  }
}
