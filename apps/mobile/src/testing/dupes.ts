import type { Dupe } from '@skingrade/contract';
import { serve } from './server';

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

/** Answers each search for dupes with the dupes, or the reason for none, that `reply` gives. */
export const serveDupes = (reply: (query: unknown) => Dupe[] | string) =>
  serve({
    dupes: ({ body }) => {
      const found = reply(body);
      return typeof found === 'string' ? { items: [], reason: found } : { items: found, reason: null };
    },
  });
