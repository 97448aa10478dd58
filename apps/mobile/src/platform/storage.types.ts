import type { AppSchema, DatabaseAdapter } from '@nozbe/watermelondb';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

export interface Store {
  adapter: DatabaseAdapter;
  /** Resolves once every write so far is on disk. */
  flush: () => Promise<void>;
}

export interface Storage {
  open: (options: { dbName: string; schema: AppSchema; migrations?: SchemaMigrations }) => Promise<Store>;
  /**
   * Resolves once this copy of the app is the only writer. While another is, `onWait` is called with a
   * function that takes over from it.
   */
  claim: (onWait: (takeOver: () => void) => void) => Promise<void>;
}
