import { type RawBuilder, type Selectable, sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { lockKey } from '../db/locks.ts';
import type { Users } from '../db/schema.ts';
import { createNotFoundError } from '../http/api-error.ts';

/** A user id, or the column that holds one when a query serves several users. */
export type ViewerId = string | RawBuilder<string>;

/** True when either of the two users has blocked the other. */
export function isBlocked(viewerId: ViewerId, userIdColumn: string): RawBuilder<boolean> {
  return sql<boolean>`(${sql.ref(userIdColumn)} in (
    select blocked_id from blocks where blocker_id = ${viewerId}
    union all
    select blocker_id from blocks where blocked_id = ${viewerId}))`;
}

export function isApprovedFollower(
  viewerId: ViewerId,
  followeeIdColumn: string,
): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from follows approval
    where approval.follower_id = ${viewerId}
      and approval.followee_id = ${sql.ref(followeeIdColumn)} and approval.status = 'approved')`;
}

export function isSuspended(userIdColumn: string): RawBuilder<boolean> {
  // `offset 0` keeps one index probe per row. As a join, this would read every suspended user.
  return sql<boolean>`exists (
    select from users suspended
    where suspended.id = ${sql.ref(userIdColumn)} and suspended.suspended_at is not null offset 0)`;
}

/** Who sees the profile, likes and comments of the user in `userIdColumn`, which must not be null. */
export function canSeeHunter(viewerId: ViewerId, userIdColumn: string): RawBuilder<boolean> {
  return sql<boolean>`(not ${isBlocked(viewerId, userIdColumn)} and not ${isSuspended(userIdColumn)})`;
}

export function requireHunter(
  db: Database,
  viewerId: string,
  hunterId: string,
): Promise<Pick<Selectable<Users>, 'id' | 'handle' | 'displayName' | 'acceptsAllFollowers'>> {
  return db
    .selectFrom('users')
    .select(['id', 'handle', 'displayName', 'acceptsAllFollowers'])
    .where('id', '=', hunterId)
    .where(canSeeHunter(viewerId, 'users.id'))
    .executeTakeFirstOrThrow(createNotFoundError);
}

/**
 * Serializes the transactions that link two users, so that none commits beside a concurrent block.
 * Call it before checking for a block.
 */
export function lockUserPair(db: Database, userId: string, otherId: string): Promise<void> {
  return lockKey(db, `user-pair:${[userId, otherId].sort().join()}`);
}
