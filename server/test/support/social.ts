import { randomUUID } from 'node:crypto';
import type { CommentView } from '@kennel/domain/social/views';
import type { ApiClient } from './api-client.ts';

type User = ApiClient & { id: string };

export async function requestFollow(follower: User, followee: User) {
  await follower.ok.put(`/hunters/${followee.id}/follow`);
}

/** `follower` asks, and `followee` approves. */
export async function addFollower(followee: User, follower: User) {
  await requestFollow(follower, followee);
  await followee.ok.put(`/me/followers/${follower.id}`);
}

export async function blockHunter(blocker: User, blocked: User) {
  await blocker.ok.put(`/hunters/${blocked.id}/block`);
}

export function addComment(writer: User, outingId: string, text = 'Bravo'): Promise<CommentView> {
  return writer.ok.put(`/outings/${outingId}/comments/${randomUUID()}`, { text });
}

/** Resolves to the ids on each page of the list at `path`. */
export async function listPageIds(user: User, path: string) {
  const pages: string[][] = [];
  let cursor = '';
  do {
    const page = await user.ok.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
    pages.push(page.items.map((item: { id: string }) => item.id));
    cursor = page.next;
  } while (cursor);
  return pages;
}

export async function listIds(user: User, path: string) {
  return (await listPageIds(user, path)).flat();
}
