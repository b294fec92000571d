import type { Caller } from '../../services.ts';

/** Keeps the time of the first acceptance. */
export async function acceptRules({ db, clock, viewerId }: Caller): Promise<void> {
  await db
    .updateTable('users')
    .set({ rulesAcceptedAt: clock.now() })
    .where('id', '=', viewerId)
    .where('rulesAcceptedAt', 'is', null)
    .execute();
}
