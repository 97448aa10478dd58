import { gzipSync } from 'node:zlib';
import { DEFAULT_MAX_BYTES } from '@skingrade/contract';
import { endpoints } from '@skingrade/contract/admin';
import { describe, expect, it } from 'vitest';
import { useTestServer } from '../testing/harness';
import { exampleRequest, sendTo } from '../testing/requests';

const server = useTestServer({ demo: true });

const ROLE_FOR = { public: 'free', account: 'free', premium: 'premium', curator: 'curator' };

/** As JSON text, since JavaScript cannot hold them all. */
const NEVER_VALID = ['"a\\u0000b"', '"a\\ud800b"', '1e999', `${'['.repeat(5000)}${']'.repeat(5000)}`];
const ODD_VALUES = [
  ...[
    'null',
    'true',
    '[]',
    '{}',
    '-1',
    '0.5',
    '2147483648',
    '1e308',
    '""',
    '{"constructor":1}',
    '"constructor"',
  ],
  ...[`"'; select \\\\ ? %_ $1"`, '"2031-02-30"', JSON.stringify('ü'.repeat(9000))],
];
const ODD_TEXTS = ['', '-1', '0.5', '9'.repeat(30), "'; select \\ ? %_ $1", 'constructor', 'ü'.repeat(2000)];

const HOLE = '<hole>';

/** Copies of the value, each with a hole in the place of one of its fields. */
function withHoles(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, field]) =>
    [HOLE, ...withHoles(field)].map((holed) => Object.assign(structuredClone(value), { [key]: holed })),
  );
}

const withInput = Object.entries(endpoints).filter(([, e]) => e.params ?? e.query ?? e.body ?? e.upload);

describe.each(withInput)('%s', (_, endpoint) => {
  const example = exampleRequest(endpoint);
  const maxBytes = endpoint.maxBytes ?? DEFAULT_MAX_BYTES;

  async function caller() {
    const { headers } = await server.signIn(ROLE_FOR[endpoint.access]);
    return async (changes) => {
      const parts = { ...example, ...changes, headers: { ...headers, ...changes.headers } };
      const { status } = await sendTo(server.url, endpoint, parts);
      if (status === 429) await server.services.db('throttles').delete();
      return status;
    };
  }

  if (endpoint.params ?? endpoint.query) {
    it('takes any text in its path and query', async () => {
      const send = await caller();
      for (const part of ['params', 'query']) {
        for (const name of Object.keys(example[part] ?? {})) {
          const sendWith = (text) => send({ [part]: { ...example[part], [name]: text } });
          expect(await sendWith('a\0b'), name).toBe(400);
          for (const text of ODD_TEXTS) expect(await sendWith(text), `${name}=${text}`).toBeLessThan(500);
        }
      }
    });
  }

  if (endpoint.upload) {
    it('takes any bytes as its file', async () => {
      const send = await caller();
      for (const raw of ['', '\0\0\0', 'PK\x03\x04', gzipSync('name').subarray(0, 12)]) {
        expect(await send({ raw })).toBeLessThan(500);
      }
    });
  }

  if (!endpoint.body) return;

  it('refuses a body that is not a JSON object', async () => {
    const send = await caller();
    for (const raw of [
      '{"a":',
      'null',
      '"text"',
      '7',
      '[]',
      '{"__proto__":{"a":1}}',
      Buffer.of(0xff, 0xfe, 0),
    ]) {
      expect(await send({ raw }), String(raw)).toBe(400);
    }
    expect(await send({ headers: { 'Content-Encoding': 'gzip' } })).toBe(400);
    expect(await send({ headers: { 'Content-Type': 'text/plain' } })).toBe(415);
  });

  it('refuses an oversized body, be it declared, streamed or compressed', async () => {
    const send = await caller();
    const raw = JSON.stringify({ padding: 'x'.repeat(maxBytes) });
    expect(await send({ raw })).toBe(413);
    expect(await send({ raw: new Blob([raw]).stream() })).toBe(413);
    expect(await send({ raw: gzipSync(raw), headers: { 'Content-Encoding': 'gzip' } })).toBe(413);
  });

  it('takes any value in any field', async () => {
    const send = await caller();
    for (const holed of withHoles(example.body).map((body) => JSON.stringify(body))) {
      const sendWith = (value) => send({ raw: holed.replace(`"${HOLE}"`, () => value) });
      for (const value of NEVER_VALID) expect(await sendWith(value), holed).toBe(400);
      for (const value of ODD_VALUES) expect(await sendWith(value), `${holed} ${value}`).toBeLessThan(500);
    }
  });
});

it.each([
  ['GET', '/api/no-such-thing', 404],
  ['GET', '/api', 404],
  ['GET', '/api/%E0%A4%A', 404],
  ['DELETE', '/api/health', 405],
  ['POST', '/anywhere', 404],
])('answers %s %s with %i, in the shape of every error', async (method, path, status) => {
  const response = await fetch(server.url + path, { method });
  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({ error: { code: expect.any(String), message: expect.any(String) } });
});

it('gives an address that is too long for Node the same shape of error', async () => {
  const response = await fetch(`${server.url}/api/barcode/${'1'.repeat(20_000)}`);
  expect([response.status, (await response.json()).error.code]).toEqual([431, 'too_large']);
});
