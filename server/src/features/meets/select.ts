import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { canConvertMeet, canManageMeet, canSeeMeet } from '../../access/meets.ts';
import { canSeeOuting, canSeeOutingPart } from '../../access/outings.ts';
import type { Database } from '../../db/database.ts';
import type { DB, MeetAnswer, Meets } from '../../db/schema.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { selectAnnouncedDogs } from './announced-dogs.ts';

interface Report {
  isDraft: boolean;
  isVisible: boolean;
  hidesPlace: boolean;
}

export interface MeetRow extends Selectable<Meets> {
  teamName: string;
  report: Report | null;
  viewerIsAdmin: boolean;
  viewerCanManage: boolean;
  viewerAnswer: MeetAnswer | null;
  hunterCount: number;
  dogCount: number;
}

export function selectVisibleMeets(
  db: Database,
  viewerId: string,
): SelectQueryBuilder<DB, 'meets' | 'teams', MeetRow> {
  return db
    .selectFrom('meets')
    .innerJoin('teams', 'teams.id', 'meets.teamId')
    .selectAll('meets')
    .select([
      'teams.name as teamName',
      sql<Report | null>`(
        select json_build_object(
          'isDraft', outings.status = 'draft',
          'isVisible', ${canSeeOuting(viewerId)},
          'hidesPlace', not ${canSeeOutingPart(viewerId, 'place')})
        from outings where outings.id = meets.outing_id)`.as('report'),
      canConvertMeet(viewerId).as('viewerIsAdmin'),
      canManageMeet(viewerId).as('viewerCanManage'),
      sql<MeetAnswer | null>`(
        select answer from meet_replies
        where meet_id = meets.id and user_id = ${viewerId})`.as('viewerAnswer'),
      sql<number>`(
        select count(*)::int from meet_replies
        where meet_id = meets.id and answer = 'yes')`.as('hunterCount'),
      sql<number>`(
        select count(*)::int from ${selectAnnouncedDogs(db, sql.ref('meets.id'))} announced
        where announced.answer = 'yes')`.as('dogCount'),
    ])
    .where(canSeeMeet(viewerId));
}

export function getMeetRow(db: Database, viewerId: string, meetId: string): Promise<MeetRow> {
  return selectVisibleMeets(db, viewerId)
    .where('meets.id', '=', meetId)
    .executeTakeFirstOrThrow(createNotFoundError);
}
