import { unwrap } from '@skingrade/contract';
import { stringify } from 'csv-stringify/sync';
import { beforeAll, beforeEach } from 'vitest';
import { useTestServer, type TestServerOptions, type TestUser } from '../../testing/harness';

export const NIACINAMIDE = 'Aqua, Niacinamide, Glycerin, Xanthan Gum, Phenoxyethanol';

/** A curator's sheet. Every row is a niacinamide serum unless it says otherwise. */
export function sheet(rows: Record<string, string | number>[]): string {
  const filled = rows.map((row) => ({
    brand: 'Acme',
    name: 'Serum',
    currency: 'USD',
    ingredients: NIACINAMIDE,
    ...row,
  }));
  return stringify(filled, { header: true, columns: [...new Set(filled.flatMap(Object.keys))] });
}

/** A server with a signed-in curator. Unless it is a demo, each test starts with an empty catalog. */
export function useCatalog(options: TestServerOptions = {}) {
  const server = useTestServer(options);
  const curator = {} as TestUser;
  beforeAll(async () => void Object.assign(curator, await server.signIn('curator')));
  if (!options.demo) beforeEach(async () => void (await server.services.db('catalog_products').delete()));

  const upload = (content: string | Buffer, query = {}) =>
    curator.api.startImport({ file: new Blob([content]), query: { mode: 'apply', ...query } });

  async function finish(id: number) {
    await server.services.jobs.drain();
    const problems = async (kind: 'rejected' | 'note') =>
      (await unwrap(curator.api.listImportProblems({ params: { id }, query: { kind } }))).items;
    const record = await unwrap(curator.api.getImport({ params: { id } }));
    return { ...record, rejections: await problems('rejected'), remarks: await problems('note') };
  }

  return {
    server,
    curator,
    upload,
    finish,
    importFile: async (content: string | Buffer, query = {}) =>
      finish((await unwrap(upload(content, query))).id),
    add: (form = {}) =>
      unwrap(curator.api.addProduct({ body: { name: 'Serum', inciText: NIACINAMIDE, ...form } })),
    list: async (q = '') => (await unwrap(curator.api.listProducts({ query: { q } }))).items,

    /** Publishes the reference with these entries changed, or added. */
    async publish(section: 'actives' | 'exchangeRates', entries: Record<string, object>) {
      const { published } = await unwrap(curator.api.getDraft());
      const changes = Object.entries(entries).map(([key, fields]) => {
        const before =
          published[section].find((entry) => ('id' in entry ? entry.id : entry.currency) === key) ?? null;
        return { section, key, before, after: { ...before, ...fields } };
      });
      const { fingerprint } = await unwrap(curator.api.editDraft({ body: { changes } }));
      await unwrap(curator.api.publishDraft({ body: { fingerprint, note: 'For a test' } }));
    },
  };
}
