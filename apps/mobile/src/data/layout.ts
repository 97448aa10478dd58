import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { coachTables } from './coach/tables';
import type { Layout } from './database/open';
import { draft } from './draft';
import { entitlement } from './account/entitlement';
import { grades } from './grades';
import { products } from './products';
import { profile } from './profile';
import { downloadedReference } from './reference';
import { routineTables } from './routine/tables';
import { account } from './account/session';
import { usage } from './usage';

export const DATABASE_NAME = 'skingrade';

/** Every table of the device's database. A new table or index needs a migration here. */
export const layout: Layout = {
  tables: [
    profile.table,
    usage.table,
    account.table,
    entitlement.table,
    downloadedReference.table,
    draft.table,
    products,
    grades,
    ...routineTables,
    ...coachTables,
  ],
  migrations: schemaMigrations({ migrations: [] }),
};
