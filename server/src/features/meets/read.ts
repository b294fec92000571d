import { daySchema, uuidSchema } from '@kennel/domain/fields';
import type { MeetListQuery } from '@kennel/domain/meets/schemas';
import type { MeetSummary, MeetView, RollEntry } from '@kennel/domain/meets/views';
import type { Page } from '@kennel/domain/paging';
import { type } from 'arktype';
import { sql } from 'kysely';
import { requireTeam } from '../../access/teams.ts';
import type { Database } from '../../db/database.ts';
import { loadPage, type SortOrder } from '../../http/paging.ts';
import type { Caller } from '../../services.ts';
import { selectAnnouncedDogs } from './announced-dogs.ts';
import { getMeetRow, type MeetRow, selectVisibleMeets } from './select.ts';
import { getUsualDogIds } from './usual-dogs.ts';
import { toMeetDetails, toMeetSummary, toRollEntry } from './views.ts';

const OLDEST_FIRST: SortOrder<MeetRow> = {
  columns: [sql`meets.date`, sql`coalesce(meets.time, '')`, sql`meets.id`],
  direction: 'asc',
  keySchema: type([daySchema, /^(\d\d:\d\d)?$/, uuidSchema]),
  getKey: ({ date, time, id }) => [date, time ?? '', id],
};
const NEWEST_FIRST: SortOrder<MeetRow> = { ...OLDEST_FIRST, direction: 'desc' };

/** Each period starts from today. A meet is past once its day is over or it is converted. */
export async function listMeets(
  { db, viewerId, today }: Caller,
  teamId: string,
  { period = 'upcoming', cursor }: MeetListQuery,
): Promise<Page<MeetSummary>> {
  await requireTeam(db, viewerId, teamId, 'member');
  const isUpcoming = sql<boolean>`(meets.date >= ${today} and meets.status <> 'converted')`;
  const meets = selectVisibleMeets(db, viewerId).where('meets.teamId', '=', teamId);
  return period === 'upcoming'
    ? loadPage(meets.where(isUpcoming), OLDEST_FIRST, cursor, toMeetSummary)
    : loadPage(meets.where(sql<boolean>`not ${isUpcoming}`), NEWEST_FIRST, cursor, toMeetSummary);
}

async function getRoll(db: Database, meet: MeetRow): Promise<RollEntry[]> {
  const members = await db
    .selectFrom('teamMembers')
    .innerJoin('users', 'users.id', 'teamMembers.userId')
    .leftJoin('meetReplies', (join) =>
      join.onRef('meetReplies.userId', '=', 'users.id').on('meetReplies.meetId', '=', meet.id),
    )
    .select(['users.id', 'users.handle', 'users.displayName', 'meetReplies.answer'])
    .where('teamMembers.teamId', '=', meet.teamId)
    .where('teamMembers.status', '=', 'active')
    .orderBy('users.searchName')
    .orderBy('users.handle')
    .execute();
  const dogs = await selectAnnouncedDogs(db, meet.id).orderBy('dogs.name').execute();
  return members.map((member) => toRollEntry(member, dogs));
}

export async function getMeet(caller: Caller, meetId: string): Promise<MeetView> {
  const meet = await getMeetRow(caller.db, caller.viewerId, meetId);
  return {
    ...toMeetDetails(meet),
    roll: await getRoll(caller.db, meet),
    usualDogIds: await getUsualDogIds(caller, meet),
  };
}
