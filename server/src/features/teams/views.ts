import type { InvitationView, TeamMemberView, TeamSummary } from '@kennel/domain/teams/views';
import type { Selectable } from 'kysely';
import type { MemberStatus, Teams } from '../../db/schema.ts';
import { toUserSummary, type UserSummaryRow } from '../accounts/views.ts';

interface MemberRow extends UserSummaryRow {
  status: MemberStatus;
}

export function toTeamSummary(team: Selectable<Teams>): TeamSummary {
  return { id: team.id, name: team.name, adminId: team.adminId };
}

export function toMemberView(member: MemberRow): TeamMemberView {
  return { ...toUserSummary(member), status: member.status };
}

export function toInvitationView(team: Selectable<Teams>): InvitationView {
  return { teamId: team.id, teamName: team.name };
}
