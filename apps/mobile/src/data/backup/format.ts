import * as v from 'valibot';
import type { Table } from '../database';
import { instantSchema } from '../schemas';
import { exportedTables, type Backup } from './backup';
import { inconsistencyIn } from './consistency';

const FORMAT = 'skingrade-export';
/** Goes up whenever a table is added or a row's fields change. */
const VERSION = 1;
const MOST_MEGABYTES = 100;

export const exportText = ({ exportedAt, rows }: Backup): string =>
  JSON.stringify(
    {
      format: FORMAT,
      version: VERSION,
      exportedAt,
      tables: Object.fromEntries([...rows].map(([{ name }, tableRows]) => [name, tableRows])),
    },
    null,
    '\t',
  );

const headSchema = v.looseObject({
  format: v.literal(FORMAT),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

const bodySchema = v.object({
  exportedAt: v.pipe(
    instantSchema,
    v.check((instant) => !Number.isNaN(Date.parse(instant))),
  ),
  tables: v.strictObject(
    Object.fromEntries(exportedTables.map(({ name, schema }) => [name, v.array(schema)])),
  ),
});

const damaged = (cause: string) => new Error(`This export is damaged: ${cause}.`);

function causeOf(issue: v.BaseIssue<unknown>): string {
  const keys = (issue.path ?? []).map(({ key }) => key);
  const [, table, row, ...field] = keys;
  const place =
    typeof row === 'number'
      ? `${field.length > 0 ? `“${field.join('.')}” in ` : ''}row ${row + 1} of “${String(table)}”`
      : `“${String(keys.at(-1))}”`;
  if (issue.expected === 'never') return `${place} is not something that SkinGrade exports`;
  return `${place} is ${issue.input === undefined ? 'missing' : 'not valid'}`;
}

function parseJson(text: string): unknown {
  if (text === '') throw new Error('This file is empty.');
  try {
    return JSON.parse(text);
  } catch {
    if (text.includes(FORMAT)) throw damaged('it was cut short or edited, and is no longer valid JSON');
    return null;
  }
}

/** Checks an export whole, and throws an error that names the first thing wrong with it. */
export async function readExport(file: Pick<Blob, 'size' | 'text'>): Promise<Backup> {
  if (file.size > MOST_MEGABYTES * 1e6) {
    throw new Error(`This file is over ${MOST_MEGABYTES} MB, which is too large to be an export.`);
  }
  const text = await file.text().catch((cause: unknown) => {
    throw new Error('This file could not be read as text.', { cause });
  });
  // Trimming also drops the byte order mark that some editors add.
  const json = parseJson(text.trim());
  if (!v.is(headSchema, json)) {
    throw new Error('This is not a SkinGrade export. Choose the .json file that “Export your data” made.');
  }
  if (json.version > VERSION) {
    throw new Error('This export was made by a newer SkinGrade. Update the app, then import it.');
  }
  const body = v.safeParse(bodySchema, json, { abortEarly: true });
  if (!body.success) throw damaged(causeOf(body.issues[0]));

  const { exportedAt, tables } = body.output;
  const backup = {
    exportedAt,
    rows: new Map<Table, unknown[]>(exportedTables.map((table) => [table, tables[table.name] ?? []])),
  };
  const inconsistency = inconsistencyIn(backup);
  if (inconsistency) throw damaged(inconsistency);
  return backup;
}
