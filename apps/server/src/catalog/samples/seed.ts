import { randomUUID } from 'node:crypto';
import type { Knex } from 'knex';
import { currentReference } from '../../curation/current';
import { factsOf, type Product } from '../product';
import { rate } from '../rating';
import { catalogIsEmpty, lockCatalog, saveProducts } from '../store';
import { sampleProducts } from './products';

/** Fills an empty catalog with the samples, and leaves any other alone. */
export const seedSamples = (db: Knex): Promise<void> =>
  db.transaction(async (trx) => {
    await lockCatalog(trx);
    if (!(await catalogIsEmpty(trx))) return;
    const reference = await currentReference(trx);
    const products = sampleProducts().flatMap((form): Product[] => {
      const facts = factsOf(form);
      const rated = rate(facts, reference);
      return rated.ok ? [{ ...facts, ...rated.rating, id: randomUUID(), origin: 'sample' }] : [];
    });
    await saveProducts(trx, products);
  });
