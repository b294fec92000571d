import { type Out, type Type, type } from 'arktype';
import { isDay } from './calendar.ts';
import { LIMITS } from './limits.ts';
import { rejectWith } from './validation.ts';

// Lowercased so that an id from a request compares equal to the one PostgreSQL returns.
export const uuidSchema = type('string.uuid').pipe((id) => id.toLowerCase());

export const idParamSchema = type({ id: uuidSchema });

export const daySchema = type('string')
  .configure({ format: 'date' })
  .narrow((text, context) => isDay(text) || rejectWith(context, 'invalid_date'));

/** The start year of a season, in a path or a query string. */
export const seasonSchema = type(/^(19|20)\d\d$/).pipe((text) => Number(text));

/** A wall-clock time as `HH:MM`. */
export const timeSchema = type('string').narrow(
  (text, context) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text) || rejectWith(context, 'invalid_time'),
);

// PostgreSQL rejects NUL in text, and an unpaired surrogate in jsonb.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Text kept exactly as given. It may be empty. */
export function createRawTextSchema(maxLength: number): Type<string> {
  return type.string
    .atMostLength(maxLength)
    .narrow(
      (text, context) =>
        !UNSTORABLE_CHARACTER.test(text) || rejectWith(context, 'invalid_characters'),
    );
}

/** Trimmed text that must not be blank. */
export function createTextSchema(maxLength: number): Type<(input: string) => Out<string>> {
  return createRawTextSchema(maxLength)
    .narrow((text, context) => text.trim() !== '' || rejectWith(context, 'required'))
    .pipe((text) => text.trim());
}

/** Trimmed text; blank text becomes null. */
export function createNullableTextSchema(
  maxLength: number,
): Type<(input: string | null) => Out<string | null>> {
  return createRawTextSchema(maxLength)
    .or('null')
    .pipe((text) => text?.trim() || null);
}

export const nameSchema = createTextSchema(LIMITS.nameLength);
export const nullableNameSchema = createNullableTextSchema(LIMITS.nameLength);
