import { isDeepStrictEqual } from 'node:util';
import { haveSameScores } from '@kennel/domain/outings/best-dog';
import {
  applyChanges,
  createEmptyContent,
  findContentErrors,
  type OutingContent,
} from '@kennel/domain/outings/content';
import type { OutingInput } from '@kennel/domain/outings/schemas';
import type { OutingView } from '@kennel/domain/outings/views';
import { invalidatesWeather } from '@kennel/domain/outings/weather-rules';
import { runInTransaction } from '../../db/database.ts';
import { ApiError, createNotFoundError, createValidationError } from '../../http/api-error.ts';
import type { Caller } from '../../services.ts';
import {
  computeBestDogId,
  requireParticipants,
  requireReportParticipants,
} from './participants.ts';
import { getOuting } from './read.ts';
import { type OutingDetailRow, selectOutingDetails } from './select.ts';
import { type DerivedColumns, lockOutingId, toContent, writeOuting } from './store.ts';
import { toOutingView } from './views.ts';
import { requestWeather } from './weather.ts';

/** Returns undefined for an unused id. Rejects one of another user's or of a deleted outing. */
async function lockOwnOuting(
  { db, viewerId }: Caller,
  outingId: string,
): Promise<OutingDetailRow | undefined> {
  await lockOutingId(db, outingId);
  const outing = await selectOutingDetails(db, viewerId)
    .where('outings.id', '=', outingId)
    .where('outings.authorId', '=', viewerId)
    // The weather job updates the row without taking the lock on its id.
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (outing) return outing;

  const usedId = await db
    .selectFrom('outings')
    .select('id')
    .where('id', '=', outingId)
    .unionAll(db.selectFrom('outingTombstones').select('id').where('id', '=', outingId))
    .executeTakeFirst();
  if (usedId) throw createNotFoundError();
  return undefined;
}

function getPreviousContent(
  stored: OutingDetailRow | undefined,
  input: OutingInput,
): OutingContent {
  if (stored) return toContent(stored);
  if (!input.date) throw createValidationError({ date: { code: 'required' } });
  return createEmptyContent(input.date);
}

function requireValidContent(
  { today }: Caller,
  content: OutingContent,
  stored: OutingDetailRow | undefined,
): void {
  const errors = findContentErrors(content);
  // A stored date stays valid after the author moves to a zone where that day has not begun.
  if (content.date !== stored?.date && content.date > today) {
    errors.date = { code: 'date_in_future' };
  }
  if (Object.keys(errors).length > 0) throw createValidationError(errors);
}

async function deriveWeatherColumns(
  caller: Caller,
  outingId: string,
  content: OutingContent,
  stored: OutingDetailRow | undefined,
): Promise<Pick<DerivedColumns, 'status' | 'weather'>> {
  if (stored?.weather && !invalidatesWeather(toContent(stored), content)) {
    return { status: stored.status };
  }
  const isRequested = await requestWeather(caller, outingId, content);
  return { status: isRequested ? 'weatherPending' : 'saved', weather: null };
}

async function applyInput(
  caller: Caller,
  outingId: string,
  { revision, draftId, ...changes }: OutingInput,
): Promise<OutingView> {
  const stored = await lockOwnOuting(caller, outingId);
  const previous = getPreviousContent(stored, changes);
  const content = applyChanges(previous, changes);

  if (stored && stored.status !== 'draft') {
    const current = toOutingView(caller, stored);
    if (isDeepStrictEqual(content, previous)) return current;
    if (revision !== stored.revision) {
      const message = `revision must be ${stored.revision}, that of the stored outing.`;
      throw new ApiError(409, 'outing_conflict', message, { current });
    }
  }
  requireValidContent(caller, content, stored);
  if (stored?.status === 'draft') await requireReportParticipants(caller, content, stored.teamId);
  else await requireParticipants(caller, content, previous);

  const keepsBestDog = stored && haveSameScores(content.dogs, previous.dogs);
  const isPublished = content.visibility !== 'private';
  await writeOuting(caller, outingId, content, {
    revision: (stored?.revision ?? 0) + 1,
    draftId: draftId ?? null,
    bestDogId: keepsBestDog ? stored.bestDogId : await computeBestDogId(caller, content),
    // Set once, so that publishing again does not move the outing up the feed.
    publishedAt: stored?.publishedAt ?? (isPublished ? caller.clock.now() : null),
    ...(await deriveWeatherColumns(caller, outingId, content, stored)),
  });
  return getOuting(caller, outingId);
}

/** Creates or updates an outing. Repeating a request succeeds and changes nothing. */
export function saveOuting(
  caller: Caller,
  outingId: string,
  input: OutingInput,
): Promise<OutingView> {
  return runInTransaction(caller, (transaction) => applyInput(transaction, outingId, input));
}
