import { addMember, createTeam } from '../support/teams.ts';
import type { TestApi } from '../support/test-api.ts';

export async function createTeamWithMember(api: TestApi) {
  const admin = await api.createUser({ displayName: 'Admin' });
  const member = await api.createUser({ displayName: 'Member' });
  const { id: teamId } = await createTeam(admin);
  api.clock.advanceMinutes(1);
  await addMember(admin, teamId, member);
  return { admin, member, teamId };
}
