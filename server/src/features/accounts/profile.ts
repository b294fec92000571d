import type { AccountUpdate } from '@kennel/domain/accounts/schemas';
import type { AccountView } from '@kennel/domain/accounts/views';
import { normalizeSearchText } from '@kennel/domain/text';
import { runInTransaction } from '../../db/database.ts';
import { createUnauthorizedError } from '../../http/token-signer.ts';
import type { Caller } from '../../services.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { toAccountView } from './views.ts';

export async function getAccount({ db, viewerId }: Caller): Promise<AccountView> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', viewerId)
    .executeTakeFirstOrThrow(createUnauthorizedError);
  return toAccountView(user);
}

async function approveFollowRequests(caller: Caller): Promise<void> {
  const follows = await caller.db
    .updateTable('follows')
    .set({ status: 'approved' })
    .where((eb) => eb.and({ followeeId: caller.viewerId, status: 'pending' }))
    .returning('followerId')
    .execute();
  const followerIds = follows.map(({ followerId }) => followerId);
  await notifyUsers(caller, followerIds, { event: 'follow-approved' });
}

export async function updateAccount(caller: Caller, update: AccountUpdate): Promise<void> {
  if (Object.keys(update).length === 0) return;
  const searchName = update.displayName && normalizeSearchText(update.displayName);
  await runInTransaction(caller, async (transaction) => {
    await transaction.db
      .updateTable('users')
      .set({ ...update, searchName })
      .where('id', '=', caller.viewerId)
      .execute();
    if (update.acceptsAllFollowers) await approveFollowRequests(transaction);
  });
}
