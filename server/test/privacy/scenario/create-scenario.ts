import { runReminderJob } from '../../support/notifications.ts';
import type { TestApi, TestUser } from '../../support/test-api.ts';
import { seedAccount, seedInbox } from './account.ts';
import { seedDogs } from './dogs.ts';
import { MarkerSet } from './markers.ts';
import { seedOutings } from './outings.ts';
import { seedOwnRecords } from './own-records.ts';
import { endRelations, startRelations } from './relations.ts';
import { USER_ROLES, type UserRole } from './roles.ts';
import type { Scenario } from './scenario.ts';

/** Fills the owner's account through the API, with a marker in every field that is not public. */
export async function createScenario(api: TestApi) {
  const users = {} as Record<UserRole, TestUser>;
  for (const role of USER_ROLES) users[role] = await api.createUser();
  const scenario: Scenario = { api, users, markers: new MarkerSet(), targets: [] };

  await seedAccount(scenario);
  await seedOwnRecords(scenario);
  const teamId = await startRelations(scenario);
  const dogIds = await seedDogs(scenario, teamId);
  await seedOutings(scenario, teamId, dogIds);
  await runReminderJob(api);
  await endRelations(scenario, teamId);
  await seedInbox(scenario);
  return scenario;
}
