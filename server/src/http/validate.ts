import { idParamSchema } from '@kennel/domain/fields';
import { LIMITS } from '@kennel/domain/limits';
import { toFieldErrors } from '@kennel/domain/validation';
import type { ArkError, Type } from 'arktype';
import type { Context, Env, MiddlewareHandler } from 'hono';
import { describeRoute, validator } from 'hono-openapi';
import { bodyLimit } from 'hono/body-limit';
import { ApiError, createNotFoundError, createValidationError } from './api-error.ts';

type Target = 'json' | 'query' | 'param';

type Validator<Key extends Target, Schema extends Type> = MiddlewareHandler<
  Env,
  string,
  { in: Record<Key, Schema['inferIn']>; out: Record<Key, Schema['infer']> }
>;

// The media types that Hono's validator parses. It takes any other body for an empty object.
const JSON_CONTENT_TYPE = /^\s*application\/([\w.-]+\+)?json\s*(;|$)/i;

const limitBodySize = bodyLimit({
  maxSize: LIMITS.jsonBodyBytes,
  onError() {
    const limit = LIMITS.jsonBodyBytes;
    throw new ApiError(
      413,
      'body_too_large',
      `The JSON body exceeds the limit of 1 MB (${limit} bytes).`,
      { limit },
    );
  },
});

function hasJsonBody(c: Context): boolean {
  return JSON_CONTENT_TYPE.test(c.req.header('Content-Type') ?? '');
}

/** `bodyLimit` buffers chunked bodies, so file uploads count their own bytes instead. */
export const limitJsonBody: MiddlewareHandler = (c, next) => {
  // Node enforces Content-Length, and `bodyLimit` would wrap even a small body in a web stream.
  const isWithinLimit = Number(c.req.header('Content-Length')) <= LIMITS.jsonBodyBytes;
  return hasJsonBody(c) && !isWithinLimit ? limitBodySize(c, next) : next();
};

/** Validates a part of the request and adds its schema to the OpenAPI document. */
export function validateRequest<Key extends Target, Schema extends Type>(
  target: Key,
  schema: Schema,
): Validator<Key, Schema> {
  return validator(target, schema, (result, c) => {
    if (target === 'json' && !hasJsonBody(c)) {
      throw new ApiError(415, 'invalid_request', 'Content-Type must be application/json.');
    }
    // To arktype, an array is an object that lacks every optional field.
    if (Array.isArray(result.data)) throw createValidationError({ '': { code: 'invalid' } });
    if (result.success) return;
    const fields = toFieldErrors(result.error as ArkError[]);
    // A truncated link names no record, so it gets the response of a missing one.
    if (c.req.method === 'GET' && fields.id) throw createNotFoundError();
    // The validator's default response would echo the body, password included.
    throw createValidationError(fields);
  }) as MiddlewareHandler;
}

export const validateId = validateRequest('param', idParamSchema);

/** Gives a route its summary in the OpenAPI document. */
export function documentRoute(summary: string): MiddlewareHandler {
  return describeRoute({ summary });
}
