import { unwrap, type CatalogProduct } from '@skingrade/contract';
import { localDate } from '@skingrade/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { formatDate } from '../ui/format';
import { api } from './api';
import type { NewProduct } from './products';
import { queryClient } from './query-client';

const FRESH_MS = 5 * 60_000;
export const SHORTEST_SEARCH = 2;

/** The catalog's product with this barcode, or null. */
export function lookUpBarcode(gtin: string): Promise<CatalogProduct | null> {
  return queryClient.query({
    queryKey: ['catalog', 'barcode', gtin],
    queryFn: async () => {
      const reply = await unwrap(api.lookUpBarcode({ params: { barcode: gtin } }));
      return reply.found ? reply : null;
    },
    // A curator may add a missing product at any moment.
    staleTime: ({ state }) => (state.data ? FRESH_MS : 0),
  });
}

/** Each change of the text cancels the request before it, whose results stay until the new ones come. */
export function useCatalogSearch(text: string) {
  return useQuery({
    queryKey: ['catalog', 'search', text],
    queryFn: async ({ signal }) =>
      (await unwrap(api.searchCatalog({ query: { q: text } }, { signal }))).items,
    enabled: text.length >= SHORTEST_SEARCH,
    placeholderData: keepPreviousData,
    staleTime: FRESH_MS,
  });
}

export function creditOf({ sample, source, licence }: CatalogProduct): string {
  if (sample) return 'A fictional sample product';
  return `From ${source}${licence === null ? '' : ` (${licence})`}`;
}

/** A catalog product as the user's own. `currency` stands where it has no price. */
export const productOf = (listed: CatalogProduct, currency: string): NewProduct => ({
  source: 'catalog',
  credit:
    creditOf(listed) +
    (listed.priceDate === null ? '' : `, with its price of ${formatDate(localDate(listed.priceDate))}`),
  name: listed.name,
  brand: listed.brand,
  barcode: listed.barcode,
  category: listed.category,
  inciText: listed.inciText,
  labelPercents: listed.labelPercents,
  keepAsTyped: [],
  priceMinor: listed.priceMinor,
  currency: listed.currency ?? currency,
  sizeMl: listed.sizeMl,
});
