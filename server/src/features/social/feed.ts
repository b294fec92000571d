import type { Page, PageQuery } from '@kennel/domain/paging';
import type { FeedQuery } from '@kennel/domain/social/schemas';
import type { FeedItemView } from '@kennel/domain/social/views';
import { sql } from 'kysely';
import { requireHunter } from '../../access/users.ts';
import { prepareQuery } from '../../db/prepared-query.ts';
import { createPage, toOrderBy } from '../../http/paging.ts';
import type { Caller } from '../../services.ts';
import { selectFeedCards } from '../outings/select.ts';
import { FEED_ORDER, type FeedKey, loadAuthorKeys, loadFeedKeys } from './feed-keys.ts';
import { selectReactionCounts } from './reactions.ts';
import { toFeedItem } from './views.ts';

const loadCards = prepareQuery(['viewerId', 'outingIds'], (db, { viewerId, outingIds }) =>
  selectFeedCards(db, viewerId)
    .select(selectReactionCounts(viewerId).as('reactionCounts'))
    .where(sql<boolean>`outings.id = any(${outingIds})`)
    .orderBy(toOrderBy(FEED_ORDER)),
);

/**
 * `selectFeedCards` applies the access rule. The cursor comes from the keys, so an outing that
 * turns private between the two queries shortens its page without ending the list.
 */
async function loadFeedPage(caller: Caller, keys: FeedKey[]): Promise<Page<FeedItemView>> {
  const { items: outingIds, next } = createPage(keys, FEED_ORDER, ({ id }) => id);
  const outings = await loadCards(caller.db, { viewerId: caller.viewerId, outingIds });
  return { items: outings.map((outing) => toFeedItem(caller, outing)), next };
}

export async function getFeed(
  caller: Caller,
  { scope = 'all', cursor }: FeedQuery,
): Promise<Page<FeedItemView>> {
  return loadFeedPage(caller, await loadFeedKeys(caller, scope, cursor));
}

export async function listHunterOutings(
  caller: Caller,
  hunterId: string,
  { cursor }: PageQuery,
): Promise<Page<FeedItemView>> {
  await requireHunter(caller.db, caller.viewerId, hunterId);
  return loadFeedPage(caller, await loadAuthorKeys(caller, hunterId, cursor));
}
