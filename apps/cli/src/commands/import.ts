import { open } from 'node:fs/promises';
import { basename } from 'node:path';
import type { CatalogImport } from '@skingrade/contract/admin';
import { counted } from '@skingrade/core';
import type { ImportProgress } from '@skingrade/server';
import type { Command } from 'commander';
import { EXIT, printable } from '../terminal';

interface Options {
  dataDir?: string;
  dryRun?: boolean;
  currency?: string;
  priceDate?: string;
  source?: string;
  licence?: string;
}

const count = (number: number) => number.toLocaleString('en');

/** Holds the response itself, since fetch cancels the unread body of one that is garbage collected. */
async function* download(response: Response): AsyncIterable<Buffer> {
  try {
    for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) yield Buffer.from(chunk);
  } catch (cause) {
    throw new Error('The download broke off, so nothing was imported.', { cause });
  }
}

async function openSource(source: string): Promise<{ fileName: string; bytes: AsyncIterable<Buffer> }> {
  if (!/^https?:\/\//i.test(source)) {
    const file = await open(source).catch((cause: unknown) => {
      throw (cause as NodeJS.ErrnoException).code === 'ENOENT'
        ? new Error(`There is no file ${source}.`)
        : cause;
    });
    if ((await file.stat()).isDirectory()) throw new Error(`${source} is a folder. Name a file in it.`);
    return { fileName: basename(source), bytes: file.createReadStream() };
  }

  if (!URL.canParse(source)) throw new Error('That URL is not valid.');
  // The query may hold a key, so messages and the import's record leave it out.
  const { host, pathname } = new URL(source);
  const response = await fetch(source, { headers: { 'User-Agent': 'SkinGrade' } }).catch((cause: unknown) => {
    throw new Error(`Cannot reach ${host}.`, { cause });
  });
  if (!response.ok || !response.body) throw new Error(`${host} answered ${response.status} for ${pathname}.`);
  return { fileName: host + pathname, bytes: download(response) };
}

/** Rewrites one line on a terminal, and adds a line every few seconds to a log. */
function progressLine() {
  const { stderr } = process;
  let shownAt = Date.now();
  const wipe = () => stderr.isTTY && stderr.write('\r\x1b[K');
  return {
    wipe,
    show: (progress: ImportProgress) => {
      if (Date.now() - shownAt < (stderr.isTTY ? 100 : 2_000)) return;
      shownAt = Date.now();
      const text =
        'read' in progress
          ? `Reading: ${counted(progress.read, 'row')}`
          : `Grading: ${count(progress.done)} of ${counted(progress.total, 'row')}`;
      wipe();
      stderr.write(stderr.isTTY ? text : `${text}\n`);
    },
  };
}

function summary({
  dryRun,
  total,
  added,
  updated,
  unchanged,
  rejected,
  ignoredColumns,
}: CatalogImport): string[] {
  const counts = Object.entries({ added, updated, unchanged, rejected }).map(
    ([what, n]) => `${count(n)} ${what}`,
  );
  return [
    ...(ignoredColumns.length > 0 ? [`Ignored columns: ${ignoredColumns.join(', ')}.`] : []),
    `${counted(total, 'row')}: ${counts.join(', ')}.`,
    ...(dryRun ? ['This was a dry run, so the catalog is as it was.'] : []),
  ];
}

async function importFile(source: string, { dataDir, dryRun = false, ...given }: Options, command: Command) {
  const [{ safeParse }, { importDefaultsSchema }, { allProblems, commonCauses, runImport, withServices }] =
    await Promise.all([import('valibot'), import('@skingrade/contract/admin'), import('@skingrade/server')]);
  const defaults = safeParse(importDefaultsSchema, given);
  if (!defaults.success) command.error(`error: ${defaults.issues[0].message}`);
  const file = await openSource(source);

  await withServices({ dataDir }, async (services) => {
    const { show, wipe } = progressLine();
    const request = { ...file, dryRun, defaults: defaults.output, actor: null };
    const result = await runImport(services, request, show).finally(wipe);

    for (const kind of ['note', 'rejected'] as const) {
      for await (const { row, product, cause } of allProblems(services.db, result.id, kind)) {
        console.log(
          printable(
            `${kind === 'note' ? 'Note on' : 'Rejected'} row ${row}${product && ` (${product})`}: ${cause}`,
          ),
        );
      }
    }
    for (const { cause, count: rows } of await commonCauses(services.db, result.id, 'rejected')) {
      console.log(printable(`Rejected ${counted(rows, 'time')}: ${cause}`));
    }
    for (const line of summary(result)) console.log(printable(line));
    if (result.state !== 'done') throw new Error(result.error ?? 'A curator cancelled the import.');
    if (result.rejected === result.total) process.exitCode = EXIT.failed;
  });
}

export function addImportCommand(program: Command): void {
  program
    .command('import')
    .description('add products to the catalog, or bring them up to date')
    .argument('<file|url>', "a curator's CSV, TSV or xlsx, or an Open Beauty Facts export, gzipped or not")
    .option('--data-dir <dir>', 'the embedded database to fill (default: DATABASE_URL, else .skingrade)')
    .option('--dry-run', 'report what would change, and change nothing')
    .option('--currency <code>', 'the currency of prices that name none')
    .option('--price-date <yyyy-mm-dd>', 'the date of prices that have none (default: today)')
    .option('--source <text>', 'whom to credit for rows that name no source')
    .option('--licence <text>', 'the licence of rows that name none')
    .action(importFile);
}
