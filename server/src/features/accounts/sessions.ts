import type { TokenPair } from '@kennel/domain/accounts/views';
import { subDays } from 'date-fns/subDays';
import { createUnauthorizedError } from '../../http/token-signer.ts';
import type { Services } from '../../services.ts';

// Longer than a year, so that a hunter is still signed in when the next season opens.
const SESSION_IDLE_DAYS = 400;

/** Sessions last refreshed before this instant have expired. */
export function getSessionCutoff(now: Date): Date {
  return subDays(now, SESSION_IDLE_DAYS);
}

export async function startSession(
  { db, clock, tokenSigner }: Services,
  userId: string,
): Promise<TokenPair> {
  const session = await db
    .insertInto('sessions')
    .values({ userId, refreshedAt: clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return tokenSigner.signTokens({ userId, sessionId: session.id, generation: 1 });
}

/** Takes the refresh token, so that signing out works after the access token has expired. */
export async function endSession(
  { db, tokenSigner }: Services,
  refreshToken: string,
): Promise<void> {
  const { sessionId } = tokenSigner.verifyRefreshToken(refreshToken);
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

/** A token stays valid until its successor is used, so a lost response signs nobody out. */
export async function refreshSession(services: Services, refreshToken: string): Promise<TokenPair> {
  const { db, clock, tokenSigner } = services;
  const { sessionId, generation } = tokenSigner.verifyRefreshToken(refreshToken);
  const session = await db
    .updateTable('sessions')
    .from('users')
    .set({ lastUsedGeneration: generation, refreshedAt: clock.now() })
    .whereRef('users.id', '=', 'sessions.userId')
    .where('users.suspendedAt', 'is', null)
    .where('sessions.id', '=', sessionId)
    .where('lastUsedGeneration', '<=', generation)
    .where('refreshedAt', '>', getSessionCutoff(clock.now()))
    .returning('userId')
    .executeTakeFirst();

  if (!session) {
    // A superseded token in use means that two parties hold this session.
    await endSession(services, refreshToken);
    throw createUnauthorizedError();
  }
  return tokenSigner.signTokens({ userId: session.userId, sessionId, generation: generation + 1 });
}
