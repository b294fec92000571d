import { randomUUID } from 'node:crypto';
import { sample } from 'es-toolkit';
import { saveComment } from '../../src/features/social/comments.ts';
import { getFeed } from '../../src/features/social/feed.ts';
import { approveFollower, followHunter } from '../../src/features/social/follows.ts';
import { likeOuting } from '../../src/features/social/likes.ts';
import type { Caller } from '../../src/services.ts';
import type { SampleContext } from './context.ts';

const LIKED_OUTING_COUNT = 6;

const COMMENTS = [
  'Belle menée, bravo aux chiens !',
  'On les entendait depuis le col.',
  'Même temps chez nous, la voie ne tenait pas.',
  'Un lot bien groupé, ça fait plaisir à voir.',
];

async function addFollower(followee: Caller, follower: Caller): Promise<void> {
  await followHunter(follower, followee.viewerId);
  await approveFollower(followee, follower.viewerId);
}

async function addReactions(reader: Caller): Promise<void> {
  const { items } = await getFeed(reader, {});
  const outings = items.filter((outing) => !outing.isAuthor).slice(0, LIKED_OUTING_COUNT);
  for (const [index, { id: outingId }] of outings.entries()) {
    await likeOuting(reader, outingId);
    if (index % 2 === 0) {
      await saveComment(reader, { outingId, commentId: randomUUID() }, sample(COMMENTS));
    }
  }
}

export async function addSampleSocial({ caller, neighbours }: SampleContext): Promise<void> {
  const [mutualFollower, followee, requester] = neighbours;
  await addFollower(caller, mutualFollower);
  await addFollower(mutualFollower, caller);
  await addFollower(followee, caller);
  await followHunter(requester, caller.viewerId);
  for (const neighbour of neighbours) await addReactions(neighbour);
}
