import { localDay, mergeUsage } from '@skingrade/core';
import { files } from '../../platform/files';
import { transact, type Table } from '../database';
import { syncReminder } from '../reminder';
import { now } from '../schemas';
import { usage } from '../usage';
import { exportedTables, rowsOf, type Backup } from './backup';
import { exportText, readExport } from './format';

/** All the user's data at one moment: no write comes between two tables. */
export const takeBackup = (): Promise<Backup> =>
  transact(async () => {
    const rows = new Map<Table, unknown[]>();
    for (const table of exportedTables) {
      rows.set(
        table,
        (await table.where()).sort((a, b) => (a.id < b.id ? -1 : 1)),
      );
    }
    return { exportedAt: now(), rows };
  });

export async function exportData(): Promise<void> {
  const text = exportText(await takeBackup());
  await files.save({ name: `skingrade-${localDay(new Date())}.json`, mimeType: 'application/json', text });
}

/** Reads and checks a file that the user picks, and writes nothing. Null if they pick none. */
export const chooseExport = (): Promise<Backup | null> => files.pick(readExport);

/** Replaces the user's data in one transaction. The account, the plan and the grades used stay. */
export async function importData(backup: Backup): Promise<void> {
  await transact(async (transaction) => {
    for (const table of exportedTables) {
      for (const { id } of await table.where()) transaction.remove(table, id);
      for (const row of rowsOf(backup, table)) transaction.put(table, row);
    }
    const here = await usage.read();
    const [imported] = rowsOf(backup, usage.table);
    usage.put(transaction, mergeUsage(here, imported?.value ?? here, localDay(new Date())));
  });
  await syncReminder();
}
