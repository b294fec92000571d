import { beforeEach, describe, expect, test } from 'vitest';
import { deleteOldNotificationsJob } from '../../src/features/notifications/jobs.ts';
import { createMeet } from '../support/meets.ts';
import { confirmEmail, listInbox, registerDevice } from '../support/notifications.ts';
import { createOuting, LES_VANS } from '../support/outings.ts';
import { addComment, addFollower, blockHunter, listIds, requestFollow } from '../support/social.ts';
import { addMember, createTeam, inviteMember, removeMember } from '../support/teams.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const api = setUpTestApi();
let recipient: TestUser;
let actor: TestUser;
let outingId: string;

beforeEach(async () => {
  recipient = await api.createUser();
  actor = await api.createUser({ displayName: 'Huntsman' });
  await Promise.all([recipient, actor].map((user) => user.ok.put('/me/rules-acceptance')));
  await registerDevice(recipient);
  outingId = (await createOuting(recipient, { visibility: 'public' })).id;
});

async function deliverPushes() {
  await api.runJobs();
  return api.notifier.getPushesTo(recipient.id);
}

async function planMeet() {
  const team = await createTeam(actor, { name: 'Tanargue' });
  await addMember(actor, team.id, recipient);
  const meet = await createMeet(actor, team.id, { date: '2027-02-01', time: '08:30' });
  return { teamId: team.id, meetId: meet.id };
}

async function handOverTeam() {
  const team = await createTeam(actor, { name: 'Tanargue' });
  await addMember(actor, team.id, recipient);
  await actor.ok.put(`/teams/${team.id}/admin`, { userId: recipient.id });
}

const getUnreadCount = async () => (await recipient.ok.get('/notifications/unread')).count;

async function expectNothingVisible() {
  expect(await listInbox(recipient)).toEqual([]);
  expect(await getUnreadCount()).toBe(0);
  expect(await deliverPushes()).toEqual([]);
}

test.each<[string, () => Promise<unknown>, string, string]>([
  ['comment', () => addComment(actor, outingId), 'Huntsman: Bravo', '/outings/'],
  [
    'follow-request',
    () => requestFollow(actor, recipient),
    'Huntsman asks to follow you.',
    '/relations/requests',
  ],
  ['follow-approved', () => addFollower(actor, recipient), 'You now follow Huntsman.', '/hunters/'],
  ['meet-invite', planMeet, 'February at 08:30', '/meets/'],
  [
    'team-invite',
    async () => inviteMember(actor, (await createTeam(actor, { name: 'Tanargue' })).id, recipient),
    'You are invited to join Tanargue.',
    '/team',
  ],
  ['team-admin', handOverTeam, 'You are now the admin of Tanargue.', '/teams/'],
])('%s reaches the inbox and the phone', async (event, triggerEvent, text, path) => {
  await triggerEvent();

  const expected = [
    { event, body: expect.stringContaining(text), path: expect.stringContaining(path) },
  ];
  expect(await listInbox(recipient)).toMatchObject(expected);
  expect(await deliverPushes()).toMatchObject(expected);
});

test('a like reaches the inbox only, once however often it is repeated', async () => {
  await actor.ok.put(`/outings/${outingId}/like`);
  await actor.ok.delete(`/outings/${outingId}/like`);
  await actor.ok.put(`/outings/${outingId}/like`);

  expect(await listInbox(recipient)).toMatchObject([
    { body: 'Huntsman liked your outing of 8 January.' },
  ]);
  expect(await deliverPushes()).toEqual([]);
});

test('turning social pushes off stops comments but not meets', async () => {
  await recipient.ok.patch('/me', { allowsSocialPush: false });
  await addComment(actor, outingId);
  await planMeet();

  expect(await deliverPushes()).toMatchObject([{ event: 'meet-invite' }]);
});

test('a comment is never sent by mail', async () => {
  await confirmEmail(api, recipient);
  await addComment(actor, outingId);
  await recipient.ok.delete('/me/device');

  await api.runJobs();

  expect(api.mailer.getMailsTo(recipient.email)).toEqual([]);
});

