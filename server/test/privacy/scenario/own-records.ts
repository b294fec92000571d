import { without } from 'es-toolkit';
import { createDog } from '../../support/dogs.ts';
import { createMeet } from '../../support/meets.ts';
import { createOuting } from '../../support/outings.ts';
import { createTeam } from '../../support/teams.ts';
import { USER_ROLES } from './roles.ts';
import type { Scenario } from './scenario.ts';

/** Gives every other user records of their own, to which they will try to attach the owner's. */
export async function seedOwnRecords({ users, targets }: Scenario) {
  for (const holder of without(USER_ROLES, 'owner')) {
    const user = users[holder];
    const team = await createTeam(user);
    const records = {
      hunters: user,
      teams: team,
      meets: await createMeet(user, team.id),
      dogs: await createDog(user, { sex: 'f' }),
      outings: await createOuting(user),
    };
    for (const [collection, { id }] of Object.entries(records)) {
      targets.push({ collection, id, holder });
    }
  }
}
