import { requireOwnDogs } from '../../access/dogs.ts';
import { lockTeam } from '../../access/teams.ts';
import { runInTransaction } from '../../db/database.ts';
import type { Caller } from '../../services.ts';

/** Shares all of `dogIds` or, if one is not the caller's, none. */
export function shareDogs(caller: Caller, teamId: string, dogIds: string[]): Promise<void> {
  return runInTransaction(caller, async ({ db, viewerId }) => {
    await lockTeam(db, viewerId, teamId, 'member');
    if (dogIds.length === 0) return;
    await requireOwnDogs(db, viewerId, dogIds);
    await db
      .insertInto('teamDogShares')
      .values(dogIds.map((dogId) => ({ teamId, dogId, ownerId: viewerId })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

/** Makes `dogIds` the only dogs that the caller shares with the team. */
export function setSharedDogs(caller: Caller, teamId: string, dogIds: string[]): Promise<void> {
  return runInTransaction(caller, async (transaction) => {
    await shareDogs(transaction, teamId, dogIds);
    await transaction.db
      .deleteFrom('teamDogShares')
      .where((eb) => eb.and({ teamId, ownerId: caller.viewerId }))
      .$if(dogIds.length > 0, (query) => query.where('dogId', 'not in', dogIds))
      .execute();
  });
}

export function unshareDog(caller: Caller, teamId: string, dogId: string): Promise<void> {
  return runInTransaction(caller, async ({ db, viewerId }) => {
    await lockTeam(db, viewerId, teamId, 'member');
    await db
      .deleteFrom('teamDogShares')
      .where((eb) => eb.and({ teamId, dogId, ownerId: viewerId }))
      .execute();
  });
}
