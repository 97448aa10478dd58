import type { Dupe } from '@skingrade/contract';

export const newDupe = (fields: Partial<Dupe> = {}): Dupe => ({
  id: 'good',
  name: 'Good Serum',
  brand: 'Sample Co',
  barcode: null,
  inciText: 'Aqua, Niacinamide 7%, Glycerin, Phenoxyethanol',
  labelPercents: [],
  category: 'serum',
  letter: 'A',
  priceMinor: 1500,
  currency: 'USD',
  priceDate: '2026-03-01',
  sizeMl: 30,
  source: 'Open Beauty Facts',
  licence: 'ODbL 1.0',
  sample: false,
  profile: { niacinamide: 100 },
  similarity: 1,
  pricePerMl: 0.5,
  savingsPercent: 83,
  rateDate: null,
  ...fields,
});

/** Answers each search for dupes with what `reply` makes of it, and gives the searches as they come. */
export function serveDupes(reply: (query: Record<string, unknown>) => Dupe[] | string) {
  const queries: unknown[] = [];
  const others = globalThis.fetch;
  globalThis.fetch = (url, init) => {
    if (!(url as string).endsWith('/api/dupes')) return others(url, init);
    const query = JSON.parse(init?.body as string) as Record<string, unknown>;
    queries.push(query);
    const found = reply(query);
    const body = typeof found === 'string' ? { items: [], reason: found } : { items: found, reason: null };
    return Promise.resolve(
      new Response(JSON.stringify(body), { headers: { 'content-type': 'application/json' } }),
    );
  };
  return queries;
}
