import * as v from 'valibot';
import { catalogProductSchema, searchTextSchema } from '../app/catalog';
import { defineEndpoints, doneSchema, integerParam } from '../endpoint';
import { lineOfText, priceCurrencySchema, priceDateSchema, productFormSchema } from './product-form';

export { productFormSchema, type ProductForm } from './product-form';

export const MAX_IMPORT_BYTES = 2 * 1024 ** 3;

const page = v.optional(integerParam(1, 1_000_000), 1);
const idParams = v.object({ id: v.pipe(v.string(), v.uuid()) });
const importParams = v.object({ id: integerParam(1, 2 ** 31 - 1) });
/** The revision that the curator was looking at. If the product has changed since, the reply is 409. */
const revision = integerParam(1, 2 ** 31 - 1);

const adminProductSchema = v.object({
  ...catalogProductSchema.entries,
  /** The price and the size as text, for the form. */
  price: v.string(),
  size: v.string(),
  score: v.number(),
  revision: v.number(),
  updatedAt: v.string(),
});
export type AdminProduct = v.InferOutput<typeof adminProductSchema>;

/** What an import assumes for rows that do not say. */
export const importDefaultsSchema = v.object({
  currency: v.optional(priceCurrencySchema, ''),
  priceDate: v.optional(priceDateSchema, ''),
  source: v.optional(lineOfText('A source', 200), ''),
  licence: v.optional(lineOfText('A licence', 200), ''),
});
export type ImportDefaults = v.InferOutput<typeof importDefaultsSchema>;

const importSchema = v.object({
  id: v.number(),
  fileName: v.string(),
  format: v.picklist(['curator', 'openBeautyFacts']),
  dryRun: v.boolean(),
  /** `reading` while the file arrives, and the catalog is untouched until it has been read whole. */
  state: v.picklist(['reading', 'running', 'done', 'failed', 'cancelled']),
  /** Why it failed. */
  error: v.nullable(v.string()),
  /** The rows read. Each ends in one of the next four counts, whose sum is the progress. */
  total: v.number(),
  added: v.number(),
  updated: v.number(),
  unchanged: v.number(),
  rejected: v.number(),
  /** Remarks on rows that were taken, such as a size that gives no price per ml. */
  notes: v.number(),
  ignoredColumns: v.array(v.string()),
  /** A curator's email, or null for the command. */
  startedBy: v.nullable(v.string()),
  startedAt: v.string(),
  /** True for a finished dry run whose rows are still held. */
  canApply: v.boolean(),
});
export type CatalogImport = v.InferOutput<typeof importSchema>;

const problemKindSchema = v.picklist(['rejected', 'note']);
const importProblemSchema = v.object({
  /** As a spreadsheet numbers it. */
  row: v.number(),
  kind: problemKindSchema,
  product: v.string(),
  cause: v.string(),
});
export type ImportProblem = v.InferOutput<typeof importProblemSchema>;

export const adminCatalogEndpoints = defineEndpoints({
  listProducts: {
    method: 'GET',
    path: '/api/admin/products',
    access: 'curator',
    summary: 'Products by name, brand or barcode, or all of them, in order of brand and name',
    query: v.object({ q: v.optional(searchTextSchema, ''), page }),
    reply: v.object({ items: v.array(adminProductSchema), total: v.number() }),
  },
  getProduct: {
    method: 'GET',
    path: '/api/admin/products/:id',
    access: 'curator',
    summary: 'One product',
    params: idParams,
    reply: adminProductSchema,
  },
  addProduct: {
    method: 'POST',
    path: '/api/admin/products',
    access: 'curator',
    summary: 'Add a product, which removes any samples. 409 if the catalog has it already',
    body: productFormSchema,
    reply: adminProductSchema,
  },
  editProduct: {
    method: 'PUT',
    path: '/api/admin/products/:id',
    access: 'curator',
    summary: 'Replace a product. 409 if it has changed since `revision`',
    params: idParams,
    query: v.object({ revision }),
    body: productFormSchema,
    reply: adminProductSchema,
  },
  deleteProduct: {
    method: 'DELETE',
    path: '/api/admin/products/:id',
    access: 'curator',
    summary: 'Delete a product. 409 if it has changed since `revision`',
    params: idParams,
    query: v.object({ revision }),
    reply: doneSchema,
  },
  getCatalogStatus: {
    method: 'GET',
    path: '/api/admin/catalog',
    access: 'curator',
    summary: 'How many products there are, how many are samples, and how many wait to be re-graded',
    reply: v.object({ products: v.number(), samples: v.number(), outdated: v.number() }),
  },
  exportCatalog: {
    method: 'GET',
    path: '/api/admin/catalog.csv',
    access: 'curator',
    summary: 'The whole catalog, as a file that imports again unchanged',
    download: 'text/csv',
  },
  startImport: {
    method: 'POST',
    path: '/api/admin/imports',
    access: 'curator',
    summary: 'Upload a CSV, TSV, xlsx or Open Beauty Facts file. The reply comes once it has been read',
    query: v.object({
      fileName: v.optional(lineOfText('A file name', 255), 'upload'),
      mode: v.picklist(['dryRun', 'apply']),
      ...importDefaultsSchema.entries,
    }),
    upload: true,
    maxBytes: MAX_IMPORT_BYTES,
    reply: importSchema,
  },
  listImports: {
    method: 'GET',
    path: '/api/admin/imports',
    access: 'curator',
    summary: 'Imports, newest first',
    query: v.object({ page }),
    reply: v.object({ items: v.array(importSchema), total: v.number() }),
  },
  getImport: {
    method: 'GET',
    path: '/api/admin/imports/:id',
    access: 'curator',
    summary: "An import's progress and counts",
    params: importParams,
    reply: importSchema,
  },
  listImportProblems: {
    method: 'GET',
    path: '/api/admin/imports/:id/problems',
    access: 'curator',
    summary: "An import's rejected rows, or its notes, in the file's order",
    params: importParams,
    query: v.object({
      kind: v.optional(problemKindSchema, 'rejected'),
      cause: v.optional(v.string(), ''),
      page,
    }),
    reply: v.object({
      items: v.array(importProblemSchema),
      total: v.number(),
      /** The causes that most rows of this kind share, whichever one the query names. */
      causes: v.array(v.object({ cause: v.string(), count: v.number() })),
    }),
  },
  applyImport: {
    method: 'POST',
    path: '/api/admin/imports/:id/apply',
    access: 'curator',
    summary: 'Run a finished dry run for real, under the same id. 409 for any other import',
    params: importParams,
    reply: importSchema,
  },
  cancelImport: {
    method: 'POST',
    path: '/api/admin/imports/:id/cancel',
    access: 'curator',
    summary: 'Stop a running import. The rows that it has written stay. 409 if it is not running',
    params: importParams,
    reply: importSchema,
  },
});
