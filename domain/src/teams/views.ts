import type { UserSummary } from '../accounts/views.ts';

export interface TeamSummary {
  id: string;
  name: string;
  adminId: string;
}

export interface TeamMemberView extends UserSummary {
  /** Only the admin receives the invited members. */
  status: 'invited' | 'active';
}

export interface TeamView extends TeamSummary {
  /** In the order in which they joined. */
  members: TeamMemberView[];
}

/** All that an invited user learns of a team before accepting. */
export interface InvitationView {
  teamId: string;
  teamName: string;
}
