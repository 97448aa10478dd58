import { unwrap, type CatalogProduct, type DupeQuery } from '@skingrade/contract';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { api } from './api';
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

/** Null asks nothing. */
export function useDupes(body: DupeQuery | null) {
  return useQuery({
    queryKey: ['catalog', 'dupes', body],
    queryFn: body ? ({ signal }) => unwrap(api.findDupes({ body }, { signal })) : skipToken,
  });
}
