import { getToday } from '@kennel/domain/calendar';
import { daySchema, timeSchema, uuidSchema } from '@kennel/domain/fields';
import type { MeetListQuery } from '@kennel/domain/meets/schemas';
import type { MeetSummary, MeetView, RollEntry } from '@kennel/domain/meets/views';
import type { Page } from '@kennel/domain/paging';
import { type } from 'arktype';
import { sql } from 'kysely';
import { requireTeam } from '../../access/teams.ts';
import type { Database } from '../../db/database.ts';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT } from '../../http/paging.ts';
import type { Caller } from '../../services.ts';
import { selectAnnouncedDogs } from './announced-dogs.ts';
import { getMeetRow, type MeetRow, selectVisibleMeets } from './select.ts';
import { getUsualDogIds } from './usual-dogs.ts';
import { toMeetDetails, toMeetSummary, toRollEntry } from './views.ts';

const sortKeySchema = type([daySchema, timeSchema.or('null'), uuidSchema]);
const SORTED_TIME = sql`coalesce(meets.time, '')`;

const PERIOD_ORDERS = {
  upcoming: { direction: 'asc', cursorOperator: '>' },
  past: { direction: 'desc', cursorOperator: '<' },
} as const;

/** Each period starts from today. A meet is past once its day is over or it is converted. */
export async function listMeets(
  { db, viewerId, clock, timeZone }: Caller,
  teamId: string,
  { period = 'upcoming', cursor }: MeetListQuery,
): Promise<Page<MeetSummary>> {
  await requireTeam(db, viewerId, teamId, 'member');
  const today = getToday(clock.now(), timeZone);
  const isUpcoming = sql<boolean>`(meets.date >= ${today} and meets.status <> 'converted')`;
  const { direction, cursorOperator } = PERIOD_ORDERS[period];

  let query = selectVisibleMeets(db, viewerId)
    .where('meets.teamId', '=', teamId)
    .where(period === 'upcoming' ? isUpcoming : sql<boolean>`not ${isUpcoming}`);
  const sortKey = decodeCursor(cursor, sortKeySchema);
  if (sortKey) {
    const [date, time, id] = sortKey;
    query = query.where(
      sql`(meets.date, ${SORTED_TIME}, meets.id)`,
      cursorOperator,
      sql`(${date}, ${time ?? ''}, ${id})`,
    );
  }

  const meets = await query
    .orderBy('meets.date', direction)
    .orderBy(SORTED_TIME, direction)
    .orderBy('meets.id', direction)
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return createPage(meets, toMeetSummary, (meet) => [meet.date, meet.time, meet.id]);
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
