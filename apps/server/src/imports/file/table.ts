import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseWhole } from 'csv-parse/sync';
import { curatorLayout } from './curator';
import { UnreadableFile, type Layout } from './layout';
import { openBeautyFactsLayout } from './open-beauty-facts';
import { readWorkbook } from './workbook';

const HEAD_BYTES = 256 * 1024;
const HEADER_WITHIN_ROWS = 50;

export interface Table {
  layout: Layout;
  header: string[];
  /** How many cells a row may have. In a delimited file, more mean that they have slipped. */
  width: number;
  /** Every row of the file, from the first, and where among them the header stands. */
  rows: AsyncIterable<string[]> | Iterable<string[]>;
  headerIndex: number;
}

function findHeader(rows: string[][]) {
  for (const [headerIndex, header] of rows.slice(0, HEADER_WITHIN_ROWS).entries()) {
    const layout = openBeautyFactsLayout(header) ?? curatorLayout(header);
    if (layout) return { layout, header, headerIndex };
  }
  return null;
}

const noHeader = () =>
  new UnreadableFile(
    'No header row was found. A sheet needs columns headed "name" and "ingredients", and an ' +
      'Open Beauty Facts export needs "code" and "ingredients_text".',
  );

/** A stream's first bytes, and the whole stream again. */
async function peek(bytes: AsyncIterable<Buffer>): Promise<[Buffer, AsyncIterable<Buffer>]> {
  const rest = bytes[Symbol.asyncIterator]();
  const chunks: Buffer[] = [];
  for (let size = 0; size < HEAD_BYTES;) {
    const next = await rest.next();
    if (next.done) break;
    chunks.push(next.value);
    size += next.value.length;
  }
  const head = Buffer.concat(chunks);
  async function* whole() {
    yield head;
    yield* { [Symbol.asyncIterator]: () => rest };
  }
  return [head, whole()];
}

/** Passes `source` through a stream, and words that stream's own errors for the curator. */
async function* through<T>(source: AsyncIterable<Buffer>, stream: NodeJS.ReadWriteStream): AsyncIterable<T> {
  try {
    // A failure anywhere in the pipeline is thrown by the reading, so the callback has nothing to add.
    yield* pipeline(source, stream, () => undefined) as AsyncIterable<T>;
  } catch (cause) {
    if (cause instanceof CsvError) {
      const row = Number(cause.records) + 1;
      throw new UnreadableFile(`Row ${row} never ends. Look there for an unclosed quotation mark.`, {
        cause,
      });
    }
    if (cause instanceof Error && 'code' in cause && String(cause.code).startsWith('Z_')) {
      throw new UnreadableFile('The gzipped file is damaged or incomplete.', { cause });
    }
    throw cause;
  }
}

const CSV_OPTIONS: Options = {
  bom: true,
  relax_quotes: true,
  relax_column_count: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  max_record_size: 1_000_000,
};

function delimitedTable(head: Buffer, bytes: AsyncIterable<Buffer>): Table {
  for (const delimiter of ['\t', ',', ';', '|']) {
    const options = { ...CSV_OPTIONS, delimiter };
    const found = findHeader(
      parseWhole(head, { ...options, to: HEADER_WITHIN_ROWS, skip_records_with_error: true }),
    );
    if (!found) continue;
    const quote = found.layout.unquoted && delimiter === '\t' ? null : '"';
    return { ...found, width: found.header.length, rows: through(bytes, parse({ ...options, quote })) };
  }
  throw noHeader();
}

async function workbookTable(bytes: AsyncIterable<Buffer>): Promise<Table> {
  const tables = (await readWorkbook(bytes)).flatMap((sheet) => {
    const found = findHeader(sheet.rows);
    return found ? [{ ...found, ...sheet, width: Infinity }] : [];
  });
  if (tables.length > 1) {
    const names = tables.map(({ name }) => `"${name}"`).join(' and ');
    throw new UnreadableFile(`The sheets ${names} each hold products. Import one sheet at a time.`);
  }
  if (!tables[0]) throw noHeader();
  return tables[0];
}

/** Tells a file's kind from its content, never its name, and finds its header. */
export async function openTable(file: AsyncIterable<Buffer>): Promise<Table> {
  let [head, bytes] = await peek(file);
  const startsWith = (hex: string) => head.toString('hex', 0, 4).startsWith(hex);
  if (startsWith('1f8b')) [head, bytes] = await peek(through(bytes, createGunzip()));

  if (head.length === 0) throw new UnreadableFile('The file is empty.');
  if (startsWith('d0cf11e0')) {
    throw new UnreadableFile(
      'This is an old xls file, or a workbook with a password. Save it as plain xlsx.',
    );
  }
  return startsWith('504b0304') ? workbookTable(bytes) : delimitedTable(head, bytes);
}
