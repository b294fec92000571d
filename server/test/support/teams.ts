import { randomUUID } from 'node:crypto';
import type { TeamView } from '@kennel/domain/teams/views';
import type { ApiClient } from './api-client.ts';

export function createTeam(admin: ApiClient, fields: object = {}): Promise<TeamView> {
  return admin.ok.put(`/teams/${randomUUID()}`, { name: 'Équipe du Tanargue', ...fields });
}

export async function inviteMember(
  admin: ApiClient,
  teamId: string,
  { handle }: { handle: string },
) {
  await admin.ok.post(`/teams/${teamId}/invitations`, { handle });
}

/** Invites `member`, who accepts. */
export async function addMember(
  admin: ApiClient,
  teamId: string,
  member: ApiClient & { handle: string },
) {
  await inviteMember(admin, teamId, member);
  await member.ok.put(`/teams/${teamId}/membership`);
}

export async function removeMember(admin: ApiClient, teamId: string, member: { id: string }) {
  await admin.ok.delete(`/teams/${teamId}/members/${member.id}`);
}

export async function shareDog(owner: ApiClient, teamId: string, dogId: string) {
  await owner.ok.put(`/teams/${teamId}/dogs/${dogId}`);
}

export async function unshareDog(owner: ApiClient, teamId: string, dogId: string) {
  await owner.ok.delete(`/teams/${teamId}/dogs/${dogId}`);
}

/** Resolves to the id of a new team of `owner` and `teammate`. */
export async function shareWithNewTeam(
  owner: ApiClient,
  dogId: string,
  teammate: ApiClient & { handle: string },
) {
  const { id: teamId } = await createTeam(owner);
  await addMember(owner, teamId, teammate);
  await shareDog(owner, teamId, dogId);
  return teamId;
}
