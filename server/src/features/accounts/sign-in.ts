import type { Credentials, SignUpInput } from '@kennel/domain/accounts/schemas';
import type { TokenPair } from '@kennel/domain/accounts/views';
import { runInTransaction } from '../../db/database.ts';
import { ApiError, createFieldError } from '../../http/api-error.ts';
import { EMAIL_TAKEN } from '../../http/constraint-errors.ts';
import type { RateLimit } from '../../http/rate-limiter.ts';
import type { Services } from '../../services.ts';
import { issueCode } from './codes.ts';
import { hashPassword, verifyPassword } from './password-hash.ts';
import { startSession } from './sessions.ts';

// The strict limit includes the IP address, so that a third party cannot lock an account with it.
const CLIENT_SIGN_IN_LIMIT: RateLimit = { name: 'sign-in', maxRequests: 10, windowMinutes: 15 };
const ACCOUNT_SIGN_IN_LIMIT: RateLimit = {
  name: 'account-sign-in',
  maxRequests: 100,
  windowMinutes: 60,
};

export async function signUp(
  services: Services,
  { email, password, language, timeZone }: SignUpInput,
): Promise<TokenPair> {
  const passwordHash = await hashPassword(password);
  return runInTransaction(services, async (transaction) => {
    const user = await transaction.db
      .insertInto('users')
      .values({ email, passwordHash, language, timeZone, createdAt: services.clock.now() })
      // PostgreSQL would write the address to its log if the constraint were violated.
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => createFieldError(409, ...EMAIL_TAKEN));
    await issueCode(transaction, { userId: user.id, purpose: 'confirm_email' }, email);
    return startSession(transaction, user.id);
  });
}

function createCredentialsError(): ApiError {
  return new ApiError(401, 'invalid_credentials', 'email or password is incorrect.');
}

export async function signIn(
  services: Services,
  { email, password }: Credentials,
  clientAddress: string,
): Promise<TokenPair> {
  const { db, rateLimiter } = services;
  const client = `${email} ${clientAddress}`;
  await rateLimiter.countRequest(CLIENT_SIGN_IN_LIMIT, client);
  await rateLimiter.countRequest(ACCOUNT_SIGN_IN_LIMIT, email);

  const user = await db
    .selectFrom('users')
    .select(['id', 'passwordHash', 'suspendedAt'])
    .where('email', '=', email)
    .executeTakeFirst();
  // Makes an unknown address take as long as a wrong password.
  if (!user) await hashPassword(password);
  if (!user || !(await verifyPassword(user.passwordHash, password))) {
    throw createCredentialsError();
  }
  if (user.suspendedAt) throw new ApiError(403, 'account_suspended', 'The account is suspended.');

  await rateLimiter.resetCount(CLIENT_SIGN_IN_LIMIT, client);
  return runInTransaction(services, async (transaction) => {
    // A password change that overlaps the verification would not end a session started after it.
    await transaction.db
      .selectFrom('users')
      .select('id')
      .where((eb) => eb.and({ id: user.id, passwordHash: user.passwordHash }))
      .forShare()
      .executeTakeFirstOrThrow(createCredentialsError);
    return startSession(transaction, user.id);
  });
}
