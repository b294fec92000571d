import type { DogInput } from '@kennel/domain/dogs/schemas';
import { getCurrentStatus, type StatusFields } from '@kennel/domain/dogs/status';
import { violatesConstraint } from '../../db/errors.ts';
import { runWithAccountLock } from '../../db/locks.ts';
import { createFieldError, createValidationError } from '../../http/api-error.ts';
import type { Caller } from '../../services.ts';
import { insertDogs } from './insert-dogs.ts';
import { rethrowSexConflict } from './sex-conflict.ts';

const NEW_DOG_STATUS: StatusFields = { status: 'hunting', restingUntil: null };

async function upsertDog(caller: Caller, dogId: string, input: DogInput): Promise<void> {
  const { db, viewerId, today } = caller;
  if (input.birthDate && input.birthDate > today) {
    throw createValidationError({ birthDate: { code: 'date_in_future' } });
  }

  const storedStatus = await db
    .selectFrom('dogs')
    .select(['status', 'restingUntil'])
    .where('id', '=', dogId)
    .where('ownerId', '=', viewerId)
    .executeTakeFirst();
  const previousStatus = getCurrentStatus(storedStatus ?? NEW_DOG_STATUS, today);
  const values = { ...input, ...getCurrentStatus({ ...previousStatus, ...input }, today) };
  if (storedStatus) await db.updateTable('dogs').set(values).where('id', '=', dogId).execute();
  else await insertDogs(caller, [{ ...values, id: dogId }]);
}

export async function saveDog(caller: Caller, dogId: string, input: DogInput): Promise<void> {
  try {
    await runWithAccountLock(caller, (transaction) => upsertDog(transaction, dogId, input));
  } catch (error) {
    if (!violatesConstraint(error, 'dogs_chip_key')) rethrowSexConflict(error);
    throw createFieldError(409, 'chip', 'chip_taken', 'chip belongs to another dog of this owner.');
  }
}
