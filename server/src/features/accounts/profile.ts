import type { AccountUpdate } from '@kennel/domain/accounts/schemas';
import type { AccountView } from '@kennel/domain/accounts/views';
import { normalizeSearchText } from '@kennel/domain/text';
import { violatesConstraint } from '../../db/errors.ts';
import { createFieldError } from '../../http/api-error.ts';
import { createUnauthorizedError } from '../../http/token-signer.ts';
import type { Caller } from '../../services.ts';
import { toAccountView } from './views.ts';

export async function getAccount({ db, viewerId }: Caller): Promise<AccountView> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', viewerId)
    .executeTakeFirstOrThrow(createUnauthorizedError);
  return toAccountView(user);
}

export async function updateAccount(
  { db, viewerId }: Caller,
  update: AccountUpdate,
): Promise<void> {
  if (Object.keys(update).length === 0) return;
  const searchName = update.displayName && normalizeSearchText(update.displayName);
  try {
    await db
      .updateTable('users')
      .set({ ...update, searchName })
      .where('id', '=', viewerId)
      .execute();
  } catch (error) {
    if (!violatesConstraint(error, 'users_handle_key')) throw error;
    throw createFieldError(409, 'handle', 'handle_taken', 'handle belongs to another account.');
  }
}
