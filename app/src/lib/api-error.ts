import type { ErrorBody, ErrorCode, FieldErrors } from '@kennel/domain/errors';

/** The status of a request that got no HTTP response. */
const NO_RESPONSE_STATUS = 0;

export interface ApiErrorBody extends Omit<ErrorBody, 'code'> {
  code: ErrorCode | 'offline';
  [detail: string]: unknown;
}

/** A failed API request. The app translates it by `code`; `message` is for developers. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ApiErrorBody['code'];
  readonly fields: FieldErrors;
  readonly body: ApiErrorBody;

  constructor(status: number, body: ApiErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.body = body;
  }
}

/** The error of a request that got no response: no network, an unreachable server or a timeout. */
export function createOfflineError(): ApiError {
  return new ApiError(NO_RESPONSE_STATUS, { code: 'offline', message: 'The API did not respond' });
}

/** Whether sending the same request again later can succeed. */
export function isRetryableError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === NO_RESPONSE_STATUS || error.status === 429 || error.status >= 500)
  );
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

/** For a DELETE: another device, or an attempt whose response was lost, may have done it already. */
export async function ignoreNotFound(request: Promise<unknown>): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (!isNotFoundError(error)) throw error;
  }
}
