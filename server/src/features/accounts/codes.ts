import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { runInTransaction } from '../../db/database.ts';
import type { CodePurpose } from '../../db/schema.ts';
import { computeHmac } from '../../hmac.ts';
import { type ApiError, createFieldError } from '../../http/api-error.ts';
import { enqueueJob, type Job } from '../../jobs/job.ts';
import type { Services } from '../../services.ts';
import { CODE_LIFETIME_MINUTES, composeCodeMail } from './code-mail.ts';

const CODE_DIGITS = 6;
const MAX_ATTEMPTS = 5;

interface CodeKey {
  userId: string;
  purpose: CodePurpose;
}

function hashCode(secret: string, { userId, purpose }: CodeKey, code: string): string {
  return computeHmac(secret, ['verification-code', userId, purpose, code]);
}

export function createInvalidCodeError(): ApiError {
  return createFieldError(
    400,
    'code',
    'invalid_code',
    'code is incorrect, expired or already used.',
  );
}

/** Generates the code when it sends the mail, so that the queue never holds one in clear. */
export const sendCodeJob: Job<CodeKey> = {
  name: 'send-code',
  outsideService: 'mail',
  async run({ db, clock, mailer, settings }, key) {
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
    const recipient = await db
      .updateTable('verificationCodes')
      .from('users')
      .set({
        codeHash: hashCode(settings.secret, key, code),
        expiresAt: addMinutes(clock.now(), CODE_LIFETIME_MINUTES),
      })
      .whereRef('users.id', '=', 'verificationCodes.userId')
      .where('userId', '=', key.userId)
      .where('purpose', '=', key.purpose)
      .returning(['verificationCodes.email', 'users.language'])
      .executeTakeFirst();
    if (!recipient) return;
    await mailer.sendMail(composeCodeMail(recipient.email, recipient.language, key.purpose, code));
  },
};

/** Queues a new code for `email`, which cancels the previous one. */
export function issueCode(services: Services, key: CodeKey, email: string): Promise<void> {
  return runInTransaction(services, async ({ db }) => {
    const unsentCode = { email, codeHash: null, expiresAt: null, attemptCount: 0 };
    await db
      .insertInto('verificationCodes')
      .values({ ...key, ...unsentCode })
      .onConflict((conflict) => conflict.columns(['userId', 'purpose']).doUpdateSet(unsentCode))
      .execute();
    await enqueueJob(db, sendCodeJob, key, { jobKey: `${key.purpose}:${key.userId}` });
  });
}

/**
 * Consumes `code` and returns the address that it was sent to.
 * Call it outside a transaction: a rollback would undo the count of a wrong attempt.
 */
export async function redeemCode(
  { db, clock, settings }: Services,
  key: CodeKey,
  code: string,
): Promise<string> {
  await db
    .updateTable('verificationCodes')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where((eb) => eb.and(key))
    .where('attemptCount', '<', MAX_ATTEMPTS)
    .where('expiresAt', '>', clock.now())
    .returning('attemptCount')
    .executeTakeFirstOrThrow(createInvalidCodeError);

  const { email } = await db
    .deleteFrom('verificationCodes')
    .where((eb) => eb.and(key))
    .where('codeHash', '=', hashCode(settings.secret, key, code))
    .returning('email')
    .executeTakeFirstOrThrow(createInvalidCodeError);
  return email;
}
