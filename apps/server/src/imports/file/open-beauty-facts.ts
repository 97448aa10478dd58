import { inferCategory, parseSize, readBarcode } from '@skingrade/core';
import { unescape } from 'es-toolkit';
import { barcodeInCell, type Layout } from './layout';

/** Contributors' text holds HTML escapes. */
const tidy = (cell: string) => unescape(cell).trim();

/**
 * The layout of an Open Beauty Facts export, if this row is its header. The full export has one name and one
 * list for each product, and quotes nothing. A search export has a column for each language, and quotes.
 */
export function openBeautyFactsLayout(cells: string[]): Layout | null {
  const header = cells.map((heading) => heading.trim().toLowerCase().replaceAll(' ', '_'));
  const columns = (...headings: string[]) =>
    headings.map((name) => header.indexOf(name)).filter((at) => at >= 0);
  const languages = header.flatMap(
    (heading) => /^(?:product_name|ingredients_text)_(\w\w)$/.exec(heading)?.[1] ?? [],
  );
  const translations = (field: string) => ({
    preferred: columns(field, `${field}_en`),
    byLanguage: new Map(languages.flatMap((code) => columns(`${field}_${code}`).map((at) => [code, at]))),
  });

  const [names, lists] = [translations('product_name'), translations('ingredients_text')];
  const [code, language, brands, quantity] = [
    columns('code'),
    columns('lc'),
    columns('brands'),
    columns('quantity'),
  ];
  const categories = columns('categories_en', 'categories_tags', 'categories');
  if (code.length === 0 || lists.preferred.length + lists.byLanguage.size === 0) return null;

  return {
    format: 'openBeautyFacts',
    unquoted: header.includes('created_t'),
    ignoredColumns: [],
    read: (row) => {
      const first = (places: number[]) =>
        tidy(places.map((at) => row[at]).find((cell) => cell?.trim()) ?? '');
      const translated = ({ preferred, byLanguage }: typeof names) =>
        first([...preferred, byLanguage.get(first(language)) ?? -1, ...byLanguage.values()]);

      const { barcode, problem } = barcodeInCell(first(code));
      const reading = readBarcode(barcode);
      // A scan can still find and grade a product that nobody has named.
      const name = translated(names) || (reading.ok ? `Product ${barcode}` : '');
      const size = first(quantity);
      return {
        fields: {
          name,
          brand: first(brands).replace(/^[a-z]{2}:|,.*/gs, ''),
          barcode: reading.ok ? barcode : '',
          inciText: translated(lists),
          category: inferCategory({ name, sourceCategory: first(categories).replace(/\b\w\w:|-/g, ' ') }),
          // A quantity without a unit is a count here.
          size: /\p{L}/u.test(size) && parseSize(size).ok ? size : '',
          source: 'Open Beauty Facts',
          licence: 'ODbL 1.0',
        },
        problem,
        notes: reading.ok ? [] : [`Taken without its code. ${reading.message}`],
      };
    },
  };
}
