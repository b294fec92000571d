import type { DogInput } from '@kennel/domain/dogs/schemas';
import { getCurrentStatus, type StatusFields } from '@kennel/domain/dogs/status';
import { runWithAccountLock } from '../../db/locks.ts';
import { createValidationError } from '../../http/api-error.ts';
import type { Caller } from '../../services.ts';
import { insertDogs } from './insert-dogs.ts';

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

export function saveDog(caller: Caller, dogId: string, input: DogInput): Promise<void> {
  return runWithAccountLock(caller, (transaction) => upsertDog(transaction, dogId, input));
}
