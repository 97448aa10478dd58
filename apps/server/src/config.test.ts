import { resolve } from 'node:path';
import { expect, it } from 'vitest';
import { readConfig } from './config';

const DATABASE_URL = 'postgres://user:hunter2@db.example/skingrade';

it.each([
  [{}, { DATABASE_URL }, { url: DATABASE_URL, poolSize: 10 }],
  [{ demo: true }, { DATABASE_URL }, { dataDir: resolve('.skingrade') }],
  [{ dataDir: 'here' }, { DATABASE_URL }, { dataDir: resolve('here') }],
  [{}, { DATABASE_URL: '' }, { dataDir: resolve('.skingrade') }],
])('finds the database for %o with %o', (options, env, database) => {
  expect(readConfig(options, env).database).toEqual(database);
});

it('trusts no proxy, and sends no mail or event, until told to', () => {
  expect(readConfig({}, {})).toMatchObject({
    demo: false,
    trustedProxies: 0,
    mail: undefined,
    sentryDsn: undefined,
  });
});

it("keeps a demo from failing on another program's settings", () => {
  expect(readConfig({ demo: true }, { DATABASE_URL: 'mysql://db.example/other' }).demo).toBe(true);
});

it('takes the origin of PUBLIC_URL', () => {
  expect(readConfig({}, { PUBLIC_URL: 'https://App.example/' }).publicUrl).toBe('https://app.example');
});

it.each([
  [{ DATABASE_URL: 'mysql://user:hunter2@db.example' }, /^DATABASE_URL must start with postgres:\/\/\.$/],
  [{ PUBLIC_URL: 'app.example' }, /PUBLIC_URL must be an address that starts with https:/],
  [{ TRUSTED_PROXIES: 'true' }, /TRUSTED_PROXIES must be a whole number/],
  [{ DATABASE_POOL_SIZE: '1' }, /DATABASE_POOL_SIZE must be a whole number, 2 or more/],
  [{ SMTP_URL: 'smtp://mail.example', MAIL_FROM: 'a@example.com' }, /also set .*PUBLIC_URL/],
])('names what is wrong with %o', (env, message) => {
  expect(() => readConfig({}, env)).toThrow(message);
});
