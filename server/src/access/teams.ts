import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { createNotFoundError } from '../http/api-error.ts';

/** True when `viewerId` has accepted the invitation to the team in `teamIdColumn`. */
export function isActiveMember(viewerId: string, teamIdColumn: string): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from team_members membership
    where membership.team_id = ${sql.ref(teamIdColumn)}
      and membership.user_id = ${viewerId} and membership.status = 'active')`;
}

export async function requireTeam(
  db: Database,
  viewerId: string,
  teamId: string,
  role: 'member' | 'admin',
): Promise<void> {
  await db
    .selectFrom('teams')
    .select('id')
    .where('id', '=', teamId)
    .where((eb) =>
      role === 'admin' ? eb('adminId', '=', viewerId) : isActiveMember(viewerId, 'teams.id'),
    )
    .executeTakeFirstOrThrow(createNotFoundError);
}
