import { violatesConstraint } from '../../db/errors.ts';
import { createFieldError } from '../../http/api-error.ts';

/** The foreign keys that include the sex of a parent or a mate. */
const SEX_CONSTRAINTS = [
  'ancestors_sire_fkey',
  'ancestors_dam_fkey',
  'breeding_events_sire_fkey',
  'breeding_events_dam_fkey',
];

/** Rethrows `error`, as a field error if it comes from changing the sex of a parent or a mate. */
export function rethrowSexConflict(error: unknown): never {
  if (!SEX_CONSTRAINTS.some((name) => violatesConstraint(error, name))) throw error;
  const message = 'sex cannot change while a pedigree or a breeding event depends on it.';
  throw createFieldError(409, 'sex', 'sex_in_use', message);
}
