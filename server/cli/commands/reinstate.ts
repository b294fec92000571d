import type { Command } from '../command.ts';
import { findUserId } from '../find-user.ts';

export const reinstateCommand: Command = {
  name: 'reinstate',
  argumentNames: ['@handle|user id'],
  summary: 'End a suspension',
  async run({ db }, reference) {
    const userId = await findUserId(db, reference);
    await db.updateTable('users').set({ suspendedAt: null }).where('id', '=', userId).execute();
    return [`Reinstated ${reference}.`];
  },
};
