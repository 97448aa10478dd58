import { once } from 'node:events';
import { Readable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { createClient, defineEndpoints, integerParam, unwrap } from '@skingrade/contract';
import Koa from 'koa';
import { pino } from 'pino';
import * as v from 'valibot';
import { afterAll, expect, it } from 'vitest';
import { readConfig } from '../config';
import { serveApi } from './api';
import { logAndCatch } from './errors';

const get = (path, rest) => ({ method: 'GET', path, access: 'public', summary: '', ...rest });
const reply = v.object({ value: v.unknown() });
const table = defineEndpoints({
  echo: get('/api/things/:name', {
    params: v.object({ name: v.string() }),
    query: v.object({ page: v.optional(integerParam(1, 9)) }),
    reply,
  }),
  current: get('/api/things/current', { etag: true, reply }),
  slow: get('/api/slow', { costly: true, reply }),
  file: get('/api/file', { download: 'text/csv' }),
  count: get('/api/file', { method: 'PUT', upload: true, maxBytes: 2 ** 20, reply }),
});

let current = { value: 1 };
let running = 0;
const services = { config: readConfig({}, {}), log: pino({ level: 'silent' }), report: () => undefined };
const http = new Koa()
  .use(logAndCatch(services))
  .use(
    serveApi(services, table, {
      echo: ({ params, query }) => ({ value: [params.name, query.page], passwordHash: 'secret' }),
      current: () => current,
      async slow() {
        const value = ++running;
        await setTimeout(5);
        running--;
        return { value };
      },
      file: () => ({ fileName: 'crème.csv', content: Readable.from(['a,b\n', '1,2\n']) }),
      async count({ upload }) {
        let value = 0;
        for await (const chunk of upload) value += chunk.length;
        return { value };
      },
    }),
  )
  .listen(0, '127.0.0.1');
await once(http, 'listening');
afterAll(() => http.close());
const baseUrl = `http://127.0.0.1:${http.address().port}`;
const api = createClient(table, { baseUrl, credentials: () => ({}) });

it("lets one network's costly calls take turns", async () => {
  const replies = await Promise.all(Array.from({ length: 8 }, () => unwrap(api.slow())));
  expect(replies).toEqual(Array(8).fill({ value: 1 }));
});

it('carries any text in a path, and numbers in a query', async () => {
  const name = 'a/b?c#d%20 é';
  expect(await unwrap(api.echo({ params: { name }, query: { page: 2 } }))).toEqual({ value: [name, 2] });
  expect((await api.echo({ params: { name }, query: { page: 10 } })).failure.fields).toEqual({
    page: 'The value must be <=9.',
  });
});

it('sends only the fields that the reply lists, and lets no cache keep them', async () => {
  const response = await fetch(`${baseUrl}/api/things/x?page=1`);
  expect(await response.json()).toEqual({ value: ['x', 1] });
  expect(response.headers.get('Cache-Control')).toBe('no-store');
});

it('answers 304 until the reply changes', async () => {
  const { etag } = await api.current();
  const cached = { etag, value: 'the copy held' };
  current = { value: 1 };
  expect(await api.current({}, { cached })).toEqual({ ok: true, ...cached });
  current = { value: 2 };
  expect(await unwrap(api.current({}, { cached }))).toEqual({ value: 2 });
});

it('streams a download under its name', async () => {
  expect(await (await unwrap(api.file())).text()).toBe('a,b\n1,2\n');
  const { headers } = await fetch(`${baseUrl}/api/file`);
  expect(headers.get('Content-Type')).toMatch(/^text\/csv/);
  expect(headers.get('Content-Disposition')).toMatch(/^attachment; filename=.*me\.csv/);
});

it('streams an upload up to its limit, whether or not its size is declared', async () => {
  expect(await unwrap(api.count({ file: new Blob([Buffer.alloc(2 ** 20)]) }))).toEqual({ value: 2 ** 20 });
  const file = new Blob([Buffer.alloc(2 ** 21)]);
  expect((await api.count({ file })).failure).toMatchObject({
    status: 413,
    message: expect.stringContaining('1 MB'),
  });
  const streamed = await fetch(`${baseUrl}/api/file`, { method: 'PUT', body: file.stream(), duplex: 'half' });
  expect(streamed.status).toBe(413);
});
