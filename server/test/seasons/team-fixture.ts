import { createDog } from '../support/dogs.ts';
import { addMember, createTeam, shareDog } from '../support/teams.ts';
import type { TestApi } from '../support/test-api.ts';

/** A team run by `author`, with which `owner` shares the dog Sonate. */
export async function createTeamWithDog(api: TestApi) {
  const author = await api.createUser();
  const owner = await api.createUser();
  const { id: teamId } = await createTeam(author);
  await addMember(author, teamId, owner);
  const { id: dogId } = await createDog(owner, { name: 'Sonate', sex: 'f' });
  await shareDog(owner, teamId, dogId);
  return { author, owner, teamId, dogId };
}
