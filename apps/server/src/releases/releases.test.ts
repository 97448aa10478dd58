import { readdirSync, readFileSync } from 'node:fs';
import { createClient, unwrap } from '@skingrade/contract';
import { endpoints } from '@skingrade/contract/admin';
import { pino } from 'pino';
import { beforeAll, describe, expect, it } from 'vitest';
import { connect } from '../database/connect';
import { selectRows } from '../database/rows';
import { createTestDatabase } from '../testing/databases';
import { startTestServer } from '../testing/harness';

// Each release adds a pair of files with scripts/server-fixture.ts. A released pair is never changed.
const read = (name) => readFileSync(new URL(name, import.meta.url), 'utf8');
const releases = readdirSync(import.meta.dirname).flatMap((name) => /^(.+)\.sql$/.exec(name)?.[1] ?? []);

async function rowCounts(db) {
  const tables = await selectRows(db, `select tablename from pg_tables where schemaname = 'public'`);
  const counts = {};
  for (const { tablename } of tables)
    counts[tablename] = Number((await db(`public.${tablename}`).count())[0].count);
  return counts;
}

describe.each(releases)('the database of release %s', (release) => {
  const keys = JSON.parse(read(`${release}.json`));
  let server, admin, before, after;

  beforeAll(async () => {
    const { location, drop } = await createTestDatabase();
    const { db, close } = await connect(location, pino({ level: 'silent' }));
    await db.raw(read(`${release}.sql`).replaceAll('?', '\\?'));
    before = await rowCounts(db).finally(close);

    server = await startTestServer({ database: location });
    after = await rowCounts(server.services.db);
    admin = createClient(endpoints, { baseUrl: server.url, credentials: () => keys.curatorHeaders });
    return () => server.stop().then(drop);
  });

  it('has rows in every table, and loses none on opening', () => {
    for (const [table, count] of Object.entries(before)) {
      expect(count, table).toBeGreaterThan(0);
      expect(after[table], table).toBeGreaterThanOrEqual(count);
    }
  });

  it('keeps passwords, sessions, plans and open links', async () => {
    const { api } = server;
    const entitlement = { premium: true, plan: 'annual' };
    expect(await unwrap(api.signIn({ body: keys.member }))).toMatchObject({ entitlement });
    expect(await unwrap(api.refresh({ body: { refreshToken: keys.refreshToken } }))).toMatchObject({
      entitlement,
    });
    const password = 'another long password';
    await unwrap(api.resetPassword({ body: { token: keys.resetToken, password } }));
    await unwrap(
      api.setUpCurator({ body: { token: keys.invitationToken, email: 'invited@example.com', password } }),
    );
  });

  it("keeps the curators' versions, draft and log", async () => {
    const { published, changes } = await unwrap(admin.getDraft());
    expect(published.exchangeRates).toContainEqual({ currency: 'JPY', perUsd: 150, date: '2027-01-05' });
    expect(changes).toMatchObject([{ key: 'niacinamide', after: { effectiveMin: 4.5 } }]);
    expect(await unwrap(admin.getVersion({ params: { number: 2 } }))).toMatchObject({ note: 'The yen' });
    expect((await unwrap(admin.listAudit({ query: { q: 'Imported file' } }))).total).toBe(2);
  });

  it('finishes the import that was queued, and finds the products', async () => {
    const { api, services } = server;
    await services.jobs.drain();
    expect((await unwrap(admin.listImports({ query: {} }))).items).toMatchObject([
      { state: 'done', added: 1 },
      { state: 'done', added: 1, rejected: 1 },
    ]);
    expect((await unwrap(admin.listImportProblems({ params: { id: 1 }, query: {} }))).items).toMatchObject([
      { row: 3 },
    ]);

    const serum = { name: 'Niacinamide 5% Sérum', priceMinor: 1250, priceDate: '2027-01-05', sizeMl: 30 };
    expect(await unwrap(api.lookUpBarcode({ params: { barcode: '2000000000015' } }))).toMatchObject(serum);
    expect((await unwrap(api.searchCatalog({ query: { q: 'samplewel seru' } }))).items).toMatchObject([
      serum,
    ]);
    const dupes = async (profile) =>
      (await unwrap(api.findDupes({ body: { profile, letter: 'F', priceMinor: 9000, sizeMl: 30 } }))).items;
    expect(await dupes({ niacinamide: 100 })).toMatchObject([serum]);
    expect(await dupes({ retinoid: 100 })).toMatchObject([{ priceMinor: 1800, pricePerMl: 0.24 }]);
  });
});
