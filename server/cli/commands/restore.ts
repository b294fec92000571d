import { type Command, CommandError, parseId } from '../command.ts';

export const restoreCommand: Command = {
  name: 'restore',
  argumentNames: ['outing id'],
  summary: 'Give a taken-down outing its audience back',
  async run({ db }, outingId) {
    await db
      .updateTable('outings')
      .set({ takenDownAt: null })
      .where('id', '=', parseId(outingId))
      .returning('id')
      .executeTakeFirstOrThrow(() => new CommandError(`No outing has the id ${outingId}.`));
    return [`Restored outing ${outingId}.`];
  },
};
