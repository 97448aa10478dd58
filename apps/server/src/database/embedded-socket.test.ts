import pg from 'pg';
import { beforeAll, expect, it, onTestFinished } from 'vitest';
import { embeddedDatabase } from '../testing/databases';
import { startEmbedded } from './embedded';

let url;
beforeAll(async () => {
  const { location, drop } = await embeddedDatabase();
  const embedded = await startEmbedded(location.dataDir);
  url = embedded.url;
  return () => embedded.stop().then(drop);
});

async function connected(address = url) {
  const client = new pg.Client(address).on('error', () => undefined);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

it('admits nobody without the secret', async () => {
  await expect(connected(Object.assign(new URL(url), { username: 'postgres' }).href)).rejects.toThrow();
});

it('gives each of two busy clients its own answers and errors', async () => {
  const ask = async (client, name) => {
    for (let n = 0; n < 50; n++) {
      const text = name.repeat(n * 3000);
      expect((await client.query(`select $1::text as ${name}`, [text])).rows).toEqual([{ [name]: text }]);
      await expect(client.query('select $1::int', [name])).rejects.toThrow(`"${name}"`);
    }
  };
  await Promise.all([ask(await connected(), 'a'), ask(await connected(), 'b')]);
});

it('hides an open transaction, and undoes it when its client dies', async () => {
  const [writer, reader] = [await connected(), await connected()];
  await writer.query('create table notes (text text)');
  await writer.query(`begin; insert into notes values ('unsaved'); savepoint one; rollback to one`);
  const reading = reader.query('select * from notes');
  await writer.query(`insert into notes values ('also unsaved')`);
  writer.connection.stream.resetAndDestroy();
  expect((await reading).rows).toEqual([]);
});
