import type { Reference } from '@skingrade/core';
import type { Knex } from 'knex';

let cached: { id: string; reference: Reference } | undefined;

/**
 * The published reference. Each call asks the database which that is, so no process lags behind a
 * publication, and gives the same object until it changes, so core's indexes of it are built once.
 */
export async function currentReference(db: Knex): Promise<Reference> {
  const known = cached;
  const { rows } = await db.raw<{ rows: [{ id: string; content: Reference }] }>(
    `select id, case when id is distinct from ? then content end as content
     from reference_versions order by number desc limit 1`,
    [known?.id ?? null],
  );
  const [{ id, content }] = rows;
  if (known?.id === id) return known.reference;
  if (cached?.id !== id) cached = { id, reference: content };
  return cached.reference;
}
