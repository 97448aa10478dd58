import { readFileSync } from 'node:fs';
import { parse, type Options } from 'csv-parse/sync';
import { realDataPath } from './folder';

export interface CatalogRow {
  brand: string;
  name: string;
  category: string;
  price: string;
  currency: string;
  size: string;
  ingredients: string;
}

export interface DoseCase {
  brand: string;
  source: string;
  inciText: string;
  activeId: string;
  percent: number;
  effectiveMin: number;
  baselines: { specRule: boolean; markerRule: boolean };
}

const read = (name: string): string => readFileSync(realDataPath(name), 'utf8');

const table = <Row>(name: string, options?: Options): Row[] =>
  parse(read(name), { columns: true, bom: true, ...options }) as Row[];

/** Sephora's US skincare catalog of March 2023. Some rows are kits or hold prose. */
export const catalogRows = (): CatalogRow[] => table('catalog-us-2023.csv');

/** Doses that makers declared, each with its list, percentages removed. */
export const doseCases = (): DoseCase[] =>
  read('dose-cases.jsonl')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line) as DoseCase);

/** The INCI names in the European Commission's CosIng inventory, in capitals. */
export const cosingNames = (): { name: string; functions: string }[] =>
  table<{ inci_name: string; function: string }>('cosing-2020.csv').map((row) => ({
    name: row.inci_name,
    functions: row.function,
  }));

/** Lists as Open Beauty Facts' volunteers typed or scanned them, one for each product and language. */
export const openBeautyFactsLists = (): { code: string; language: string; inciText: string }[] =>
  table<Record<string, string> & { code: string }>('open-beauty-facts-2024.tsv', {
    delimiter: '\t',
    relax_quotes: true,
  }).flatMap((row) =>
    Object.entries(row).flatMap(([column, inciText]) => {
      const language = /^ingredients_text_([a-z]{2})$/.exec(column)?.[1];
      return language && inciText.trim() ? [{ code: row.code, language, inciText }] : [];
    }),
  );
