import { getToday } from '@kennel/domain/calendar';
import type { DogInput } from '@kennel/domain/dogs/schemas';
import { getCurrentStatus, type StatusFields } from '@kennel/domain/dogs/status';
import { LIMITS } from '@kennel/domain/limits';
import { violatesConstraint } from '../../db/errors.ts';
import { runInTransaction } from '../../db/database.ts';
import {
  ApiError,
  createFieldError,
  createNotFoundError,
  createValidationError,
} from '../../http/api-error.ts';
import type { Caller } from '../../services.ts';
import { rethrowSexConflict } from './sex-conflict.ts';

const NEW_DOG_STATUS: StatusFields = { status: 'hunting', restingUntil: null };

/** Serialises the changes to one pack until the transaction ends, so that its counts stay exact. */
export async function lockPack({ db, viewerId }: Caller): Promise<void> {
  await db.selectFrom('users').select('id').where('id', '=', viewerId).forNoKeyUpdate().execute();
}

/** Call it in the transaction that then inserts `addedCount` dogs. */
export async function requireDogCapacity(caller: Caller, addedCount: number): Promise<void> {
  await lockPack(caller);
  const { dogCount } = await caller.db
    .selectFrom('dogs')
    .select((eb) => eb.fn.countAll().as('dogCount'))
    .where('ownerId', '=', caller.viewerId)
    .executeTakeFirstOrThrow();
  const limit = LIMITS.dogsPerAccount;
  if (Number(dogCount) + addedCount > limit) {
    throw new ApiError(409, 'too_many_dogs', `An account holds at most ${limit} dogs.`, { limit });
  }
}

async function upsertDog(caller: Caller, dogId: string, input: DogInput): Promise<void> {
  const { db, viewerId, clock, timeZone } = caller;
  const today = getToday(clock.now(), timeZone);
  if (input.birthDate && input.birthDate > today) {
    throw createValidationError({ birthDate: { code: 'date_in_future' } });
  }

  const storedStatus = await db
    .selectFrom('dogs')
    .select(['status', 'restingUntil'])
    .where('id', '=', dogId)
    .where('ownerId', '=', viewerId)
    .executeTakeFirst();
  if (!storedStatus) await requireDogCapacity(caller, 1);

  const previousStatus = getCurrentStatus(storedStatus ?? NEW_DOG_STATUS, today);
  const values = { ...input, ...getCurrentStatus({ ...previousStatus, ...input }, today) };
  await db
    .insertInto('dogs')
    .values({ ...values, id: dogId, ownerId: viewerId })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(values).where('dogs.ownerId', '=', viewerId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function saveDog(caller: Caller, dogId: string, input: DogInput): Promise<void> {
  try {
    await runInTransaction(caller, async (transaction) => {
      await lockPack(transaction);
      await upsertDog(transaction, dogId, input);
    });
  } catch (error) {
    if (!violatesConstraint(error, 'dogs_chip_key')) rethrowSexConflict(error);
    throw createFieldError(409, 'chip', 'chip_taken', 'chip belongs to another dog of this owner.');
  }
}
