import { type ArkError, type ArkErrors, type Traversal, type } from 'arktype';
import { type ErrorCode, type FieldError, type FieldErrors, isErrorCode } from './errors.ts';

type ValidationResult<Value> = { ok: true; value: Value } | { ok: false; fields: FieldErrors };

/** Fails a `narrow` with a translatable code. `relativePath` names the field of an object. */
export function rejectWith(
  context: Traversal,
  code: ErrorCode,
  relativePath: PropertyKey[] = [],
): false {
  return context.reject({ expected: code, relativePath });
}

function toFieldError(error: ArkError): FieldError {
  if (error.code === 'required' || (error.data ?? '') === '') return { code: 'required' };
  if (isErrorCode(error.expected)) return { code: error.expected };
  if (Number.isNaN(error.data)) return { code: 'not_a_number' };
  if (error.code === 'divisor') return { code: 'not_an_integer' };
  if (error.code === 'min') return { code: 'too_small', limit: error.rule };
  if (error.code === 'max') return { code: 'too_large', limit: error.rule };
  if (error.code === 'minLength') {
    return error.rule === 1 ? { code: 'required' } : { code: 'too_short', limit: error.rule };
  }
  if (error.code === 'maxLength') {
    return { code: Array.isArray(error.data) ? 'too_many' : 'too_long', limit: error.rule };
  }
  return { code: 'invalid' };
}

/** Keeps codes and limits only: arktype's own messages are English and quote the input. */
export function toFieldErrors(errors: Iterable<ArkError>): FieldErrors {
  const fields: FieldErrors = {};
  for (const error of errors) fields[error.path.join('.')] ??= toFieldError(error);
  return fields;
}

export function validateInput<Value>(
  schema: (input: unknown) => Value | ArkErrors,
  input: unknown,
): ValidationResult<Value> {
  const result = schema(input);
  return result instanceof type.errors
    ? { ok: false, fields: toFieldErrors(result) }
    : { ok: true, value: result };
}
