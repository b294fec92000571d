import { addFollower, blockHunter, requestFollow } from '../../support/social.ts';
import { addMember, inviteMember, removeMember } from '../../support/teams.ts';
import { type Audience, PUBLIC } from './roles.ts';
import { addTarget, type Scenario } from './scenario.ts';

async function seedTeam(scenario: Scenario, label: string, audience: Audience) {
  const teamId = addTarget(scenario, 'teams', label, audience);
  const team = scenario.markers.createFields(label, audience, ['name']);
  await scenario.users.owner.ok.put(`/teams/${teamId}`, team);
  return teamId;
}

/** Resolves to the id of the owner's main team. The removed and blocked users still have access. */
export async function startRelations(scenario: Scenario) {
  const { users, markers } = scenario;
  const { owner } = users;
  await addFollower(owner, users.follower);
  await addFollower(owner, users['removed follower']);
  await addFollower(owner, users['blocked user']);
  await requestFollow(users['pending follower'], owner);
  // Being followed by the owner must give no access.
  await addFollower(users.stranger, owner);

  // Its name is public because it signs a public outing.
  const teamId = await seedTeam(scenario, 'team', PUBLIC);
  await addMember(owner, teamId, users.teammate);
  await addMember(owner, teamId, users['removed member']);
  await inviteMember(owner, teamId, users['invited member']);

  const otherTeamId = await seedTeam(scenario, 'other team', ['owner', 'member of another team']);
  await addMember(owner, otherTeamId, users['member of another team']);

  // The owner's lists of requests, blocks and invitations are private too.
  for (const role of ['pending follower', 'blocked user', 'invited member'] as const) {
    markers.add(`${role}: handle`, ['owner', role], users[role].handle);
  }
  return teamId;
}

export async function endRelations({ users }: Scenario, teamId: string) {
  const { owner } = users;
  await owner.ok.delete(`/me/followers/${users['removed follower'].id}`);
  await blockHunter(owner, users['blocked user']);
  await removeMember(owner, teamId, users['removed member']);
}
