import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { canSeeOuting } from '../../src/access/outings.ts';
import type { Outings } from '../../src/db/schema.ts';
import { createOuting, TEST_DAY, updateOuting } from '../support/outings.ts';
import {
  addComment,
  addFollower,
  blockHunter,
  listIds,
  listPageIds,
  requestFollow,
} from '../support/social.ts';
import { addMember, createTeam } from '../support/teams.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const api = setUpTestApi();
let reader: TestUser;
let author: TestUser;

beforeEach(async () => {
  // Public outings of an earlier test would appear in every feed.
  await api.db.deleteFrom('outings').execute();
  [reader, author] = await Promise.all([api.createUser(), api.createUser()]);
});

type OutingFields = Partial<Insertable<Outings>>;

/** Inserts public outings of `author`, all published at the same instant unless `getFields` says otherwise. */
async function insertOutings(
  count: number,
  getFields: (index: number) => OutingFields = () => ({}),
) {
  const outings = Array.from({ length: count }, (_, index): Insertable<Outings> => ({
    id: randomUUID(),
    authorId: author.id,
    status: 'saved',
    date: TEST_DAY,
    timeZone: 'Europe/Paris',
    visibility: 'public',
    publishedAt: api.clock.now(),
    ...getFields(index),
  }));
  await api.db.insertInto('outings').values(outings).execute();
  api.clock.advanceMinutes(1);
  return outings.map(({ id }) => id);
}

async function insertFollowees(count: number, suspendedAt: Date | null = null) {
  const ids = Array.from({ length: count }, () => randomUUID());
  await api.db
    .insertInto('users')
    .values(ids.map((id) => ({ id, email: `${id}@example.org`, passwordHash: '', suspendedAt })))
    .execute();
  await api.db
    .insertInto('follows')
    .values(ids.map((followeeId) => ({ followerId: reader.id, followeeId, status: 'approved' })))
    .execute();
  return ids;
}

test('the feed lists public outings, latest publication first', async () => {
  const first = await createOuting(author, { visibility: 'public' });
  api.clock.advanceMinutes(1);
  const second = await createOuting(author, { visibility: 'public', date: '2026-10-01' });

  expect(await listIds(reader, '/feed')).toEqual([second.id, first.id]);
});

test('a private outing is in no feed, not even that of its author', async () => {
  await addFollower(author, reader);
  await createOuting(author);

  expect(await listIds(reader, '/feed')).toEqual([]);
  expect(await listIds(author, '/feed')).toEqual([]);
});

test('a followers outing enters the feed only once the request is approved', async () => {
  const outing = await createOuting(author, { visibility: 'followers' });
  await requestFollow(reader, author);
  expect(await listIds(reader, '/feed')).toEqual([]);

  await author.ok.put(`/me/followers/${reader.id}`);
  expect(await listIds(reader, '/feed')).toEqual([outing.id]);
});

test('a followers outing signed by a team is in the feeds of its author and teammates', async () => {
  const team = await createTeam(author);
  await addMember(author, team.id, reader);
  const outing = await createOuting(author, { visibility: 'followers', teamId: team.id });

  expect(await listIds(reader, '/feed')).toEqual([outing.id]);
  expect(await listIds(author, '/feed')).toEqual([outing.id]);
});

test('the following scope leaves out hunters who are not followed', async () => {
  await addFollower(author, reader);
  const followed = await createOuting(author, { visibility: 'public' });
  await createOuting(await api.createUser(), { visibility: 'public' });

  expect(await listIds(reader, '/feed?scope=following')).toEqual([followed.id]);
});

test('a feed item carries its like and comment counts', async () => {
  const outing = await createOuting(author, { visibility: 'public' });
  await reader.ok.put(`/outings/${outing.id}/like`);
  await addComment(reader, outing.id);
  await addComment(author, outing.id);

  const { items } = await reader.ok.get('/feed');
  expect(items).toMatchObject([{ likeCount: 1, liked: true, commentCount: 2 }]);
});

test('outings published at the same instant are paged without a repeat or a gap', async () => {
  await addFollower(author, reader);
  const outingIds = await insertOutings(120);

  const pages = await listPageIds(reader, '/feed');
  expect(pages.map((page) => page.length)).toEqual([50, 50, 20]);
  expect(pages.flat().sort()).toEqual(outingIds.sort());
});

test('a publication, an edit and a deletion between two pages shift nothing', async () => {
  await insertOutings(60);
  const [firstIds = [], secondIds = []] = await listPageIds(reader, '/feed');
  const { next } = await reader.ok.get('/feed');

  await createOuting(author, { visibility: 'public' });
  await updateOuting(author, String(secondIds[3]), { story: 'Edited' });
  await author.ok.delete(`/outings/${firstIds.at(-1)}`);

  const secondPage = await reader.ok.get(`/feed?cursor=${next}`);
  expect(secondPage.items).toMatchObject(secondIds.map((id) => ({ id })));
});

test("a page's worth of a blocked hunter's outings displaces no other", async () => {
  const blocked = await api.createUser();
  await blockHunter(reader, blocked);
  const visibleIds = await insertOutings(1);
  await insertOutings(60, () => ({ authorId: blocked.id }));

  expect(await listPageIds(reader, '/feed')).toEqual([visibleIds]);
});

test.each(['all', 'following'])(
  "a page's worth of suspended followees displaces no outing (%s)",
  async (scope) => {
    await addFollower(author, reader);
    const visibleIds = await insertOutings(1, () => ({ visibility: 'followers' }));
    const suspendedIds = await insertFollowees(60, api.clock.now());
    await insertOutings(60, (index) => ({ authorId: suspendedIds[index] }));

    expect(await listPageIds(reader, `/feed?scope=${scope}`)).toEqual([visibleIds]);
  },
);

test.each(['all', 'following'])(
  "a page's worth of taken-down outings displaces no other (%s)",
  async (scope) => {
    await addFollower(author, reader);
    const visibleIds = await insertOutings(1);
    await insertOutings(60, () => ({ takenDownAt: api.clock.now() }));

    expect(await listPageIds(reader, `/feed?scope=${scope}`)).toEqual([visibleIds]);
  },
);

test('with more followees than a page, the feed equals a plain filter by the access rule', async () => {
  const authorIds = [...(await insertFollowees(70)), author.id, reader.id];
  const visibilities = ['followers', 'public', 'followers', 'private', 'followers'] as const;
  await insertOutings(400, (index) => ({
    // Every fourth outing has the same author, and many outings share an instant.
    authorId: authorIds[index % 4 === 0 ? 0 : Math.floor(index / 2) % authorIds.length],
    visibility: visibilities[index % visibilities.length],
    publishedAt: new Date(Date.UTC(2026, 10, 1, (index * 37) % 101)),
  }));

  const expected = await api.db
    .selectFrom('outings')
    .select('id')
    .where('visibility', '<>', 'private')
    .where(canSeeOuting(reader.id))
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  expect(expected.length).toBeGreaterThan(300);
  expect(await listIds(reader, '/feed')).toEqual(expected.map(({ id }) => id));
});

test('a profile lists only the outings that the reader may see, however many others there are', async () => {
  const publicIds = await insertOutings(1);
  await insertOutings(60, () => ({ visibility: 'followers' }));

  expect(await listPageIds(reader, `/hunters/${author.id}/outings`)).toEqual([publicIds]);
});

test('a malformed cursor is refused', async () => {
  expect((await reader.get('/feed?cursor=abc')).status).toBe(400);
});
