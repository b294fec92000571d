import { type RawBuilder, sql } from 'kysely';

/** True when either of the two users has blocked the other. */
export function isBlocked(viewerId: string, userIdColumn: string): RawBuilder<boolean> {
  return sql<boolean>`(${sql.ref(userIdColumn)} in (
    select blocked_id from blocks where blocker_id = ${viewerId}
    union all
    select blocker_id from blocks where blocked_id = ${viewerId}))`;
}

export function isApprovedFollower(
  viewerId: string,
  followeeIdColumn: string,
): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from follows approval
    where approval.follower_id = ${viewerId}
      and approval.followee_id = ${sql.ref(followeeIdColumn)} and approval.status = 'approved')`;
}

export function isSuspended(userIdColumn: string): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from users suspended
    where suspended.id = ${sql.ref(userIdColumn)} and suspended.suspended_at is not null)`;
}
