import type { ImportDefaults } from '@skingrade/contract/admin';
import { CATEGORIES, inferCategory, parseDecimal, type LabelPercent } from '@skingrade/core';
import { possibleDays } from './dates';
import { barcodeInCell, UnreadableFile, type Draft, type Layout } from './layout';

/** Each column's headings, in lower case without spaces or punctuation. A group captures a currency or unit. */
const HEADINGS = {
  brand: /^brand(?:s|name)?$/,
  name: /^(?:name|product|productname)$/,
  category: /^category$/,
  price: /^price(?:in)?([a-z]{3})?$/,
  currency: /^currency(?:code)?$/,
  size: /^size(?:in)?(ml|g|oz|floz)?$/,
  ingredients: /^(?:ingredients?|inci)(?:list|text)?$/,
  barcode: /^(?:barcode|ean|ean13|upc|gtin)$/,
  price_date: /^(?:pricedate|dateofprice|priceasof)$/,
  label_percents: /^labelpercent(?:age)?s$/,
  source: /^source$/,
  licence: /^licen[cs]e$/,
};
export type Column = keyof typeof HEADINGS;
export const COLUMNS = Object.keys(HEADINGS) as Column[];

const FORMULA_START = /^'*[=+\-@＝＋－＠]/;
/** A leading apostrophe keeps a spreadsheet from running a cell. Reading takes it off again. */
export const asPlainCell = (text: string): string => (FORMULA_START.test(text) ? `'${text}` : text);
const fromPlainCell = (cell: string) => (FORMULA_START.test(cell) ? cell.replace(/^'/, '') : cell);

export const percentsCell = (percents: LabelPercent[]): string =>
  percents
    .map(({ activeId, percent, classTotal }) => `${activeId}=${percent}${classTotal ? ' total' : ''}`)
    .join('; ');

function readPercents(cell: string): LabelPercent[] | null {
  const percents: LabelPercent[] = [];
  for (const pair of cell.split(';').filter((text) => text.trim() !== '')) {
    const [activeId = '', number = ''] = pair.trim().toLowerCase().split('=');
    const percent = parseDecimal(number.replace(/total$/, ''), 100);
    if (!percent.ok) return null;
    percents.push({
      activeId: activeId.trim(),
      percent: percent.value,
      ...(number.endsWith('total') && { classTotal: true }),
    });
  }
  return percents;
}

const NOTHING = /^(?:#?n\/?a|null|none|nan|[-–—])$/i;

type Places = Partial<Record<Column, { index: number; unit?: string }>>;

function readRow(places: Places, cells: string[], defaults: ImportDefaults): Draft {
  const cell = (column: Column) => cells[places[column]?.index ?? -1]?.trim() ?? '';
  const text = (column: Column) => fromPlainCell(cell(column));
  const value = (column: Column) => (NOTHING.test(cell(column)) ? '' : text(column));

  const [name, category, price, size] = [text('name'), text('category'), value('price'), value('size')];
  const { barcode, problem: barcodeProblem } = barcodeInCell(value('barcode'));
  const days = price && value('price_date') ? possibleDays(value('price_date')) : [defaults.priceDate];
  const labelPercents = readPercents(value('label_percents'));

  const fields: Draft['fields'] = {
    name,
    brand: text('brand'),
    barcode,
    inciText: text('ingredients'),
    category: category
      ? (CATEGORIES.find((own) => own === category.toLowerCase()) ??
        inferCategory({ name, sourceCategory: category }))
      : undefined,
    labelPercents: labelPercents ?? [],
    price,
    currency: value('currency') || (places.price?.unit ?? defaults.currency),
    priceDate: days[0] ?? value('price_date'),
    size: places.size?.unit && /^[\d.,]+$/.test(size) ? `${size} ${places.size.unit}` : size,
    source: text('source') || defaults.source,
    licence: text('licence') || defaults.licence,
  };

  const problems = [
    COLUMNS.some((column) => cell(column).includes('\ufffd')) &&
      'It holds characters that are not UTF-8. Save the file as "CSV UTF-8" or as xlsx.',
    barcodeProblem,
    days.length > 1 &&
      `The price date "${value('price_date')}" could mean ${days.join(' or ')}. Write it in that form.`,
    !labelPercents && 'Write label percentages like niacinamide=10; retinol=0.3.',
  ];
  return { fields, problem: problems.find((problem) => typeof problem === 'string') };
}

/** The layout of a curator's sheet, if this row is its header. */
export function curatorLayout(header: string[]): Layout | null {
  const places: Places = {};
  const ignoredColumns: string[] = [];
  let repeated: Column | undefined;
  header.forEach((heading, index) => {
    const plain = heading.toLowerCase().replace(/[^\p{L}\d]/gu, '');
    const column = COLUMNS.find((candidate) => HEADINGS[candidate].test(plain));
    if (column && places[column]) repeated = column;
    else if (column) places[column] = { index, unit: HEADINGS[column].exec(plain)?.[1] };
    else if (plain) ignoredColumns.push(heading.replace(/\p{C}/gu, ' ').trim());
  });
  if (!places.name || !places.ingredients) return null;
  if (repeated) throw new UnreadableFile(`Two columns could be "${repeated}". Remove or rename one.`);
  return { format: 'curator', ignoredColumns, read: (cells, defaults) => readRow(places, cells, defaults) };
}
