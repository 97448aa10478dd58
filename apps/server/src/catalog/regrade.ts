import { Readable } from 'node:stream';
import type { Letter, Reference } from '@skingrade/core';
import { chunk } from 'es-toolkit';
import type { Knex } from 'knex';
import { currentReference } from '../curation/current';
import { selectRows } from '../database/rows';
import type { Job, Services } from '../services';
import type { StoredProduct } from './product';
import { rulesetOf } from './rating';
import { rateAll } from './rating-pool';
import { lockCatalog, saveRatings, selectProducts } from './store';

const JOB_ROWS = 4_000;
const BATCH_ROWS = 1_000;
const PREVIEW_ROWS = 5_000;
const PREVIEW_EXAMPLES = 100;

/** A list that a new ruleset can no longer read keeps its place in the catalog, without a grade. */
async function regraded(products: StoredProduct[], reference: Reference): Promise<StoredProduct[]> {
  const ungraded = { letter: 'none', score: 0, profile: {}, ruleset: rulesetOf(reference) } as const;
  const results = await rateAll(products, (product) => product, reference);
  return results.map(({ rated, ...product }) => Object.assign(product, rated.ok ? rated.rating : ungraded));
}

/** Two ranges of the index, where `<>` would read the whole table to find none. */
async function someOutdated(db: Knex, ruleset: string) {
  const beyond = (side: '<' | '>') =>
    selectProducts(db, `where ruleset ${side} ? order by ruleset limit ${JOB_ROWS}`, [ruleset]);
  const earlier = await beyond('<');
  return earlier.length > 0 ? earlier : beyond('>');
}

/**
 * Re-grades some batches and queues itself again. The rows themselves say what is left, so any process can resume.
 * It also runs by the clock, for a product that was being saved while a version was published.
 */
export const regradeJob: Job = {
  queue: { name: 'catalog-regrade', policy: 'short', expireInSeconds: 10 },
  everyMinutes: 5,
  async run(_, services) {
    const reference = await currentReference(services.db);
    const outdated = await someOutdated(services.db, rulesetOf(reference));
    if (outdated.length === 0) return;
    // The next batch is graded while Postgres writes the last.
    const graded = Readable.from(chunk(outdated, BATCH_ROWS)).map(
      (batch: StoredProduct[]) => regraded(batch, reference),
      {
        concurrency: 2,
      },
    );
    for await (const products of graded as AsyncIterable<StoredProduct[]>) {
      await services.db.transaction(async (trx) => {
        await lockCatalog(trx);
        await saveRatings(trx, products);
      });
    }
    await startRegrade(services);
  },
};

export const startRegrade = ({ jobs }: Pick<Services, 'jobs'>, trx?: Knex.Transaction): Promise<void> =>
  jobs.send(regradeJob, {}, { trx });

/** Each count is read from an index alone. */
export async function catalogStatus(db: Knex) {
  const [status] = await selectRows<{ products: number; samples: number; outdated: number }>(
    db,
    `select (select count(*)::int from catalog_products) as products,
      (select count(*)::int from catalog_products where origin = 'sample') as samples,
      (select count(*)::int from catalog_products where ruleset < :ruleset) +
      (select count(*)::int from catalog_products where ruleset > :ruleset) as outdated`,
    { ruleset: rulesetOf(await currentReference(db)) },
  );
  return status ?? { products: 0, samples: 0, outdated: 0 };
}

/** The letters that `draft` would change. Ids are random, so a large catalog's first ones are a fair sample. */
export async function previewGrades({ db }: Pick<Services, 'db'>, draft: Reference) {
  const [published, { products: total }] = await Promise.all([currentReference(db), catalogStatus(db)]);
  const ruleset = rulesetOf(published);
  if (rulesetOf(draft) === ruleset) return { total, checked: total, moved: 0, moves: [], examples: [] };

  const sample = await selectProducts(db, `order by id limit ${PREVIEW_ROWS}`);
  const outdated = sample.filter((product) => product.ruleset !== ruleset);
  const current = [...sample, ...(await regraded(outdated, published))];
  const letters = new Map(current.map(({ id, letter }) => [id, letter]));
  const movers = (await regraded(sample, draft))
    .map(({ id, brand, name, letter }) => ({ id, brand, name, from: letters.get(id) ?? letter, to: letter }))
    .filter(({ from, to }) => from !== to);

  const moves = new Map<string, { from: Letter; to: Letter; count: number }>();
  for (const { from, to } of movers)
    moves.set(from + to, { from, to, count: (moves.get(from + to)?.count ?? 0) + 1 });
  return {
    total,
    checked: sample.length,
    moved: movers.length,
    moves: [...moves.values()].sort((a, b) => b.count - a.count),
    examples: movers.slice(0, PREVIEW_EXAMPLES),
  };
}
