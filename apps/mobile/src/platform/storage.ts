import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type { Storage } from './storage.types';

export const storage: Storage = {
  async open(options) {
    const adapter = new SQLiteAdapter({ ...options, jsi: false });
    await adapter.initializingPromise;
    return { adapter, flush: () => Promise.resolve() };
  },
  claim: () => Promise.resolve(),
};
