import { GONE_STATUSES } from '@kennel/domain/dogs/status';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB, MeetAnswer } from '../../db/schema.ts';

export interface AnnouncedDog {
  id: string;
  name: string;
  ownerId: string;
  answer: MeetAnswer;
}

/** The dogs of a meet's replies. One that is gone stays only on the roll of a converted meet. */
export function selectAnnouncedDogs(
  db: Database,
  meetId: string | Expression<string>,
): SelectQueryBuilder<DB, 'meetReplies' | 'meetReplyDogs' | 'dogs', AnnouncedDog> {
  const isConverted = sql<boolean>`(
    select meet.status = 'converted' from meets meet where meet.id = meet_replies.meet_id)`;
  return db
    .selectFrom('meetReplies')
    .innerJoin('meetReplyDogs', (join) =>
      join
        .onRef('meetReplyDogs.meetId', '=', 'meetReplies.meetId')
        .onRef('meetReplyDogs.userId', '=', 'meetReplies.userId'),
    )
    .innerJoin('dogs', 'dogs.id', 'meetReplyDogs.dogId')
    .select(['dogs.id', 'dogs.name', 'dogs.ownerId', 'meetReplies.answer'])
    .where('meetReplies.meetId', '=', meetId)
    .where((eb) => eb('dogs.status', 'not in', GONE_STATUSES).or(isConverted));
}
