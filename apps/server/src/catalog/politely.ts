import { setImmediate } from 'node:timers/promises';

const ITEMS_AT_ONCE = 10;

/** A `map` for slow work such as grading, which lets requests and database replies through as it goes. */
export async function mapPolitely<T, R>(items: readonly T[], transform: (item: T) => R): Promise<R[]> {
  const results: R[] = [];
  for (const item of items) if (results.push(transform(item)) % ITEMS_AT_ONCE === 0) await setImmediate();
  return results;
}
