import { type Command, CommandError, parseId } from '../command.ts';

export const dismissCommand: Command = {
  name: 'dismiss',
  argumentNames: ['report id'],
  summary: 'Close a report without acting on it',
  async run({ db }, reportId) {
    await db
      .deleteFrom('reports')
      .where('id', '=', parseId(reportId))
      .returning('id')
      .executeTakeFirstOrThrow(() => new CommandError(`No open report has the id ${reportId}.`));
    return [`Dismissed report ${reportId}.`];
  },
};
