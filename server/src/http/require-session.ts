import { getToday } from '@kennel/domain/calendar';
import type { MiddlewareHandler } from 'hono';
import type { ApiEnv } from './api-env.ts';
import { createUnauthorizedError } from './token-signer.ts';

export const requireSession: MiddlewareHandler<ApiEnv> = async (c, next) => {
  const { services } = c.var;
  const token = /^Bearer (.+)$/i.exec(c.req.header('Authorization') ?? '')?.[1] ?? '';
  const { userId, sessionId } = await services.tokenSigner.verifyAccessToken(token);

  // Read on every request, so that sign-out, suspension and deletion take effect immediately.
  const { language, timeZone } = await services.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.language', 'users.timeZone'])
    .where('sessions.id', '=', sessionId)
    .where('users.suspendedAt', 'is', null)
    .executeTakeFirstOrThrow(createUnauthorizedError);

  const today = getToday(services.clock.now(), timeZone);
  c.set('caller', { ...services, viewerId: userId, sessionId, language, timeZone, today });
  // A browser would otherwise keep private responses on disk after sign-out.
  c.header('Cache-Control', 'no-store');
  await next();
};
