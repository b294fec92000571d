import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import { isForeignKeyViolation, isTransientError } from '../db/errors.ts';
import type { PublicEnv } from './api-env.ts';
import { ApiError, createNotFoundError } from './api-error.ts';
import { findConstraintError } from './constraint-errors.ts';

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException)
    return new ApiError(error.status, 'invalid_request', error.message);
  const constraintError = findConstraintError(error);
  if (constraintError) return constraintError;
  // The referenced record was deleted between the access check and the write.
  if (isForeignKeyViolation(error)) return createNotFoundError();
  if (isTransientError(error)) {
    return new ApiError(
      503,
      'service_unavailable',
      'The service is temporarily unavailable. Retry the request.',
    );
  }
  return new ApiError(500, 'internal_error', 'Internal server error.');
}

export function handleError(error: Error, c: Context<PublicEnv>): Response {
  const { status, body } = toApiError(error);
  if (status >= 500) {
    const level = status === 503 ? 'warn' : 'error';
    c.var.services.logger[level]({ err: error, route: routePath(c) }, 'request failed');
  }
  // The rest of the request body is not read, so the connection cannot be reused.
  if (!c.env.incoming.complete) c.header('Connection', 'close');
  return c.json(body, status);
}
