import { setTimeout as sleep } from 'node:timers/promises';
import type { CatalogImport } from '@skingrade/contract/admin';
import type { Services } from '../services';
import { runNextBatch } from './batch';
import { refreshStatistics, tidyImports } from './queue';
import { getImport } from './records';
import { stageImport, type ImportRequest } from './stage';

/** Some batches are graded while Postgres writes others. */
const BATCHES_AT_ONCE = 4;

export type ImportProgress = { read: number } | { done: number; total: number };

/** Imports a file to its end, sharing the batches with any servers on the same database. */
export async function runImport(
  services: Services,
  request: ImportRequest,
  onProgress: (progress: ImportProgress) => void,
): Promise<CatalogImport> {
  const { db } = services;
  const id = await stageImport(services, request, (read) => onProgress({ read }));

  async function work(): Promise<void> {
    for (;;) {
      const worked = await runNextBatch(db);
      const { state, total, added, updated, unchanged, rejected } = await getImport(db, id);
      onProgress({ done: added + updated + unchanged + rejected, total });
      if (state !== 'running') return;
      if (!worked) await sleep(50);
    }
  }
  // A batch that one worker fails at is free again for the others.
  const results = await Promise.allSettled(Array.from({ length: BATCHES_AT_ONCE }, work));
  if (results.every((result) => result.status === 'rejected')) {
    const cause = results[0]?.reason as Error;
    const advice = 'Nothing is lost: a server, or the next import, takes it up again.';
    throw new Error(`The import stopped part of the way (${cause.message}). ${advice}`, { cause });
  }
  await refreshStatistics(db);
  await tidyImports(db);
  return getImport(db, id);
}
