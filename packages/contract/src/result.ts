import type { ErrorBody } from './endpoint';

/** Why a call gave no value. Every `message` is fit to show. */
export type Failure =
  | { kind: 'offline' | 'timeout' | 'cancelled'; message: string }
  /** The server failed, or something else answered in its place, such as a Wi-Fi sign-in page. */
  | { kind: 'unavailable'; message: string }
  /** A 4xx reply. */
  | ({ kind: 'refused'; status: number } & ErrorBody);

export type Result<T> = { ok: true; value: T; etag?: string } | { ok: false; failure: Failure };

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(failure.message);
    this.failure = failure;
  }
}

/** The call's value, or an `ApiError` thrown, for callers such as react-query that expect a rejection. */
export async function unwrap<T>(call: Promise<Result<T>>): Promise<T> {
  const result = await call;
  if (!result.ok) throw new ApiError(result.failure);
  return result.value;
}
