import { randomUUID } from 'node:crypto';
import { LIMITS } from '@kennel/domain/limits';
import { expect, test } from 'vitest';
import { createDog } from '../support/dogs.ts';
import { createOuting } from '../support/outings.ts';
import { createTeamWithMember } from '../support/team-fixtures.ts';
import { createTeam, inviteMember, removeMember, shareDog } from '../support/teams.ts';
import { setUpTestApi } from '../support/test-api.ts';

const api = setUpTestApi();

test('the creator of a team is its admin and only member, even after a retry', async () => {
  const user = await api.createUser();
  const { id } = await createTeam(user, { name: 'Tanargue' });

  const team = await user.ok.put(`/teams/${id}`, { name: 'Tanargue' });

  expect(team).toEqual({
    id,
    name: 'Tanargue',
    adminId: user.id,
    members: [{ id: user.id, handle: user.handle, displayName: 'Hunter', status: 'active' }],
  });
});

test('a user can be in several teams', async () => {
  const { member, teamId } = await createTeamWithMember(api);
  const ownTeam = await createTeam(member);

  expect((await member.ok.get('/teams')).items).toMatchObject([{ id: teamId }, { id: ownTeam.id }]);
});

test('concurrent requests cannot exceed the limit of teams', async () => {
  const user = await api.createUser();

  const responses = await Promise.all(
    Array.from({ length: LIMITS.teamsPerAccount + 1 }, () =>
      user.put(`/teams/${randomUUID()}`, { name: 'Team' }),
    ),
  );

  expect(responses.filter(({ status }) => status !== 200)).toMatchObject([
    { status: 409, body: { code: 'too_many_teams', limit: LIMITS.teamsPerAccount } },
  ]);
});

test('the admin renames the team', async () => {
  const { admin, member, teamId } = await createTeamWithMember(api);

  await admin.ok.put(`/teams/${teamId}`, { name: 'Cévennes' });

  expect((await member.ok.get(`/teams/${teamId}`)).name).toBe('Cévennes');
});

test('a member gets 404 on every admin action', async () => {
  const { admin, member, teamId } = await createTeamWithMember(api);
  const stranger = await api.createUser();

  const responses = await Promise.all([
    member.put(`/teams/${teamId}`, { name: 'Mine' }),
    member.delete(`/teams/${teamId}`),
    member.post(`/teams/${teamId}/invitations`, { handle: stranger.handle }),
    member.delete(`/teams/${teamId}/members/${admin.id}`),
    member.put(`/teams/${teamId}/admin`, { userId: member.id }),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
});

test('a member who left no longer sees the team', async () => {
  const { member, teamId } = await createTeamWithMember(api);

  await removeMember(member, teamId, member);

  expect((await member.get(`/teams/${teamId}`)).status).toBe(404);
});

test('the admin cannot leave before handing over', async () => {
  const { admin, teamId } = await createTeamWithMember(api);

  const response = await admin.delete(`/teams/${teamId}/members/${admin.id}`);

  expect(response).toMatchObject({ status: 409, body: { code: 'admin_cannot_leave' } });
});

test('the admin leaves after handing over', async () => {
  const { admin, member, teamId } = await createTeamWithMember(api);

  await admin.ok.put(`/teams/${teamId}/admin`, { userId: member.id });
  await removeMember(admin, teamId, admin);

  expect(await member.ok.get(`/teams/${teamId}`)).toMatchObject({
    adminId: member.id,
    members: [{ id: member.id }],
  });
});

test('a team cannot be handed over to a user who is only invited', async () => {
  const { admin, teamId } = await createTeamWithMember(api);
  const invitee = await api.createUser();
  await inviteMember(admin, teamId, invitee);

  expect((await admin.put(`/teams/${teamId}/admin`, { userId: invitee.id })).status).toBe(404);
});

test('of a hand-over and the concurrent departure of its recipient, one succeeds', async () => {
  const { admin, member, teamId } = await createTeamWithMember(api);

  const responses = await Promise.all([
    admin.put(`/teams/${teamId}/admin`, { userId: member.id }),
    member.delete(`/teams/${teamId}/members/${member.id}`),
  ]);

  expect(responses.filter(({ status }) => status === 204)).toHaveLength(1);
});

test('deleting a team leaves each outing with its author', async () => {
  const { admin, member, teamId } = await createTeamWithMember(api);
  const dog = await createDog(admin);
  await shareDog(admin, teamId, dog.id);
  const { id } = await createOuting(member, { teamId, dogs: [{ dogId: dog.id, score: 4 }] });

  await admin.ok.delete(`/teams/${teamId}`);

  expect(await member.ok.get(`/outings/${id}`)).toMatchObject({
    teamId: null,
    dogs: [{ score: 4 }],
  });
  expect((await admin.get(`/outings/${id}`)).status).toBe(404);
});
