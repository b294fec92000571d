import type { Page, PageQuery } from '@kennel/domain/paging';
import type { FeedQuery } from '@kennel/domain/social/schemas';
import type { FeedItemView } from '@kennel/domain/social/views';
import { sql } from 'kysely';
import { requireHunter } from '../../access/users.ts';
import { createPage, toOrderBy } from '../../http/paging.ts';
import type { Caller } from '../../services.ts';
import { selectOutingCards } from '../outings/select.ts';
import { FEED_ORDER, type FeedKeyQuery, selectAuthorKeys, selectFeedKeys } from './feed-keys.ts';
import { selectReactionCounts } from './reactions.ts';
import { toFeedItem } from './views.ts';

/**
 * `selectOutingCards` applies the access rule. The cursor comes from the keys, so an outing that
 * turns private between the two queries shortens its page without ending the list.
 */
async function loadFeedPage(caller: Caller, keyQuery: FeedKeyQuery): Promise<Page<FeedItemView>> {
  const { db, viewerId } = caller;
  const { rows: keys } = await keyQuery.execute(db);
  const { items: outingIds, next } = createPage(keys, FEED_ORDER, ({ id }) => id);
  const outings = await selectOutingCards(db, viewerId)
    .select(selectReactionCounts(viewerId).as('reactionCounts'))
    .where(sql<boolean>`outings.id = any(${outingIds})`)
    .orderBy(toOrderBy(FEED_ORDER))
    .execute();
  return { items: outings.map((outing) => toFeedItem(caller, outing)), next };
}

export function getFeed(
  caller: Caller,
  { scope = 'all', cursor }: FeedQuery,
): Promise<Page<FeedItemView>> {
  return loadFeedPage(caller, selectFeedKeys(caller.viewerId, scope, cursor));
}

export async function listHunterOutings(
  caller: Caller,
  hunterId: string,
  { cursor }: PageQuery,
): Promise<Page<FeedItemView>> {
  await requireHunter(caller.db, caller.viewerId, hunterId);
  return loadFeedPage(caller, selectAuthorKeys(caller.viewerId, hunterId, cursor));
}
