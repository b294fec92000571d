import type { PasswordChangeInput, PasswordResetInput } from '@kennel/domain/accounts/schemas';
import type { TokenPair } from '@kennel/domain/accounts/views';
import { type Database, runInTransaction } from '../../db/database.ts';
import { createFieldError } from '../../http/api-error.ts';
import type { RateLimit } from '../../http/rate-limiter.ts';
import { createUnauthorizedError } from '../../http/token-signer.ts';
import type { Caller, Services } from '../../services.ts';
import { createInvalidCodeError, issueCode, redeemCode } from './codes.ts';
import { hashPassword, verifyPassword } from './password-hash.ts';
import { startSession } from './sessions.ts';

const PASSWORD_CHECK_LIMIT: RateLimit = {
  name: 'password-check',
  maxRequests: 10,
  windowMinutes: 15,
};
// Each code allows five guesses, so this also bounds the guesses per day.
const RESET_LIMIT: RateLimit = { name: 'password-reset', maxRequests: 5, windowMinutes: 12 * 60 };

/** Asks for the password again before a sensitive change. */
export async function requirePassword(
  { db, rateLimiter, viewerId }: Caller,
  password: string,
): Promise<void> {
  await rateLimiter.countRequest(PASSWORD_CHECK_LIMIT, viewerId);
  const { passwordHash } = await db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', viewerId)
    .executeTakeFirstOrThrow(createUnauthorizedError);
  if (!(await verifyPassword(passwordHash, password))) {
    throw createFieldError(403, 'password', 'wrong_password', 'password is incorrect.');
  }
  await rateLimiter.resetCount(PASSWORD_CHECK_LIMIT, viewerId);
}

/** Also revokes pending codes, and every session but `keptSessionId`. */
async function replacePassword(
  services: Services,
  userId: string,
  password: string,
  keptSessionId: string | null,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await runInTransaction(services, async ({ db }) => {
    await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await db.deleteFrom('verificationCodes').where('userId', '=', userId).execute();
    await db
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('id', 'is distinct from', keptSessionId)
      .execute();
  });
}

export async function changePassword(
  caller: Caller,
  { password, newPassword }: PasswordChangeInput,
): Promise<void> {
  await requirePassword(caller, password);
  await replacePassword(caller, caller.viewerId, newPassword, caller.sessionId);
}

function findActiveUser(db: Database, email: string): Promise<{ id: string } | undefined> {
  return db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('suspendedAt', 'is', null)
    .executeTakeFirst();
}

/** Gives the same response whether or not `email` has an account. */
export async function requestPasswordReset(services: Services, email: string): Promise<void> {
  await services.rateLimiter.countRequest(RESET_LIMIT, email);
  const user = await findActiveUser(services.db, email);
  if (user) await issueCode(services, { userId: user.id, purpose: 'reset_password' }, email);
}

export async function resetPassword(
  services: Services,
  { email, code, newPassword }: PasswordResetInput,
): Promise<TokenPair> {
  const user = await findActiveUser(services.db, email);
  if (!user) throw createInvalidCodeError();
  await redeemCode(services, { userId: user.id, purpose: 'reset_password' }, code);
  await replacePassword(services, user.id, newPassword, null);
  return startSession(services, user.id);
}
