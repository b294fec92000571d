import { MEGABYTE } from '@kennel/domain/limits';
import { sql } from 'kysely';
import { type Database, runInTransaction } from '../../db/database.ts';
import { lockAccount } from '../../db/locks.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Services } from '../../services.ts';

const GIGABYTE = 1024 * MEGABYTE;
const DEFAULT_QUOTA_BYTES = 5 * GIGABYTE;

async function sumUsedBytes(db: Database, ownerId: string): Promise<number> {
  const { usedBytes } = await db
    .selectFrom('media')
    .select(
      sql<
        string | null
      >`sum(coalesce(stored_bytes, declared_bytes) + coalesce(thumbnail_bytes, 0))`.as('usedBytes'),
    )
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  return Number(usedBytes);
}

/**
 * Runs `change` in a transaction, one at a time per owner, and rolls it back if it increases the
 * owner's usage past the quota.
 */
export function runWithinQuota<Result>(
  services: Services,
  ownerId: string,
  change: (db: Database) => Promise<Result>,
): Promise<Result> {
  const { mediaQuotaBytes = DEFAULT_QUOTA_BYTES } = services.settings;
  return runInTransaction(services, async ({ db }) => {
    await lockAccount(db, ownerId);
    const previousBytes = await sumUsedBytes(db, ownerId);
    const result = await change(db);
    if ((await sumUsedBytes(db, ownerId)) > Math.max(mediaQuotaBytes, previousBytes)) {
      const limit = Number((mediaQuotaBytes / GIGABYTE).toPrecision(3));
      throw new ApiError(
        413,
        'media_quota_exceeded',
        `The account's media would exceed the limit of ${limit} GB.`,
        { limit },
      );
    }
    return result;
  });
}
