import * as v from 'valibot';
import { errorSchema, type Endpoint, type EndpointTable, type ReplyOf, type RequestOf } from './endpoint';
import type { Failure, Result } from './result';

const DEFAULT_TIMEOUT_MS = 8_000;
const FILE_TIMEOUT_MS = 60 * 60_000;

export interface CallOptions<T> {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** An earlier reply of an endpoint with an ETag. It is given back if the server's is still the same. */
  cached?: { etag: string; value: T };
}

type Call<E extends Endpoint> = keyof RequestOf<E> extends never
  ? (request?: Record<string, never>, options?: CallOptions<ReplyOf<E>>) => Promise<Result<ReplyOf<E>>>
  : (request: RequestOf<E>, options?: CallOptions<ReplyOf<E>>) => Promise<Result<ReplyOf<E>>>;

export type Client<T extends EndpointTable> = { [Name in keyof T]: Call<T[Name]> };

export interface Transport {
  /** The server's origin, or '' for the page's own. */
  baseUrl: string;
  /** The headers that prove who calls. */
  credentials: (endpoint: Endpoint) => Promise<Record<string, string>> | Record<string, string>;
  /** Called when a guarded endpoint answers 401. If it succeeds, the call is sent once more. */
  renew?: () => Promise<Result<unknown>>;
}

type Fields = Record<string, string | number | boolean | undefined>;
interface AnyRequest {
  params?: Fields;
  query?: Fields;
  body?: unknown;
  file?: Blob;
}

/** An endpoint's path and query, as for the `href` of a download. */
export function pathOf({ path }: Endpoint, { params = {}, query = {} }: AnyRequest = {}): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled;
}

const MESSAGES = {
  offline: 'The server could not be reached. Check your connection.',
  timeout: 'The server took too long to answer. Try again.',
  cancelled: 'The request was cancelled.',
  unavailable: 'The server is not available right now. Try again.',
};

const failed = (kind: keyof typeof MESSAGES, message = MESSAGES[kind]): { ok: false; failure: Failure } => ({
  ok: false,
  failure: { kind, message },
});

function parseJson<S extends v.GenericSchema>(schema: S, text: string) {
  return v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
}

async function readReply(endpoint: Endpoint, response: Response): Promise<Result<unknown>> {
  if (!response.ok) {
    const body = parseJson(errorSchema, await response.text());
    if (!body.success) return failed('unavailable');
    if (response.status >= 500) return failed('unavailable', body.output.error.message);
    return { ok: false, failure: { kind: 'refused', status: response.status, ...body.output.error } };
  }
  if ('download' in endpoint) return { ok: true, value: await response.blob() };
  const reply = parseJson(endpoint.reply, await response.text());
  if (!reply.success) return failed('unavailable');
  const etag = response.headers.get('ETag');
  return { ok: true, value: reply.output, ...(etag !== null && { etag }) };
}

async function send(
  transport: Transport,
  endpoint: Endpoint,
  request: AnyRequest,
  { signal, cached, timeoutMs = endpoint.timeoutMs }: CallOptions<unknown>,
): Promise<Result<unknown>> {
  const headers = { ...(await transport.credentials(endpoint)) };
  if (endpoint.body) headers['Content-Type'] = 'application/json';
  if (endpoint.upload) headers['Content-Type'] = 'application/octet-stream';
  if (cached) headers['If-None-Match'] = cached.etag;

  // React Native has neither AbortSignal.timeout nor AbortSignal.any.
  const controller = new AbortController();
  const abort = () => controller.abort();
  const movesFile = endpoint.upload ?? 'download' in endpoint;
  const timer = setTimeout(abort, timeoutMs ?? (movesFile ? FILE_TIMEOUT_MS : DEFAULT_TIMEOUT_MS));
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    const response = await fetch(transport.baseUrl + pathOf(endpoint, request), {
      method: endpoint.method,
      headers,
      body: endpoint.body ? JSON.stringify(request.body) : request.file,
      signal: controller.signal,
    });
    return cached && response.status === 304 ? { ok: true, ...cached } : await readReply(endpoint, response);
  } catch {
    if (signal?.aborted) return failed('cancelled');
    return failed(controller.signal.aborted ? 'timeout' : 'offline');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

/** One function for each endpoint of the table. None of them rejects: failures are values. */
export function createClient<T extends EndpointTable>(table: T, transport: Transport): Client<T> {
  let renewal: Promise<Result<unknown>> | undefined;

  async function call(endpoint: Endpoint, request: AnyRequest = {}, options: CallOptions<unknown> = {}) {
    const result = await send(transport, endpoint, request, options);
    const signedOut = !result.ok && result.failure.kind === 'refused' && result.failure.status === 401;
    if (!signedOut || endpoint.access === 'public' || !transport.renew) return result;

    renewal ??= transport.renew().finally(() => (renewal = undefined));
    const renewed = await renewal;
    return renewed.ok ? send(transport, endpoint, request, options) : renewed;
  }

  const calls = Object.entries(table).map(([name, endpoint]) => [name, call.bind(null, endpoint)]);
  return Object.fromEntries(calls) as Client<T>;
}
