import { findLitterSireId } from '@kennel/domain/breeding/events';
import type { BreedingEventInput, BreedingSettingsInput } from '@kennel/domain/breeding/schemas';
import type { BreedingEventView, BreedingView } from '@kennel/domain/breeding/views';
import { LIMITS } from '@kennel/domain/limits';
import { runInTransaction } from '../../db/database.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import type { Caller } from '../../services.ts';
import { lockPack } from '../dogs/save-dog.ts';
import { scheduleBreedingAlerts } from '../notifications/schedule.ts';
import { requireParent } from '../pedigree/graph.ts';
import { saveLitter } from './litter.ts';
import { getBreeding, loadEvents, requireOwnFemale } from './read-breeding.ts';

/** Applies `edit` to a female's records, and reschedules her alerts in the same transaction. */
function editBreeding(
  caller: Caller,
  dogId: string,
  edit: (transaction: Caller) => Promise<unknown>,
): Promise<BreedingView> {
  return runInTransaction(caller, async (transaction) => {
    await lockPack(transaction);
    await requireOwnFemale(transaction, dogId);
    await edit(transaction);
    const breeding = await getBreeding(transaction, dogId);
    // Scheduled even when muted: the morning run skips them, and unmuting then repeats none.
    await scheduleBreedingAlerts(transaction, dogId, breeding.alerts);
    return breeding;
  });
}

function chooseSireId(
  { kind, date, sireId }: BreedingEventInput,
  events: BreedingEventView[],
  previous: BreedingEventView | undefined,
): string | null {
  if (kind === 'heat') return null;
  if (sireId !== undefined) return sireId;
  if (previous) return previous.sireId;
  return kind === 'whelping' ? findLitterSireId(events, date) : null;
}

async function upsertEvent(
  caller: Caller,
  dogId: string,
  eventId: string,
  input: BreedingEventInput,
): Promise<void> {
  const { db, viewerId } = caller;
  const { kind, date, puppies = [] } = input;
  const events = await loadEvents(db, dogId);
  const previous = events.find(({ id }) => id === eventId);
  const limit = LIMITS.breedingEventsPerDog;
  if (!previous && events.length >= limit) {
    const message = `A female has at most ${limit} breeding events.`;
    throw new ApiError(409, 'too_many_breeding_events', message, { limit });
  }
  if (input.sireId) await requireParent(caller, input.sireId, 'm');

  const sireId = chooseSireId(input, events, previous);
  const values = { kind, date, sireId };
  await db
    .insertInto('breedingEvents')
    .values({ ...values, id: eventId, dogId, ownerId: viewerId })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(values).where('breedingEvents.dogId', '=', dogId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);

  if (kind === 'whelping') {
    await saveLitter(caller, { eventId, birthDate: date, damId: dogId, sireId }, puppies, previous);
  } else {
    await db.deleteFrom('litterPuppies').where('eventId', '=', eventId).execute();
  }
}

export function saveBreedingEvent(
  caller: Caller,
  dogId: string,
  eventId: string,
  input: BreedingEventInput,
): Promise<BreedingView> {
  return editBreeding(caller, dogId, (transaction) =>
    upsertEvent(transaction, dogId, eventId, input),
  );
}

/** The puppies of a deleted whelping stay in the pack, with their pedigree. */
export function deleteBreedingEvent(
  caller: Caller,
  dogId: string,
  eventId: string,
): Promise<BreedingView> {
  return editBreeding(caller, dogId, ({ db }) =>
    db
      .deleteFrom('breedingEvents')
      .where('id', '=', eventId)
      .where('dogId', '=', dogId)
      .returning('id')
      .executeTakeFirstOrThrow(createNotFoundError),
  );
}

export function saveBreedingSettings(
  caller: Caller,
  dogId: string,
  input: BreedingSettingsInput,
): Promise<BreedingView> {
  const values = { ...input, dogId };
  return editBreeding(caller, dogId, ({ db }) =>
    db
      .insertInto('breedingSettings')
      .values(values)
      .onConflict((conflict) => conflict.column('dogId').doUpdateSet(values))
      .execute(),
  );
}
