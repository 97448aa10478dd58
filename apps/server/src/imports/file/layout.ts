import type { CatalogImport, ImportDefaults, ProductForm } from '@skingrade/contract/admin';

/** A fault of the whole file, as against one row's. */
export class UnreadableFile extends Error {}

/** One row's cells under the names of the product form, not yet checked. */
export interface Draft {
  fields: Partial<ProductForm> & Pick<ProductForm, 'name' | 'brand'>;
  /** Set when the row cannot be taken, whatever the form says of it. */
  problem?: string;
  notes?: string[];
}

/** What a header row says about the rows beneath it. */
export interface Layout {
  format: CatalogImport['format'];
  /** Set where a quotation mark in a tab-separated file is a character like any other. */
  unquoted?: boolean;
  ignoredColumns: string[];
  read: (cells: string[], defaults: ImportDefaults) => Draft;
}

/** Undoes what a spreadsheet does to a barcode, where that is possible. Older exports also drop leading zeros. */
export function barcodeInCell(cell: string): Pick<Draft, 'problem'> & { barcode: string } {
  const barcode = cell.replace(/^'|^="|"$|[.,]00?$/g, '');
  if (/^\d(?:[.,]\d+)?E\+?\d+$/i.test(barcode)) {
    const problem = `A spreadsheet rounded the barcode to ${barcode}. Format that column as text and enter it again.`;
    return { barcode, problem };
  }
  const isShort = /^(\d{7}|\d{9,11})$/.test(barcode);
  return { barcode: isShort ? barcode.padStart(barcode.length === 7 ? 8 : 12, '0') : barcode };
}
