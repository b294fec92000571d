import type { Credentials } from '@kennel/domain/accounts/schemas';
import { runInTransaction } from '../../db/database.ts';
import type { RateLimit } from '../../http/rate-limiter.ts';
import type { Caller } from '../../services.ts';
import { issueCode, redeemCode } from './codes.ts';
import { requirePassword } from './passwords.ts';
import { getAccount } from './profile.ts';

const CONFIRMATION_LIMIT: RateLimit = {
  name: 'email-confirmation',
  maxRequests: 5,
  windowMinutes: 60,
};

async function sendConfirmationCode(caller: Caller, email: string): Promise<void> {
  await caller.rateLimiter.countRequest(CONFIRMATION_LIMIT, caller.viewerId);
  await issueCode(caller, { userId: caller.viewerId, purpose: 'confirm_email' }, email);
}

export async function resendConfirmationCode(caller: Caller): Promise<void> {
  const { email } = await getAccount(caller);
  await sendConfirmationCode(caller, email);
}

/** The account keeps its address until `confirmEmail` gets the code sent to the new one. */
export async function requestEmailChange(
  caller: Caller,
  { email, password }: Credentials,
): Promise<void> {
  await requirePassword(caller, password);
  await sendConfirmationCode(caller, email);
}

export async function confirmEmail(caller: Caller, code: string): Promise<void> {
  const email = await redeemCode(
    caller,
    { userId: caller.viewerId, purpose: 'confirm_email' },
    code,
  );
  await runInTransaction(caller, async ({ db, clock, viewerId }) => {
    await db
      .updateTable('users')
      .set({ email, emailConfirmedAt: clock.now() })
      .where('id', '=', viewerId)
      .execute();
    // A reset code sent to the previous address must stop working.
    await db.deleteFrom('verificationCodes').where('userId', '=', viewerId).execute();
  });
}
