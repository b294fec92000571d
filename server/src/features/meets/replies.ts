import type { MeetReplyInput } from '@kennel/domain/meets/schemas';
import { uniq } from 'es-toolkit';
import { lockMeet } from '../../access/meets.ts';
import { requireWithinLimit } from '../../count-limits.ts';
import { runInTransaction } from '../../db/database.ts';
import type { Caller } from '../../services.ts';
import { shareDogs } from '../teams/dog-shares.ts';
import { selectAnnouncedDogs } from './announced-dogs.ts';
import { requirePlanned } from './require-planned.ts';

interface ReplyKey {
  meetId: string;
  teamId: string;
  userId: string;
}

async function announceDogs(caller: Caller, key: ReplyKey, dogIds: string[]): Promise<void> {
  await shareDogs(caller, key.teamId, dogIds);
  await caller.db
    .deleteFrom('meetReplyDogs')
    .where((eb) => eb.and(key))
    .execute();
  if (dogIds.length === 0) return;
  await caller.db
    .insertInto('meetReplyDogs')
    .values(uniq(dogIds).map((dogId) => ({ ...key, dogId })))
    .execute();
}

/** Announcing a dog shares it with the team. A "no" announces none. */
export function saveReply(
  caller: Caller,
  meetId: string,
  { answer, dogIds }: MeetReplyInput,
): Promise<void> {
  return runInTransaction(caller, async (transaction) => {
    const { db, viewerId } = transaction;
    const meet = await lockMeet(db, viewerId, meetId, 'reply');
    requirePlanned(meet);

    const key = { meetId, teamId: meet.teamId, userId: viewerId };
    await db
      .insertInto('meetReplies')
      .values({ ...key, answer })
      .onConflict((conflict) => conflict.columns(['meetId', 'userId']).doUpdateSet({ answer }))
      .execute();
    const announcedDogIds = answer === 'no' ? [] : dogIds;
    if (announcedDogIds) await announceDogs(transaction, key, announcedDogIds);
    const attendingDogs = selectAnnouncedDogs(db, meetId).where('answer', '=', 'yes');
    await requireWithinLimit('too_many_meet_dogs', attendingDogs);
  });
}
