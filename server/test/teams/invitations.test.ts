import { randomUUID } from 'node:crypto';
import { LIMITS } from '@kennel/domain/limits';
import { expect, test } from 'vitest';
import { listInbox, registerDevice } from '../support/notifications.ts';
import { blockHunter } from '../support/social.ts';
import { createTeamWithMember } from '../support/team-fixtures.ts';
import { createTeam, inviteMember, removeMember } from '../support/teams.ts';
import { setUpTestApi } from '../support/test-api.ts';

const api = setUpTestApi();

async function createInvitation() {
  const fixture = await createTeamWithMember(api);
  const invitee = await api.createUser();
  await inviteMember(fixture.admin, fixture.teamId, invitee);
  return { ...fixture, invitee };
}

test("an invitation shows only the team's name", async () => {
  const { invitee, teamId } = await createInvitation();

  expect((await invitee.ok.get('/team-invitations')).items).toEqual([
    { teamId, teamName: 'Équipe du Tanargue' },
  ]);
});

test('an invited user does not see the team', async () => {
  const { invitee, teamId } = await createInvitation();

  expect((await invitee.ok.get('/teams')).items).toEqual([]);
  expect((await invitee.get(`/teams/${teamId}`)).status).toBe(404);
});

test('only the admin sees who is invited', async () => {
  const { admin, member, invitee, teamId } = await createInvitation();

  expect((await admin.ok.get(`/teams/${teamId}`)).members.at(-1)).toMatchObject({
    id: invitee.id,
    status: 'invited',
  });
  expect((await member.ok.get(`/teams/${teamId}`)).members).toHaveLength(2);
});

test('accepting an invitation can be retried', async () => {
  const { invitee, teamId } = await createInvitation();

  await invitee.ok.put(`/teams/${teamId}/membership`);
  await invitee.ok.put(`/teams/${teamId}/membership`);

  expect((await invitee.ok.get('/teams')).items).toMatchObject([{ id: teamId }]);
  expect((await invitee.ok.get('/team-invitations')).items).toEqual([]);
});

test.each([
  ['declined', 'invitee'],
  ['withdrawn', 'admin'],
] as const)('a %s invitation cannot be accepted', async (_state, actor) => {
  const fixture = await createInvitation();

  await removeMember(fixture[actor], fixture.teamId, fixture.invitee);

  expect((await fixture.invitee.put(`/teams/${fixture.teamId}/membership`)).status).toBe(404);
});

test('a handle is matched whatever its case, spaces or leading @', async () => {
  const [admin, invitee] = await Promise.all([api.createUser(), api.createUser()]);
  const team = await createTeam(admin);

  await inviteMember(admin, team.id, { handle: ` @${invitee.handle.toUpperCase()} ` });

  expect((await invitee.ok.get('/team-invitations')).items).toHaveLength(1);
});

test('a repeated invitation sends one push', async () => {
  const [admin, invitee] = await Promise.all([api.createUser(), api.createUser()]);
  const team = await createTeam(admin);
  await registerDevice(invitee);

  await inviteMember(admin, team.id, invitee);
  await api.runJobs();
  await inviteMember(admin, team.id, invitee);
  await api.runJobs();

  expect(api.notifier.getPushesTo(invitee.id)).toMatchObject([{ event: 'team-invite' }]);
});

test('a member cannot be invited again', async () => {
  const { admin, member, teamId } = await createTeamWithMember(api);

  const response = await admin.post(`/teams/${teamId}/invitations`, { handle: member.handle });

  expect(response).toMatchObject({ status: 409, body: { code: 'already_member' } });
});

test('inviting a user who blocked the admin gets the response of an unknown handle', async () => {
  const [admin, blocker] = await Promise.all([api.createUser(), api.createUser()]);
  const path = `/teams/${(await createTeam(admin)).id}/invitations`;
  await blockHunter(blocker, admin);

  const blocked = await admin.post(path, { handle: blocker.handle });
  const unknown = await admin.post(path, { handle: 'nobody' });

  expect(unknown).toMatchObject({ status: 404, body: { code: 'unknown_handle' } });
  expect([blocked.status, blocked.body]).toEqual([unknown.status, unknown.body]);
});

test('an invitation is void once the team passes to an admin whom the invitee blocked', async () => {
  const { admin, member, invitee, teamId } = await createInvitation();
  await blockHunter(invitee, member);

  await admin.ok.put(`/teams/${teamId}/admin`, { userId: member.id });

  expect((await invitee.ok.get('/team-invitations')).items).toEqual([]);
  expect(await listInbox(invitee)).toEqual([]);
  expect((await invitee.put(`/teams/${teamId}/membership`)).status).toBe(404);
  expect((await member.ok.get(`/teams/${teamId}`)).members).toHaveLength(2);
});

test('an invitation past the limit of members is refused', async () => {
  const [admin, invitee] = await Promise.all([api.createUser(), api.createUser()]);
  const { id: teamId } = await createTeam(admin);
  const userIds = Array.from({ length: LIMITS.membersPerTeam - 1 }, () => randomUUID());
  await api.db
    .insertInto('users')
    .values(userIds.map((id) => ({ id, email: `${id}@example.org`, passwordHash: '' })))
    .execute();
  await api.db
    .insertInto('teamMembers')
    .values(userIds.map((userId) => ({ teamId, userId, status: 'invited' })))
    .execute();

  const response = await admin.post(`/teams/${teamId}/invitations`, { handle: invitee.handle });

  expect(response.body).toMatchObject({ code: 'too_many_members', limit: LIMITS.membersPerTeam });
});
