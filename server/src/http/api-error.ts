import type { ErrorBody, ErrorCode, FieldErrors } from '@kennel/domain/errors';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

interface ErrorDetails extends Pick<ErrorBody, 'fields' | 'limit'> {
  [extraKey: string]: unknown;
}

export class ApiError extends Error {
  readonly status: ContentfulStatusCode;
  readonly body: ErrorBody;

  constructor(
    status: ContentfulStatusCode,
    code: ErrorCode,
    message: string,
    details: ErrorDetails = {},
  ) {
    super(message);
    this.status = status;
    this.body = { code, message, ...details };
  }
}

/** Missing and forbidden records get this same response, so that existence does not leak. */
export function createNotFoundError(): ApiError {
  return new ApiError(404, 'not_found', 'Not available');
}

export function createValidationError(fields: FieldErrors): ApiError {
  const problems = Object.entries(fields).map(
    ([path, { code, limit }]) =>
      `${path || 'body'}: ${code}${limit === undefined ? '' : ` (limit ${limit})`}`,
  );
  return new ApiError(400, 'validation_failed', `Invalid input. ${problems.join('; ')}.`, {
    fields,
  });
}

/** An error caused by one field, which the app shows beside it. */
export function createFieldError(
  status: ContentfulStatusCode,
  path: string,
  code: ErrorCode,
  message: string,
): ApiError {
  return new ApiError(status, code, message, { fields: { [path]: { code } } });
}
