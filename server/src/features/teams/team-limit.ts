import { requireWithinLimit } from '../../count-limits.ts';
import type { Database } from '../../db/database.ts';
import { lockAccount } from '../../db/locks.ts';

/** Call it in the transaction that makes `userId` a member, after the write. */
export async function requireWithinTeamLimit(db: Database, userId: string): Promise<void> {
  // Concurrent requests of one user would otherwise each count without the other's team.
  await lockAccount(db, userId);
  await requireWithinLimit(
    'too_many_teams',
    db.selectFrom('teamMembers').where('userId', '=', userId).where('status', '=', 'active'),
  );
}
