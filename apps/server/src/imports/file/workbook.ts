import type { CellValue } from 'exceljs';
import { unzipSync } from 'fflate';
import { UnreadableFile } from './layout';

// A workbook keeps its text apart from its rows, so it is read whole, and must be small enough for that.
const MAX_MEGABYTES = 50;
const tooLarge = () =>
  new UnreadableFile(`A workbook may hold ${MAX_MEGABYTES} MB once unpacked. Save this one as CSV UTF-8.`);

function cellText(value: CellValue): string {
  if (value === null || value === undefined) return '';
  // A spreadsheet shows 15 digits, which hides the noise of its arithmetic.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  if (typeof value !== 'object') return String(value);
  if (value instanceof Date) return value.toJSON().slice(0, 10);
  if ('richText' in value) return value.richText.map(({ text }) => text).join('');
  if ('hyperlink' in value) return cellText(value.text);
  return 'error' in value ? value.error : cellText(value.result);
}

async function load(file: Buffer<ArrayBuffer>) {
  let unpacked = 0;
  const measure = ({ originalSize }: { originalSize: number }) => {
    unpacked += originalSize;
    return false;
  };
  unzipSync(file, { filter: measure });
  if (unpacked > MAX_MEGABYTES * 1e6) throw tooLarge();
  const { default: exceljs } = await import('exceljs');
  return new exceljs.Workbook().xlsx.load(new Uint8Array(file).buffer);
}

/** The rows of each visible sheet of an xlsx file, empty ones included. */
export async function readWorkbook(
  bytes: AsyncIterable<Buffer>,
): Promise<{ name: string; rows: string[][] }[]> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of bytes) {
    size += chunk.length;
    if (size > MAX_MEGABYTES * 1e6) throw tooLarge();
    chunks.push(chunk);
  }

  try {
    const { worksheets } = await load(Buffer.concat(chunks));
    return worksheets
      .filter(({ state }) => state !== 'hidden' && state !== 'veryHidden')
      .map((sheet) => ({
        name: sheet.name,
        rows: Array.from(sheet.getSheetValues().slice(1), (row) =>
          Array.isArray(row) ? Array.from(row.slice(1), cellText) : [],
        ),
      }));
  } catch (cause) {
    if (cause instanceof UnreadableFile) throw cause;
    throw new UnreadableFile('The file is not a readable xlsx workbook. Save it again, or as CSV UTF-8.', {
      cause,
    });
  }
}
