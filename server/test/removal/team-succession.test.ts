import { once } from 'es-toolkit';
import { expect, test } from 'vitest';
import { lockTeamRow } from '../../src/access/teams.ts';
import { runInTransaction } from '../../src/db/database.ts';
import { lockAccount } from '../../src/db/locks.ts';
import { waitForLockWaiters } from '../support/lock-waiters.ts';
import { convertMeet, createMeet } from '../support/meets.ts';
import { listInbox } from '../support/notifications.ts';
import { updateOuting } from '../support/outings.ts';
import { createTeamWithMember } from '../support/team-fixtures.ts';
import { addMember, createTeam, inviteMember } from '../support/teams.ts';
import { setUpTestApi } from '../support/test-api.ts';
import { deleteAccount } from './account-fixture.ts';

const api = setUpTestApi();

test("a deleted admin's team passes to the member who joined first, not who was invited first", async () => {
  const admin = await api.createUser();
  const lateMember = await api.createUser({ handle: 'a.late' });
  const earlyMember = await api.createUser({ handle: 'z.early' });
  const { id: teamId } = await createTeam(admin);
  await inviteMember(admin, teamId, lateMember);
  await addMember(admin, teamId, earlyMember);
  api.clock.advanceMinutes(1);
  await lateMember.ok.put(`/teams/${teamId}/membership`);

  await deleteAccount(admin);

  expect((await lateMember.ok.get(`/teams/${teamId}`)).adminId).toBe(earlyMember.id);
});

test('the successor of a deleted admin is told', async () => {
  const { admin, member, teamId } = await createTeamWithMember(api);

  await deleteAccount(admin);

  expect(await listInbox(member)).toMatchObject([
    { event: 'team-admin', path: `/teams/${teamId}` },
  ]);
});

test('a team with no other active member goes with its admin', async () => {
  const [admin, invitee] = await Promise.all([api.createUser(), api.createUser()]);
  await inviteMember(admin, (await createTeam(admin)).id, invitee);

  await deleteAccount(admin);

  expect((await invitee.ok.get('/team-invitations')).items).toEqual([]);
});

test('the team passes to the remaining member when admin and successor are deleted at once', async () => {
  const { admin, member, teamId } = await createTeamWithMember(api);
  const remaining = await api.createUser();
  api.clock.advanceMinutes(1);
  await addMember(admin, teamId, remaining);

  await Promise.all([deleteAccount(admin), deleteAccount(member)]);

  expect((await remaining.ok.get(`/teams/${teamId}`)).adminId).toBe(remaining.id);
});

test('an account deletion and a change to its team that deadlock both succeed', async () => {
  const { admin, member, teamId } = await createTeamWithMember(api);
  const startDeletion = once(() => deleteAccount(admin));
  const waitForDeletionToBlock = once(() => waitForLockWaiters(api, 1));

  // The deletion takes the same two locks in the opposite order.
  await runInTransaction(api.services, async ({ db }) => {
    await lockTeamRow(db, teamId);
    void startDeletion();
    await waitForDeletionToBlock();
    await lockAccount(db, admin.id);
  });
  await startDeletion();

  expect((await member.ok.get(`/teams/${teamId}`)).adminId).toBe(member.id);
});

test('a meet whose report the deleted admin had not saved is planned again', async () => {
  const { admin, member, teamId } = await createTeamWithMember(api);
  const { id } = await createMeet(admin, teamId);
  await convertMeet(admin, id);

  await deleteAccount(admin);

  expect(await member.ok.get(`/meets/${id}`)).toMatchObject({
    status: 'planned',
    viewerIsAdmin: true,
  });
});

test("a place that the deleted admin's report hid stays hidden in its meet", async () => {
  const { admin, member, teamId } = await createTeamWithMember(api);
  const { id } = await createMeet(admin, teamId);
  await updateOuting(admin, await convertMeet(admin, id), { hidePlace: true });

  await deleteAccount(admin);

  expect(await member.ok.get(`/meets/${id}`)).toMatchObject({ placeName: null, lat: null });
});