test('the inbox follows a change of language', async () => {
  await planMeet();

  await recipient.ok.patch('/me', { language: 'fr' });

  expect(await listInbox(recipient)).toMatchObject([
    { body: 'Tanargue · lundi 1er février à 08:30' },
  ]);
});

test('a notification about a meet holds no place', async () => {
  await planMeet();

  const notifications = [...(await listInbox(recipient)), ...(await deliverPushes())];

  expect(notifications).toHaveLength(2);
  expect(JSON.stringify(notifications)).not.toContain(LES_VANS.placeName);
});

test('a cancellation replaces the invitation to its meet', async () => {
  const { meetId } = await planMeet();

  await actor.ok.post(`/meets/${meetId}/cancellation`);

  expect(await deliverPushes()).toMatchObject([{ event: 'meet-cancelled' }]);
});

test('a block does not hide a meet of a shared team', async () => {
  await planMeet();

  await blockHunter(recipient, actor);

  expect(await listInbox(recipient)).toMatchObject([{ event: 'meet-invite' }]);
});

describe('the inbox, its badge and a late push omit', () => {
  test('a deleted comment', async () => {
    const comment = await addComment(actor, outingId);
    await actor.ok.delete(`/outings/${outingId}/comments/${comment.id}`);
    await expectNothingVisible();
  });

  test('the comment of a blocked hunter', async () => {
    await addComment(actor, outingId);
    await blockHunter(recipient, actor);
    await expectNothingVisible();
  });

  test('the comment of a deleted account', async () => {
    await addComment(actor, outingId);
    await actor.ok.post('/me/deletion', { password: actor.password });
    await expectNothingVisible();
  });

  test('a withdrawn follow request', async () => {
    await requestFollow(actor, recipient);
    await actor.ok.delete(`/hunters/${recipient.id}/follow`);
    await expectNothingVisible();
  });

  test('a meet of a team that removed the recipient', async () => {
    const { teamId } = await planMeet();
    await removeMember(actor, teamId, recipient);
    await expectNothingVisible();
  });
});

describe('with three comments a minute apart', () => {
  let middleId: string | undefined;

  beforeEach(async () => {
    for (let index = 0; index < 3; index++) {
      api.clock.advanceMinutes(1);
      await addComment(actor, outingId);
    }
    middleId = (await listInbox(recipient))[1]?.id;
  });

  const getReadFlags = async () => (await listInbox(recipient)).map(({ isRead }) => isRead);

  test('reading one lowers the unread count by one', async () => {
    await recipient.ok.put(`/notifications/${middleId}/read`, {});

    expect(await getUnreadCount()).toBe(2);
  });

  test('reading one with the older ones leaves the newer one unread', async () => {
    await recipient.ok.put(`/notifications/${middleId}/read`, { includesOlder: true });

    expect(await getReadFlags()).toEqual([false, true, true]);
  });

  test('a second user gets 404 and an empty inbox', async () => {
    expect((await actor.put(`/notifications/${middleId}/read`, {})).status).toBe(404);
    expect(await listInbox(actor)).toEqual([]);
  });

  test('those older than 90 days are deleted', async () => {
    api.clock.advanceMinutes(89 * 24 * 60);
    await addComment(actor, outingId, 'Recent');
    api.clock.advanceMinutes(2 * 24 * 60);

    await deleteOldNotificationsJob.run(api.services, {});

    expect(await listInbox(recipient)).toMatchObject([{ body: 'Huntsman: Recent' }]);
  });
});

test('the inbox pages through notifications of one instant', async () => {
  await requestFollow(actor, recipient);
  const { id: _id, ...row } = await api.db
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', recipient.id)
    .executeTakeFirstOrThrow();
  await api.db.insertInto('notifications').values(Array(60).fill(row)).execute();

  const ids = await listIds(recipient, '/notifications');

  expect([ids.length, new Set(ids).size]).toEqual([61, 61]);
});
