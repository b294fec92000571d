import { findLitterSireId } from '@kennel/domain/breeding/events';
import type { BreedingEventInput, BreedingSettingsInput } from '@kennel/domain/breeding/schemas';
import type { BreedingEventView, BreedingView } from '@kennel/domain/breeding/views';
import type { EditScope } from '@kennel/domain/pedigree/schemas';
import { deleteOwnRow, upsertOwnRow } from '../../access/own-rows.ts';
import { requireWithinLimit } from '../../count-limits.ts';
import { runWithAccountLock } from '../../db/locks.ts';
import type { Caller } from '../../services.ts';
import { scheduleBreedingAlerts } from '../notifications/schedule.ts';
import { requireParent } from '../pedigree/graph.ts';
import { addNewPuppies, correctLitter } from './litter.ts';
import { getBreeding, loadEvents, requireOwnFemale } from './read-breeding.ts';

/** Applies `edit` to a female's records, and reschedules her alerts in the same transaction. */
function editBreeding(
  caller: Caller,
  dogId: string,
  edit: (transaction: Caller) => Promise<unknown>,
): Promise<BreedingView> {
  return runWithAccountLock(caller, async (transaction) => {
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
  scope: EditScope,
): Promise<void> {
  const { db, viewerId } = caller;
  const { kind, date, puppies = [] } = input;
  const events = await loadEvents(db, dogId);
  const previous = events.find(({ id }) => id === eventId);
  if (input.sireId) await requireParent(caller, input.sireId, 'm');

  const sireId = chooseSireId(input, events, previous);
  const key = { id: eventId, ownerId: viewerId, dogId };
  await upsertOwnRow(db, 'breedingEvents', key, { kind, date, sireId });
  const dogEvents = db.selectFrom('breedingEvents').where('dogId', '=', dogId);
  await requireWithinLimit('too_many_breeding_events', dogEvents);

  if (kind === 'whelping') {
    const litter = { eventId, birthDate: date, damId: dogId, sireId };
    await addNewPuppies(caller, litter, puppies, previous);
    if (previous) await correctLitter(caller, litter, previous, scope);
  } else {
    await db.deleteFrom('litterPuppies').where('eventId', '=', eventId).execute();
  }
}

export function saveBreedingEvent(
  caller: Caller,
  dogId: string,
  eventId: string,
  input: BreedingEventInput,
  scope: EditScope = {},
): Promise<BreedingView> {
  return editBreeding(caller, dogId, (transaction) =>
    upsertEvent(transaction, dogId, eventId, input, scope),
  );
}

/** The puppies of a deleted whelping stay in the pack, with their pedigree. */
export function deleteBreedingEvent(
  caller: Caller,
  dogId: string,
  eventId: string,
): Promise<BreedingView> {
  return editBreeding(caller, dogId, ({ db, viewerId }) =>
    deleteOwnRow(db, 'breedingEvents', { id: eventId, ownerId: viewerId, dogId }),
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
