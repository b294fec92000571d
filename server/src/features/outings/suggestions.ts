import { collectRecentValues } from '@kennel/domain/outings/recent-values';
import type { OutingSuggestions } from '@kennel/domain/outings/views';
import type { Caller } from '../../services.ts';
import { getOuting } from './read.ts';

const RECENT_OUTING_COUNT = 100;

export async function getSuggestions(caller: Caller): Promise<OutingSuggestions> {
  const recentOutings = await caller.db
    .selectFrom('outings')
    .select(['id', 'placeName', 'commune', 'department', 'lat', 'lon', 'game', 'huntName'])
    .where('authorId', '=', caller.viewerId)
    .where('status', '<>', 'draft')
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(RECENT_OUTING_COUNT)
    .execute();
  const lastOutingId = recentOutings[0]?.id;
  return {
    lastOuting: lastOutingId ? await getOuting(caller, lastOutingId) : null,
    ...collectRecentValues(recentOutings),
  };
}
