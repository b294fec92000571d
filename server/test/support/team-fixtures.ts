import { createDog } from './dogs.ts';
import { addMember, createTeam, shareDog } from './teams.ts';
import type { TestApi } from './test-api.ts';

export async function createTeamWithMember(api: TestApi) {
  const admin = await api.createUser({ displayName: 'Admin' });
  const member = await api.createUser({ displayName: 'Member' });
  const { id: teamId } = await createTeam(admin);
  api.clock.advanceMinutes(1);
  await addMember(admin, teamId, member);
  return { admin, member, teamId };
}

/** A team run by `author`, with which `owner` shares the dog Sonate. */
export async function createTeamWithDog(api: TestApi) {
  const { admin: author, member: owner, teamId } = await createTeamWithMember(api);
  const { id: dogId } = await createDog(owner, { name: 'Sonate', sex: 'f' });
  await shareDog(owner, teamId, dogId);
  return { author, owner, teamId, dogId };
}
