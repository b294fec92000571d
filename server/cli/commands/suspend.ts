import { runInTransaction } from '../../src/db/database.ts';
import type { Command } from '../command.ts';
import { findUserId } from '../find-user.ts';

export const suspendCommand: Command = {
  name: 'suspend',
  argumentNames: ['@handle|user id'],
  summary: 'Sign a user out, hide all that they published, and close the reports about them',
  async run(context, reference) {
    await runInTransaction(context, async ({ db, clock }) => {
      const userId = await findUserId(db, reference);
      await db
        .updateTable('users')
        .set({ suspendedAt: clock.now() })
        .where('id', '=', userId)
        .execute();
      await db.deleteFrom('sessions').where('userId', '=', userId).execute();
      await db.deleteFrom('reports').where('reportedUserId', '=', userId).execute();
    });
    return [`Suspended ${reference}.`];
  },
};
