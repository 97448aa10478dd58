import { rulesetVersion, type Letter, type Reference } from '@skingrade/core';
import type { Knex } from 'knex';
import { currentReference } from '../curation/current';
import { selectRows } from '../database/rows';
import type { Job, Services } from '../services';
import { mapPolitely } from './politely';
import { rate, type Facts, type Rating } from './product';
import { lockCatalog, saveProducts, selectProducts } from './store';

const BATCH_ROWS = 250;
const PREVIEW_ROWS = 5_000;
const PREVIEW_EXAMPLES = 100;

/** A list that a new ruleset can no longer read keeps its place in the catalog, without a grade. */
function rerate(product: Facts, reference: Reference): Rating {
  const rated = rate(product, reference);
  return rated.ok
    ? rated.rating
    : { letter: 'none', score: 0, profile: {}, rulesetVersion: rulesetVersion(reference) };
}

/** Two ranges of the index, where `<>` would read the whole table to find none. */
async function someOutdated(db: Knex, version: string) {
  const beyond = (side: '<' | '>') =>
    selectProducts(db, `where ruleset_version ${side} ? order by ruleset_version limit ${BATCH_ROWS}`, [
      version,
    ]);
  const earlier = await beyond('<');
  return earlier.length > 0 ? earlier : beyond('>');
}

/**
 * Re-grades one batch and queues the next. The rows themselves say what is left, so any process can resume.
 * It also runs by the clock, for a product that was being saved while a version was published.
 */
export const regradeJob: Job = {
  queue: { name: 'catalog-regrade', policy: 'short' },
  everyMinutes: 5,
  async run(_, services) {
    const reference = await currentReference(services.db);
    const outdated = await someOutdated(services.db, rulesetVersion(reference));
    if (outdated.length === 0) return;
    const regraded = await mapPolitely(outdated, (product) => ({
      ...product,
      ...rerate(product, reference),
    }));

    await services.db.transaction(async (trx) => {
      await lockCatalog(trx);
      const rows = await selectRows<{ id: string; revision: number }>(
        trx,
        'select id, revision from catalog_products where id = any(?::uuid[])',
        [regraded.map(({ id }) => id)],
      );
      const revisions = new Map(rows.map(({ id, revision }) => [id, revision]));
      const unedited = regraded.filter(({ id, revision }) => revisions.get(id) === revision);
      await saveProducts(trx, unedited, { edit: false });
      await startRegrade(services, trx);
    });
  },
};

export const startRegrade = ({ jobs }: Pick<Services, 'jobs'>, trx?: Knex.Transaction): Promise<void> =>
  jobs.send(regradeJob, {}, { trx });

export async function catalogStatus(db: Knex) {
  const [status] = await selectRows<{ products: number; samples: number; outdated: number }>(
    db,
    `select count(*)::int as products, count(*) filter (where ruleset_version <> ?)::int as outdated,
      (select count(*)::int from catalog_products where origin = 'sample') as samples
    from catalog_products`,
    [rulesetVersion(await currentReference(db))],
  );
  return status ?? { products: 0, samples: 0, outdated: 0 };
}

/** The letters that `draft` would change. Ids are random, so a large catalog's first ones are a fair sample. */
export async function previewGrades({ db }: Pick<Services, 'db'>, draft: Reference) {
  const published = await currentReference(db);
  const movers: { id: string; brand: string; name: string; from: Letter; to: Letter }[] = [];
  let checked = 0;
  for (
    let after: string | undefined = '00000000-0000-0000-0000-000000000000';
    after && checked < PREVIEW_ROWS;
  ) {
    const batch = await selectProducts(db, `where id > ? order by id limit ${BATCH_ROWS}`, [after]);
    const compared = await mapPolitely(batch, (product) => {
      const { id, brand, name } = product;
      const current =
        product.rulesetVersion === rulesetVersion(published) ? product : rerate(product, published);
      return { id, brand, name, from: current.letter, to: rerate(product, draft).letter };
    });
    movers.push(...compared.filter(({ from, to }) => from !== to));
    checked += batch.length;
    after = batch.at(-1)?.id;
  }

  const moves = new Map<string, { from: Letter; to: Letter; count: number }>();
  for (const { from, to } of movers)
    moves.set(from + to, { from, to, count: (moves.get(from + to)?.count ?? 0) + 1 });
  return {
    total: (await catalogStatus(db)).products,
    checked,
    moved: movers.length,
    moves: [...moves.values()].sort((a, b) => b.count - a.count),
    examples: movers.slice(0, PREVIEW_EXAMPLES),
  };
}
