import type { Query } from '@tanstack/react-query';
import { files } from '../platform/files';
import { api } from './api';
import { eraseDatabase } from './database/open';
import { layout } from './layout';
import { queryClient } from './query-client';
import { syncReminder } from './reminder';
import { forgetAccount } from './account/session';

/** What is in use has been read again from the empty database. The rest holds searches, dupes and typed text. */
function forgetWhatWasShown(): void {
  queryClient.removeQueries({
    predicate: (query: Query) => query.getObserversCount() === 0 || query.queryKey[0] === 'catalog',
  });
  queryClient.getMutationCache().clear();
}

/** Only the server can remove its cookie that marks a device as known. Deletion never waits for the network. */
const forgetDevice = () => void api.signOut({ body: { forgetDevice: true } });

/** Leaves the app as it was when it was installed. A step that fails does not keep the others from running. */
export async function deleteAllData(): Promise<void> {
  const failures: unknown[] = [];
  const steps: (() => unknown)[] = [
    forgetAccount,
    forgetDevice,
    () => eraseDatabase(layout),
    syncReminder,
    files.clear,
    forgetWhatWasShown,
  ];
  for (const step of steps) {
    try {
      await step();
    } catch (error) {
      failures.push(error);
    }
  }
  if (failures.length > 0)
    throw new Error('Some of your data could not be deleted. Try again.', { cause: failures[0] });
}
