import { randomUUID } from 'node:crypto';
import { lockMeet } from '../../access/meets.ts';
import { runInTransaction } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Caller } from '../../services.ts';
import { createDraftOuting } from '../outings/create-draft.ts';
import { selectAnnouncedDogs } from './announced-dogs.ts';
import { requirePlanned } from './require-planned.ts';

/**
 * Creates the draft report, signed by the team, with the dogs of "yes" replies. Triggers make the
 * meet planned again if that draft is deleted or the admin changes before it is saved.
 */
export function convertMeet(caller: Caller, meetId: string): Promise<void> {
  return runInTransaction(caller, async (transaction) => {
    const { db, viewerId, today } = transaction;
    const meet = await lockMeet(db, viewerId, meetId, 'convert');
    requirePlanned(meet);
    if (meet.date > today) {
      throw new ApiError(409, 'meet_not_held', `The meet cannot be converted before ${meet.date}.`);
    }

    const dogs = await selectAnnouncedDogs(db, meetId)
      .where('answer', '=', 'yes')
      .orderBy('dogs.name')
      .execute();
    const outingId = randomUUID();
    await createDraftOuting(transaction, outingId, {
      teamId: meet.teamId,
      date: meet.date,
      start: meet.time,
      placeName: meet.placeName,
      commune: meet.commune,
      department: meet.department,
      lat: meet.lat,
      lon: meet.lon,
      dogs: dogs.map((dog) => ({ dogId: dog.id, score: null })),
    });
    await db
      .updateTable('meets')
      .set({ status: 'converted', outingId })
      .where('id', '=', meetId)
      .execute();
  });
}
