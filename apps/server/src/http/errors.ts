import type { ErrorBody } from '@skingrade/contract';
import type { Middleware } from 'koa';
import type { Services } from '../services';

/** A refusal, thrown by a handler. Its message goes to the caller. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extra: { fields?: ErrorBody['fields']; retryAfterSeconds?: number } = {},
  ) {
    super(message);
  }
}

export const notFound = (message = 'There is nothing at this address.') =>
  new HttpError(404, 'not_found', message);

export const invalidField = (field: string, message: string) =>
  new HttpError(400, 'invalid_request', message, { fields: { [field]: message } });

/** Socket errors, and Postgres's classes for a lost connection, a shutdown and too many clients. */
const OUTAGE_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|08...|57P0.|53300)$/;
const OUTAGE_MESSAGE = /Connection terminated|connection error and is not queryable/;

function toRefusal(error: unknown): HttpError {
  const { code = '', name, message = '' } = (error ?? {}) as Partial<NodeJS.ErrnoException>;
  // Postgres's data exceptions and size limits: a value that passed its schema and still does not fit.
  if (/^(22...|54000)$/.test(code)) {
    return new HttpError(400, 'invalid_request', 'A value in the request is out of range.');
  }
  // A row that another request deleted meanwhile, or a deadlock with one.
  if (/^(23503|40P01)$/.test(code)) {
    return new HttpError(409, 'conflict', 'Something else changed at the same time. Try again.');
  }
  if (OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message) || name === 'KnexTimeoutError') {
    return new HttpError(503, 'unavailable', 'The server is not available right now. Try again.', {
      retryAfterSeconds: 2,
    });
  }
  return new HttpError(500, 'internal', 'Something went wrong on the server. Try again.');
}

/** Logs each request by its route, never its address or body, and gives every error one shape. */
export const logAndCatch =
  ({ log, report }: Services): Middleware<{ endpoint?: string }> =>
  async (ctx, next) => {
    const start = performance.now();
    try {
      await next();
    } catch (error) {
      if (!(error instanceof HttpError)) report(error, ctx.state.endpoint ?? 'page');
      const { status, code, message, extra } = error instanceof HttpError ? error : toRefusal(error);
      ctx.status = status;
      ctx.set('Cache-Control', 'no-store');
      if (extra.retryAfterSeconds) ctx.set('Retry-After', String(extra.retryAfterSeconds));
      ctx.body = { error: { code, message, fields: extra.fields } };
    }
    const ms = Math.round(performance.now() - start);
    log.info({ method: ctx.method, endpoint: ctx.state.endpoint, status: ctx.status, ms }, 'request');
  };
