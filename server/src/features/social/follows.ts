import { lockUserPair, requireHunter } from '../../access/users.ts';
import { runInTransaction } from '../../db/database.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import type { RateLimit } from '../../http/rate-limiter.ts';
import type { Caller } from '../../services.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { getHunter } from './hunters.ts';

const FOLLOW_LIMIT: RateLimit = { name: 'follow', maxRequests: 60, windowMinutes: 60 };
// Each request sends a push, so repeating it would be a way to harass one hunter.
const REPEAT_LIMIT: RateLimit = { name: 'repeated-follow', maxRequests: 5, windowMinutes: 24 * 60 };

export function requireOtherUser(viewerId: string, userId: string): void {
  if (userId !== viewerId) return;
  throw new ApiError(400, 'invalid_request', 'The target must belong to another user.');
}

/** Sends a request, which is approved at once if the hunter accepts all followers. */
export async function followHunter(caller: Caller, hunterId: string): Promise<void> {
  requireOtherUser(caller.viewerId, hunterId);
  await caller.rateLimiter.countRequest(FOLLOW_LIMIT, caller.viewerId);
  await caller.rateLimiter.countRequest(REPEAT_LIMIT, `${caller.viewerId} ${hunterId}`);
  await runInTransaction(caller, async (transaction) => {
    const { db, clock, viewerId } = transaction;
    await lockUserPair(db, viewerId, hunterId);
    const { acceptsAllFollowers } = await requireHunter(db, viewerId, hunterId);

    const status = acceptsAllFollowers ? 'approved' : 'pending';
    const changedFollow = await db
      .insertInto('follows')
      .values({ followerId: viewerId, followeeId: hunterId, status, createdAt: clock.now() })
      .onConflict((conflict) =>
        conflict
          .columns(['followerId', 'followeeId'])
          .doUpdateSet({ status })
          .where('follows.status', '=', 'pending')
          .where('excluded.status', '=', 'approved'),
      )
      .returning('status')
      .executeTakeFirst();
    if (!changedFollow) return;
    const event = acceptsAllFollowers ? 'new-follower' : 'follow-request';
    await notifyUsers(transaction, [hunterId], { event });
  });
}

/** Also withdraws a pending request. */
export async function unfollowHunter({ db, viewerId }: Caller, hunterId: string): Promise<void> {
  await db
    .deleteFrom('follows')
    .where((eb) => eb.and({ followerId: viewerId, followeeId: hunterId }))
    .execute();
}

export function approveFollower(caller: Caller, followerId: string): Promise<void> {
  return runInTransaction(caller, async (transaction) => {
    const { db, viewerId } = transaction;
    const { incomingFollow } = await getHunter(transaction, followerId);
    if (!incomingFollow) throw createNotFoundError();

    const changedFollow = await db
      .updateTable('follows')
      .set({ status: 'approved' })
      .where((eb) => eb.and({ followerId, followeeId: viewerId, status: 'pending' }))
      .returning('status')
      .executeTakeFirst();
    if (changedFollow) await notifyUsers(transaction, [followerId], { event: 'follow-approved' });
  });
}

/** Also declines a pending request. The follower is not notified. */
export async function removeFollower({ db, viewerId }: Caller, followerId: string): Promise<void> {
  await db
    .deleteFrom('follows')
    .where((eb) => eb.and({ followerId, followeeId: viewerId }))
    .execute();
}
