import { requireReportableHunter } from '../../access/teams.ts';
import { lockUserPair } from '../../access/users.ts';
import { type Database, runInTransaction } from '../../db/database.ts';
import type { Caller } from '../../services.ts';
import { requireOtherUser } from './follows.ts';

/** Deletes the follows and the unanswered team invitations between the two users, both ways. */
async function deleteLinks(db: Database, userIds: [string, string]): Promise<void> {
  await db
    .deleteFrom('follows')
    .where('followerId', 'in', userIds)
    .where('followeeId', 'in', userIds)
    .execute();
  await db
    .deleteFrom('teamMembers')
    .using('teams')
    .whereRef('teams.id', '=', 'teamMembers.teamId')
    .where('teamMembers.status', '=', 'invited')
    .where('teamMembers.userId', 'in', userIds)
    .where('teams.adminId', 'in', userIds)
    .execute();
}

export async function blockHunter(caller: Caller, hunterId: string): Promise<void> {
  requireOtherUser(caller.viewerId, hunterId);
  await runInTransaction(caller, async ({ db, clock, viewerId }) => {
    await lockUserPair(db, viewerId, hunterId);
    const block = { blockerId: viewerId, blockedId: hunterId };
    // Checked first so that a retry succeeds: the block hides the hunter from the next check.
    const existingBlock = await db
      .selectFrom('blocks')
      .select('blockedId')
      .where((eb) => eb.and(block))
      .executeTakeFirst();
    if (existingBlock) return;

    await requireReportableHunter(db, viewerId, hunterId);
    await db
      .insertInto('blocks')
      .values({ ...block, createdAt: clock.now() })
      .execute();
    await deleteLinks(db, [viewerId, hunterId]);
  });
}

export async function unblockHunter({ db, viewerId }: Caller, hunterId: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where((eb) => eb.and({ blockerId: viewerId, blockedId: hunterId }))
    .execute();
}
