import type { ErrorCode } from '@kennel/domain/errors';
import { getViolatedConstraint } from '../db/errors.ts';
import { type ApiError, createFieldError } from './api-error.ts';

type Conflict = [field: string, code: ErrorCode, message: string];

export const EMAIL_TAKEN: Conflict = ['email', 'email_taken', 'email belongs to another account.'];
const SEX_IN_USE: Conflict = [
  'sex',
  'sex_in_use',
  'sex cannot change while a pedigree or a breeding event depends on it.',
];

/** The constraints that valid input can violate, by name. */
const CONFLICTS: Record<string, Conflict> = {
  users_email_key: EMAIL_TAKEN,
  users_handle_key: ['handle', 'handle_taken', 'handle belongs to another account.'],
  saved_places_name_key: [
    'name',
    'place_name_taken',
    'name is already used by a saved place in this commune.',
  ],
  dogs_chip_key: ['chip', 'chip_taken', 'chip belongs to another dog of this owner.'],
  dog_groups_name_key: ['name', 'group_name_taken', 'name belongs to another group.'],
  ancestors_sire_fkey: SEX_IN_USE,
  ancestors_dam_fkey: SEX_IN_USE,
  breeding_events_sire_fkey: SEX_IN_USE,
  breeding_events_dam_fkey: SEX_IN_USE,
};

export function findConstraintError(error: Error): ApiError | undefined {
  const conflict = CONFLICTS[getViolatedConstraint(error) ?? ''];
  return conflict && createFieldError(409, ...conflict);
}
