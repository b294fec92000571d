import type { Page, PageQuery } from '@kennel/domain/paging';
import type { FeedQuery } from '@kennel/domain/social/schemas';
import type { FeedItemView } from '@kennel/domain/social/views';
import { type RawBuilder, sql } from 'kysely';
import { requireHunter } from '../../access/users.ts';
import { prepareQuery } from '../../db/prepared-query.ts';
import {
  createNewestFirstOrder,
  createPage,
  decodeCursor,
  isAfterKey,
  toOrderBy,
} from '../../http/paging.ts';
import type { Caller } from '../../services.ts';
import { selectFeedCards } from '../outings/select.ts';
import {
  type FeedKeyQuery,
  selectFromAuthor,
  selectFromEveryone,
  selectFromFollowees,
} from './feed-keys.ts';
import { selectReactionCounts } from './reactions.ts';
import { toFeedItem } from './views.ts';

type KeySelector = (
  viewerId: string,
  isInRange: RawBuilder<boolean>,
  authorId: string,
) => FeedKeyQuery;
type PageLoader = (
  caller: Caller,
  cursor?: string,
  authorId?: string,
) => Promise<Page<FeedItemView>>;

const FEED_ORDER = createNewestFirstOrder<{ publishedAt: Date; id: string }>(
  'outings.publishedAt',
  'outings.id',
  ({ publishedAt, id }) => [publishedAt, id],
);

// Precedes every outing, so that one statement serves all pages.
const FIRST_PAGE_KEY = ['infinity', '00000000-0000-0000-0000-000000000000'];

/** `selectKeys` only finds the outings of a page quickly; `selectFeedCards` applies the access rule. */
function createPageLoader(selectKeys: KeySelector): PageLoader {
  const loadCards = prepareQuery(
    ['viewerId', 'authorId', 'publishedAt', 'id'],
    (db, { viewerId, authorId, publishedAt, id }) => {
      const keys = selectKeys(viewerId, isAfterKey(FEED_ORDER, [publishedAt, id]), authorId);
      return selectFeedCards(db, viewerId)
        .select(['publishedAt', selectReactionCounts(viewerId).as('reactionCounts')])
        .where(sql<boolean>`outings.id = any(array(select id from ${keys} page))`)
        .orderBy(toOrderBy(FEED_ORDER))
        .$narrowType<{ publishedAt: Date }>();
    },
  );

  return async (caller, cursor, authorId) => {
    const { db, viewerId } = caller;
    const [publishedAt, id] = cursor ? decodeCursor(FEED_ORDER, cursor) : FIRST_PAGE_KEY;
    const outings = await loadCards(db, { viewerId, authorId, publishedAt, id });
    return createPage(outings, FEED_ORDER, (outing) => toFeedItem(caller, outing));
  };
}

const FEED_LOADERS = {
  all: createPageLoader(selectFromEveryone),
  following: createPageLoader(selectFromFollowees),
};
const loadAuthorPage = createPageLoader(selectFromAuthor);

export function getFeed(
  caller: Caller,
  { scope = 'all', cursor }: FeedQuery,
): Promise<Page<FeedItemView>> {
  return FEED_LOADERS[scope](caller, cursor);
}

export async function listHunterOutings(
  caller: Caller,
  hunterId: string,
  { cursor }: PageQuery,
): Promise<Page<FeedItemView>> {
  await requireHunter(caller.db, caller.viewerId, hunterId);
  return loadAuthorPage(caller, cursor, hunterId);
}
