import * as v from 'valibot';

type Schema = v.GenericSchema;
/** An object schema over the strings of a path or a query. */
type TextFields = Schema & { entries: v.ObjectEntries };

/** Curators' cookies are sent to `/api/admin` alone, so their endpoints must lie there. */
type Guarded =
  | { access: 'public' | 'account' | 'premium'; path: `/api/${string}` }
  | { access: 'curator'; path: `/api/admin/${string}` };

export type Endpoint = Guarded & {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  summary: string;
  /** One entry for each `:name` in the path. */
  params?: TextFields;
  query?: TextFields;
  body?: Schema;
  /** The body is a file's bytes, which the handler reads as a stream. */
  upload?: true;
  /** The largest body or upload; `DEFAULT_MAX_BYTES` unless given. */
  maxBytes?: number;
  /** The reply carries an ETag, and a matching `If-None-Match` gets 304. */
  etag?: true;
  /** Anyone may call it and it works the database hard, so one network's calls take turns. */
  costly?: true;
  /** How long the client waits, where that is not its default. */
  timeoutMs?: number;
} & (
    | { /** Server and client both parse with it, so fields that it lacks never leave. */ reply: Schema }
    | { /** The media type of a streamed file. */ download: string }
  );

export type EndpointTable = Record<string, Endpoint>;

export const DEFAULT_MAX_BYTES = 128 * 1024;
export const CSRF_HEADER = 'X-CSRF-Token';

export const defineEndpoints = <const T extends EndpointTable>(table: T): T => table;

/** The reply of an endpoint that has nothing to tell. */
export const doneSchema = v.object({});

/** A whole number in a path or a query. The client passes a number. */
export const integerParam = (min: number, max: number) =>
  v.pipe(
    v.union([v.number(), v.pipe(v.string(), v.digits(), v.toNumber())], 'Give a whole number.'),
    v.integer(),
    v.minValue(min),
    v.maxValue(max),
  );

export const errorSchema = v.object({
  error: v.object({
    code: v.string(),
    message: v.string(),
    /** A message for each refused field, by its dotted path. */
    fields: v.optional(v.record(v.string(), v.string())),
  }),
});
export type ErrorBody = v.InferOutput<typeof errorSchema>['error'];

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RequestOf<E extends Endpoint> = {
  -readonly [P in Part & keyof E]: E[P] extends Schema ? v.InferInput<E[P]> : never;
} & (E extends { upload: true } ? { file: Blob } : unknown);

/** What a handler receives. */
export type ParsedRequestOf<E extends Endpoint> = {
  -readonly [P in Part & keyof E]: E[P] extends Schema ? v.InferOutput<E[P]> : never;
};

export type ReplyOf<E extends Endpoint> = E extends { reply: infer S extends Schema }
  ? v.InferOutput<S>
  : Blob;
