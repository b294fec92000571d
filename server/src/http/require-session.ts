import { getToday } from '@kennel/domain/calendar';
import type { MiddlewareHandler } from 'hono';
import { findSessionUser } from '../access/sessions.ts';
import type { ApiEnv } from './api-env.ts';
import { createUnauthorizedError } from './token-signer.ts';

export const requireSession: MiddlewareHandler<ApiEnv> = async (c, next) => {
  const { services } = c.var;
  const token = /^Bearer (.+)$/i.exec(c.req.header('Authorization') ?? '')?.[1] ?? '';
  const { userId, sessionId } = services.tokenSigner.verifyAccessToken(token);
  const user = await findSessionUser(services.db, sessionId);
  if (!user) throw createUnauthorizedError();

  const { language, timeZone } = user;
  const today = getToday(services.clock.now(), timeZone);
  c.set('caller', { ...services, viewerId: userId, sessionId, language, timeZone, today });
  // A browser would otherwise keep private responses on disk after sign-out.
  c.header('Cache-Control', 'no-store');
  await next();
};
