import { bodyParser } from '@koa/bodyparser';
import { DEFAULT_MAX_BYTES, type Endpoint } from '@skingrade/contract';
import type { Context } from 'koa';
import * as v from 'valibot';
import { HttpError } from './errors';

const MAX_DEPTH = 32;
const MAX_FIELD_ERRORS = 50;
/** Postgres stores neither a NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

const invalid = (message: string) => new HttpError(400, 'invalid_request', message);

const notAnObject = () => invalid('The body is not a JSON object.');

function tooLarge(maxBytes: number): HttpError {
  const limit =
    maxBytes < 2 ** 20 ? `${Math.round(maxBytes / 2 ** 10)} kB` : `${Math.round(maxBytes / 2 ** 20)} MB`;
  return new HttpError(413, 'too_large', `The request is larger than the limit of ${limit}.`);
}

function refuseUnstorable(value: unknown, depth = 0): void {
  if (typeof value === 'string' && UNSTORABLE.test(value)) {
    throw invalid('The request holds a NUL character or broken Unicode.');
  }
  if (typeof value === 'number' && !Number.isFinite(value))
    throw invalid('The request holds too large a number.');
  if (typeof value !== 'object' || value === null) return;
  if (depth === MAX_DEPTH) throw invalid('The request is nested too deeply.');
  for (const entry of Object.entries(value)) for (const part of entry) refuseUnstorable(part, depth + 1);
}

/** Valibot's own wording quotes the value, which may be a password. */
const plainly: v.ErrorMessage<v.BaseIssue<unknown>> = ({ kind, type, input, expected }) => {
  if (input === undefined) return 'This is required.';
  if (kind === 'schema' && expected) return `Expected ${expected}.`;
  if (type.endsWith('_value') && expected) return `The value must be ${expected}.`;
  if (type.endsWith('_length') && expected) return `The length must be ${expected}.`;
  return type === 'integer' ? 'Give a whole number.' : 'This is not in the right form.';
};

function parse(schema: v.GenericSchema | undefined, value: unknown): unknown {
  if (!schema) return undefined;
  refuseUnstorable(value);
  const result = v.safeParse(schema, value, { message: plainly, abortPipeEarly: true });
  if (result.success) return result.output;

  const fields = result.issues.slice(0, MAX_FIELD_ERRORS).flatMap((issue) => {
    const path = v.getDotPath(issue);
    return path === null ? [] : [[path, issue.message] as const];
  });
  const message = fields[0]?.join(': ') ?? result.issues[0].message;
  throw new HttpError(400, 'invalid_request', message, { fields: Object.fromEntries(fields) });
}

function jsonReader(maxBytes: number): (ctx: Context) => Promise<unknown> {
  const parser = bodyParser({
    enableTypes: ['json'],
    jsonLimit: maxBytes,
    parsedMethods: ['POST', 'PUT', 'PATCH', 'DELETE'],
    onError(error) {
      throw 'status' in error && error.status === 413 ? tooLarge(maxBytes) : notAnObject();
    },
  });
  return async (ctx) => {
    // No form on another site can send this type, so none can sign a visitor in.
    if (ctx.request.length !== 0 && ctx.is('application/json') === false) {
      throw new HttpError(415, 'not_json', 'Send the body as application/json.');
    }
    await parser(ctx, () => Promise.resolve());
    if (Array.isArray(ctx.request.body)) throw notAnObject();
    return ctx.request.body;
  };
}

async function* readUpload(ctx: Context, maxBytes: number): AsyncGenerator<Buffer> {
  let size = 0;
  try {
    for await (const chunk of ctx.req.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      size += chunk.length;
      if (size > maxBytes) throw tooLarge(maxBytes);
      yield chunk;
    }
  } catch (error) {
    throw error instanceof HttpError ? error : invalid('The upload was cut short.');
  }
}

/** Reads and checks all that a caller sends to the endpoint. */
export function inputReader(endpoint: Endpoint): (ctx: Context, params: object) => Promise<object> {
  const { maxBytes = DEFAULT_MAX_BYTES } = endpoint;
  const readJson = jsonReader(maxBytes);
  return async (ctx, params) => {
    if (ctx.request.length > maxBytes) throw tooLarge(maxBytes);
    return {
      params: parse(endpoint.params, params),
      query: endpoint.query && parse(endpoint.query, ctx.query),
      body: endpoint.body && parse(endpoint.body, await readJson(ctx)),
      upload: endpoint.upload && readUpload(ctx, maxBytes),
    };
  };
}
