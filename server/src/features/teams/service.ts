import type { Page } from '@kennel/domain/paging';
import type { TeamInput } from '@kennel/domain/teams/schemas';
import type { TeamSummary, TeamView } from '@kennel/domain/teams/views';
import { isActiveMember, lockTeam, requireTeam } from '../../access/teams.ts';
import { isBlocked } from '../../access/users.ts';
import { runInTransaction } from '../../db/database.ts';
import { createSinglePage } from '../../http/paging.ts';
import type { Caller } from '../../services.ts';
import { requireWithinTeamLimit } from './team-limit.ts';
import { toMemberView, toTeamSummary } from './views.ts';

/** `LIMITS.teamsPerAccount` is below the page size, so there is one page. */
export async function listTeams({ db, viewerId }: Caller): Promise<Page<TeamSummary>> {
  const teams = await db
    .selectFrom('teams')
    .selectAll()
    .where(isActiveMember(viewerId, 'teams.id'))
    .orderBy('createdAt')
    .execute();
  return createSinglePage(teams.map(toTeamSummary));
}

export async function getTeam({ db, viewerId }: Caller, teamId: string): Promise<TeamView> {
  const team = await requireTeam(db, viewerId, teamId, 'member');
  const members = await db
    .selectFrom('teamMembers')
    .innerJoin('users', 'users.id', 'teamMembers.userId')
    .select(['users.id', 'users.handle', 'users.displayName', 'teamMembers.status'])
    .select(isBlocked(viewerId, 'users.id').as('isBlocked'))
    .where('teamId', '=', teamId)
    .orderBy('joinedAt')
    .orderBy('users.handle')
    .execute();

  const isAdmin = team.adminId === viewerId;
  const visibleMembers = members.filter(
    (member) => member.status === 'active' || (isAdmin && !member.isBlocked),
  );
  return { ...toTeamSummary(team), members: visibleMembers.map(toMemberView) };
}

/** Creates the team with the caller as its admin, or renames it. */
export function saveTeam(caller: Caller, teamId: string, { name }: TeamInput): Promise<void> {
  return runInTransaction(caller, async ({ db, viewerId, clock }) => {
    const createdTeam = await db
      .insertInto('teams')
      .values({ id: teamId, name, adminId: viewerId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();

    if (createdTeam) {
      await db
        .insertInto('teamMembers')
        .values({ teamId, userId: viewerId, status: 'active', joinedAt: clock.now() })
        .execute();
      await requireWithinTeamLimit(db, viewerId);
    } else {
      await lockTeam(db, viewerId, teamId, 'admin');
      await db.updateTable('teams').set({ name }).where('id', '=', teamId).execute();
    }
  });
}

/** Members, shares and meets cascade. Each outing loses its signature and stays with its author. */
export function deleteTeam(caller: Caller, teamId: string): Promise<void> {
  return runInTransaction(caller, async ({ db, viewerId }) => {
    await lockTeam(db, viewerId, teamId, 'admin');
    await db.deleteFrom('teams').where('id', '=', teamId).execute();
  });
}
