import { LIMITS } from '@kennel/domain/limits';
import type { Database } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';

/** Call it in the transaction that makes `userId` a member, after the write. */
export async function enforceTeamLimit(db: Database, userId: string): Promise<void> {
  // Concurrent requests of one user would otherwise each count without the other's team.
  await db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  const memberships = await db
    .selectFrom('teamMembers')
    .select('teamId')
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .execute();

  const limit = LIMITS.teamsPerAccount;
  if (memberships.length > limit) {
    throw new ApiError(409, 'too_many_teams', `A user is in at most ${limit} teams.`, { limit });
  }
}
