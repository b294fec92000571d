import { type RawBuilder, type Selectable, sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Meets } from '../db/schema.ts';
import { createNotFoundError } from '../http/api-error.ts';
import { isActiveMember, lockTeamRow } from './teams.ts';

export function canSeeMeet(viewerId: string): RawBuilder<boolean> {
  return isActiveMember(viewerId, 'meets.teamId');
}

export function canConvertMeet(viewerId: string): RawBuilder<boolean> {
  return sql`exists (select from teams team where team.id = meets.team_id and team.admin_id = ${viewerId})`;
}

/** Who changes, cancels or deletes a meet: the member who planned it, and the team's admin. */
export function canManageMeet(viewerId: string): RawBuilder<boolean> {
  const isPlanner = sql`meets.planner_id is not distinct from ${viewerId}`;
  return sql`(${canConvertMeet(viewerId)} or (${isPlanner} and ${canSeeMeet(viewerId)}))`;
}

const MEET_PERMISSIONS = { reply: canSeeMeet, manage: canManageMeet, convert: canConvertMeet };

/** Checks `permission` under `lockTeamRow`, for a transaction that changes the meet. */
export async function lockMeet(
  db: Database,
  viewerId: string,
  meetId: string,
  permission: keyof typeof MEET_PERMISSIONS,
): Promise<Selectable<Meets>> {
  await lockTeamRow(db, sql`(select team_id from meets where id = ${meetId})`);
  return db
    .selectFrom('meets')
    .selectAll()
    .where('id', '=', meetId)
    .where(MEET_PERMISSIONS[permission](viewerId))
    .executeTakeFirstOrThrow(createNotFoundError);
}
