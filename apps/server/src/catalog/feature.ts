import { Readable } from 'node:stream';
import type { catalogEndpoints } from '@skingrade/contract';
import type { adminCatalogEndpoints } from '@skingrade/contract/admin';
import { readBarcode } from '@skingrade/core';
import type { Feature } from '../feature';
import { HttpError } from '../http/errors';
import { exportCatalog } from '../imports/export';
import { UnreadableFile } from '../imports/file/layout';
import { importsMigration } from '../imports/migration';
import { applyDryRun, cancelImport, importJob } from '../imports/queue';
import { getImport, listImports, listProblems } from '../imports/records';
import { stageImport } from '../imports/stage';
import { findByBarcode } from './barcodes';
import { findDupes, loadGroups } from './dupes';
import { addProduct, deleteProduct, editProduct, forCurators, getProduct, listProducts } from './editing';
import { catalogMigration } from './migration';
import { presented } from './product';
import { catalogStatus, regradeJob, startRegrade } from './regrade';
import { seedSamples } from './samples/seed';
import { searchProducts } from './search';

const BARCODE_REFUSALS = {
  notAProductCode: 'bad_barcode',
  badLength: 'bad_barcode',
  badCheckDigit: 'bad_check_digit',
};

export const catalog: Feature<typeof catalogEndpoints & typeof adminCatalogEndpoints> = {
  migrations: [catalogMigration, importsMigration],
  jobs: [importJob, regradeJob],

  async prepare(services) {
    if (services.config.demo) await seedSamples(services.db);
    // This release may bring new rules, and the last process may have died in the middle of an import.
    await startRegrade(services);
    await services.jobs.send(importJob, {});
  },

  warmUp: ({ db }) => loadGroups(db),

  handlers: {
    async lookUpBarcode({ services, params }) {
      const barcode = readBarcode(params.barcode);
      if (!barcode.ok) throw new HttpError(400, BARCODE_REFUSALS[barcode.code], barcode.message);
      const product = await findByBarcode(services.db, barcode);
      return product ? { found: true, ...presented(product) } : { found: false };
    },
    searchCatalog: async ({ services, query }) => ({
      items: (await searchProducts(services.db, query.q)).map(presented),
    }),
    findDupes: ({ services, body }) => findDupes(services.db, body),

    listProducts: ({ services, query }) => listProducts(services.db, query),
    getProduct: async ({ services, params }) => forCurators(await getProduct(services.db, params.id)),
    addProduct: ({ services, account, body }) => addProduct(services.db, account.email, body),
    editProduct: ({ services, account, params, query, body }) =>
      editProduct(services.db, account.email, { ...params, ...query }, body),
    deleteProduct: ({ services, account, params, query }) =>
      deleteProduct(services.db, account.email, { ...params, ...query }),
    getCatalogStatus: ({ services }) => catalogStatus(services.db),
    exportCatalog: ({ services }) => ({
      fileName: 'skingrade-catalog.csv',
      content: Readable.from(exportCatalog(services.db), { highWaterMark: 2 }),
    }),

    async startImport({ services, account, query: { fileName, mode, ...defaults }, upload }) {
      const request = { bytes: upload, fileName, dryRun: mode === 'dryRun', defaults, actor: account.email };
      try {
        return await getImport(services.db, await stageImport(services, request));
      } catch (error) {
        throw error instanceof UnreadableFile ? new HttpError(400, 'unreadable_file', error.message) : error;
      }
    },
    listImports: ({ services, query }) => listImports(services.db, query.page),
    getImport: ({ services, params }) => getImport(services.db, params.id),
    listImportProblems: ({ services, params, query }) => listProblems(services.db, params.id, query),
    applyImport: ({ services, account, params }) => applyDryRun(services, params.id, account.email),
    cancelImport: ({ services, account, params }) => cancelImport(services.db, params.id, account.email),
  },
};
