import { availableParallelism } from 'node:os';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Reference } from '@skingrade/core';
import { chunk } from 'es-toolkit';
import { Piscina } from 'piscina';
import { labelOf, type Label, type Rated } from './rating';
import type { RatingTask } from './rating-thread';

/** An import cannot save rows much faster than two threads grade them, and each takes about 70 MB. */
const THREADS = Math.min(2, availableParallelism());
const MIN_LABELS_PER_THREAD = 100;

const extension = extname(import.meta.url);
const pool = new Piscina<RatingTask, Rated[]>({
  filename: fileURLToPath(new URL(`rating-thread${extension}`, import.meta.url)),
  execArgv: extension === '.ts' ? ['--require', 'tsx/cjs'] : [],
  minThreads: 0,
  maxThreads: THREADS,
  idleTimeout: 30_000,
  // Under a small limit V8 collects early. Without one, it lets each thread's garbage grow for long.
  resourceLimits: { maxOldGenerationSizeMb: 128, maxYoungGenerationSizeMb: 16 },
});

/** Grades on other threads, which leaves this one to requests and to the database. */
export async function rateAll<Item>(
  items: Item[],
  labelIn: (item: Item) => Label,
  reference: Reference,
): Promise<(Item & { rated: Rated })[]> {
  const text = JSON.stringify(reference);
  const size = Math.max(MIN_LABELS_PER_THREAD, Math.ceil(items.length / THREADS));
  const shares = chunk(items.map(labelIn).map(labelOf), size);
  const results = (await Promise.all(shares.map((labels) => pool.run({ labels, reference: text })))).flat();
  return items.map((item, index) => ({ rated: results[index] as Rated, ...item }));
}
