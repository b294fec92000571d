import { dogInputSchema } from '../dogs/schemas.ts';
import { validateInput } from '../validation.ts';
import { IMPORT_FIELDS } from './fields.ts';
import { type RowError, toRowErrorCode } from './row-errors.ts';
import type { DogRow } from './views.ts';

/** Returns the row's errors, and for its other fields those that the dog editor would report. */
export function listRowErrors({ dog, errors }: DogRow): RowError[] {
  const validation = validateInput(dogInputSchema, dog);
  const schemaErrors = IMPORT_FIELDS.flatMap((field): RowError[] => {
    const fieldError = validation.ok ? undefined : validation.fields[field];
    if (!fieldError || errors.some((error) => error.field === field)) return [];
    return [{ code: toRowErrorCode(fieldError), field, value: dog[field] }];
  });
  return [...schemaErrors, ...errors];
}
