import { type Expression, type RawBuilder, type Selectable, sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Teams } from '../db/schema.ts';
import { createNotFoundError } from '../http/api-error.ts';
import { canSeeHunter, isBlocked, type ViewerId } from './users.ts';

/** True when `viewerId` has accepted the invitation to the team in `teamIdColumn`. */
export function isActiveMember(viewerId: ViewerId, teamIdColumn: string): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from team_members membership
    where membership.team_id = ${sql.ref(teamIdColumn)}
      and membership.user_id = ${viewerId} and membership.status = 'active')`;
}

/** True for a row of `teams` that invites `viewerId`. A block with its admin voids the invitation. */
export function isInvited(viewerId: ViewerId): RawBuilder<boolean> {
  return sql<boolean>`(not ${isBlocked(viewerId, 'teams.adminId')} and exists (
    select from team_members invitation
    where invitation.team_id = teams.id
      and invitation.user_id = ${viewerId} and invitation.status = 'invited'))`;
}

const TEAM_ROLES = {
  invitedOrMember: (viewerId) =>
    sql`(${isInvited(viewerId)} or ${isActiveMember(viewerId, 'teams.id')})`,
  member: (viewerId) => isActiveMember(viewerId, 'teams.id'),
  admin: (viewerId) => sql`teams.admin_id = ${viewerId}`,
} satisfies Record<string, (viewerId: string) => RawBuilder<boolean>>;

type TeamRole = keyof typeof TEAM_ROLES;

export function requireTeam(
  db: Database,
  viewerId: string,
  teamId: string,
  role: TeamRole,
): Promise<Selectable<Teams>> {
  return db
    .selectFrom('teams')
    .selectAll()
    .where('id', '=', teamId)
    .where(TEAM_ROLES[role](viewerId))
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Throws a 404 unless the viewer may report or block the hunter. Teammates may despite a block. */
export function requireReportableHunter(
  db: Database,
  viewerId: string,
  hunterId: string,
): Promise<{ displayName: string | null }> {
  return db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', hunterId)
    .where(
      sql<boolean>`(${canSeeHunter(viewerId, 'users.id')} or exists (
        select from team_members teammate
        where teammate.user_id = users.id and teammate.status = 'active'
          and ${isActiveMember(viewerId, 'teammate.teamId')}))`,
    )
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Serializes the changes to a team, its members, its shares and its meets. */
export async function lockTeamRow(
  db: Database,
  teamId: string | Expression<string>,
): Promise<void> {
  await db.selectFrom('teams').select('id').where('id', '=', teamId).forNoKeyUpdate().execute();
}

/** `requireTeam` under `lockTeamRow`, so that the role still holds at commit. */
export async function lockTeam(
  db: Database,
  viewerId: string,
  teamId: string,
  role: TeamRole,
): Promise<Selectable<Teams>> {
  await lockTeamRow(db, teamId);
  // A separate statement, so that it sees what the previous holder of the lock committed.
  return requireTeam(db, viewerId, teamId, role);
}
