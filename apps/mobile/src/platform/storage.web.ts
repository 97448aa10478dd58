import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { Storage } from './storage.types';

interface Driver {
  loki: {
    persistenceAdapter: { mode?: string };
    saveDatabase: (done: (error?: unknown) => void) => void;
  };
}

const LOCK = 'skingrade-database';
/** After a reload, the page before may hold the lock for a moment. */
const PATIENCE_MS = 600;

export const storage: Storage = {
  async open(options) {
    const adapter = await new Promise<LokiJSAdapter>((resolve, reject) => {
      const opening = new LokiJSAdapter({
        ...options,
        useWebWorker: false,
        useIncrementalIndexedDB: true,
        extraLokiOptions: { autosave: false },
        onSetUpError: reject,
      });
      // Calls are answered in order, so any answer shows that the database is set up.
      opening.getLocal('', () => resolve(opening));
    });
    const driver = adapter._driver as Driver;
    // Without IndexedDB the adapter carries on in memory, where a reload would lose everything.
    if (driver.loki.persistenceAdapter.mode !== 'incremental') {
      throw new Error(
        'This browser does not let SkinGrade store anything. Allow site data, or leave private browsing.',
      );
    }
    return {
      adapter,
      flush: () =>
        new Promise((resolve, reject) => {
          driver.loki.saveDatabase((cause) =>
            cause ? reject(new Error('The browser refused the write.', { cause })) : resolve(),
          );
        }),
    };
  },

  // Each tab holds the whole database in memory, so two would overwrite each other.
  claim: (onWait) =>
    new Promise((resolve) => {
      if (!isSecureContext) throw new Error('Open SkinGrade over https, or at localhost.');
      const queued = new AbortController();
      const hold = (options: LockOptions) => {
        let held = false;
        navigator.locks
          .request(LOCK, options, () => {
            held = true;
            clearTimeout(timer);
            resolve();
            return new Promise<never>(() => undefined);
          })
          .catch(() => held && location.reload());
      };
      const timer = setTimeout(onWait, PATIENCE_MS, () => {
        queued.abort();
        hold({ steal: true });
      });
      hold({ signal: queued.signal });
    }),
};
