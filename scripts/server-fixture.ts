// Writes this release's server database, with rows in every table, for later releases' tests to open.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createAppClient, unwrap } from '@skingrade/contract';
import { bundledReference } from '@skingrade/core';
import { inviteCurator, readConfig, startServer } from '@skingrade/server';
import { execa } from 'execa';
import manifest from '../package.json';
import { becomeCurator, curatorClient, draftStricterNiacinamide } from './curating';
import { startPostgres } from './postgres';

const HEADER = 'brand,name,price,currency,price_date,size,barcode,ingredients';
const IMPORTED = `${HEADER}
Samplewell,Niacinamide 5% Sérum,12.50,USD,2027-01-05,30 ml,2000000000015,"Aqua, Niacinamide, Phenoxyethanol"
Samplewell,Serum without a list,9,USD,,30 ml,,`;
const QUEUED = `${HEADER}
Samplewell,Retinol 0.3% Cream,1800,JPY,2027-01-05,50 g,2000000000022,"Aqua, Retinol, Phenoxyethanol"`;
const EXPIRING = ['sessions', 'password_resets', 'known_devices', 'throttles', 'curator_invitations'];

const member = { email: 'member@example.com', password: 'a long test password' };
const tokenIn = (text: string) => /token=([\w-]+)/.exec(text)?.[1] ?? '';

const postgres = await startPostgres();
const printed: string[] = [];
const { url, services, stop } = await startServer(
  { ...readConfig({}, { DATABASE_URL: postgres.url, LOG_LEVEL: 'warn' }), demo: true },
  { host: '127.0.0.1', port: 0, distDir: 'dist', workers: false, print: (line) => printed.push(line) },
);
try {
  const { db, jobs } = services;
  // Two actives and one marker keep the file small.
  const reference = JSON.stringify({
    ...bundledReference,
    actives: bundledReference.actives.filter(({ id }) => ['niacinamide', 'retinol'].includes(id)),
    markers: bundledReference.markers.filter((marker) => /phenoxyethanol/i.test(JSON.stringify(marker))),
  });
  await db('reference_versions').update({ id: db.fn.uuid(), content: reference, bundle: reference });
  await db.raw('truncate catalog_products, catalog_groups, catalog_words');

  const { token, refreshToken } = await unwrap(createAppClient({ baseUrl: url }).register({ body: member }));
  const app = createAppClient({ baseUrl: url, token: () => token });
  await unwrap(app.purchase({ body: { productId: 'annual' } }));
  await unwrap(app.askCoach({ body: { message: 'What does niacinamide do?' } }));
  await unwrap(app.requestPasswordReset({ body: { email: member.email } }));

  const curatorHeaders = await becomeCurator(url, tokenIn(await inviteCurator(db, null)));
  const admin = curatorClient(url, curatorHeaders);
  const upload = (text: string) =>
    unwrap(admin.startImport({ file: new Blob([text]), query: { mode: 'apply' } }));
  const after = { currency: 'JPY', perUsd: 150, date: '2027-01-05' };
  const changes = [{ section: 'exchangeRates' as const, key: 'JPY', before: null, after }];
  const { fingerprint } = await unwrap(admin.editDraft({ body: { changes } }));
  await unwrap(admin.publishDraft({ body: { fingerprint, note: 'The yen' } }));
  await draftStricterNiacinamide(admin);
  await upload(IMPORTED);
  await jobs.drain();
  await upload(QUEUED);
  const invitationToken = tokenIn(await inviteCurator(db, 'invited@example.com'));

  for (const table of EXPIRING) await db(table).update({ expires_at: '2999-01-01' });
  await db('sessions').update({ token_expires_at: '2999-01-01' });
  await db('accounts').whereNotNull('plan').update({ plan_expires_at: '2999-01-01' });

  const { stdout } = await execa(join(postgres.bin, 'pg_dump'), [
    '--column-inserts',
    '--no-owner',
    postgres.url,
  ]);
  const path = `apps/server/src/releases/${manifest.version}`;
  // Comments, blank lines and psql's own commands are left out.
  await writeFile(`${path}.sql`, `${stdout.replace(/^(--.*|\\.*|)\n/gm, '').trim()}\n`);
  const keys = { member, refreshToken, resetToken: tokenIn(printed.join()), invitationToken, curatorHeaders };
  await writeFile(`${path}.json`, `${JSON.stringify(keys, null, 2)}\n`);
} finally {
  await stop();
  await postgres.stop();
}
