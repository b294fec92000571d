import { chooseUsualDogIds } from '@kennel/domain/meets/usual-dogs';
import { sql } from 'kysely';
import type { Caller } from '../../services.ts';
import type { MeetRow } from './select.ts';

export async function getUsualDogIds({ db, viewerId }: Caller, meet: MeetRow): Promise<string[]> {
  const lastAnsweredMeetId = sql`(
    select meet.id from meets meet
    where meet.team_id = ${meet.teamId} and exists (
      select from meet_reply_dogs where meet_id = meet.id and user_id = ${viewerId})
    order by meet.date desc limit 1)`;
  const lastOutingId = sql`(
    select id from outings
    where author_id = ${viewerId} and status <> 'draft'
      and exists (select from outing_dogs where outing_id = outings.id)
    order by date desc, created_at desc limit 1)`;

  const dogs = await db
    .selectFrom('dogs')
    .select([
      'id',
      'status',
      'restingUntil',
      sql<boolean>`id in (
        select dog_id from meet_reply_dogs
        where meet_id = ${lastAnsweredMeetId})`.as('isInLastReply'),
      sql<boolean>`id in (
        select dog_id from outing_dogs where outing_id = ${lastOutingId})`.as('isInLastOuting'),
      sql<boolean>`id in (
        select dog_id from team_dog_shares where team_id = ${meet.teamId})`.as('isShared'),
    ])
    .where('ownerId', '=', viewerId)
    .orderBy('name')
    .execute();
  return chooseUsualDogIds(dogs, meet.date);
}
