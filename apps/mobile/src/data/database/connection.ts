import type { Database } from '@nozbe/watermelondb';

export interface Connection {
  database: Database;
  flush: () => Promise<void>;
}

let current: Connection | undefined;

export function setConnection(opened: Connection): void {
  current = opened;
}

export function connection(): Connection {
  if (!current) throw new Error('The database is not open.');
  return current;
}
