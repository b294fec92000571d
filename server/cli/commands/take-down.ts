import { runInTransaction } from '../../src/db/database.ts';
import { type Command, type CommandContext, CommandError, parseId } from '../command.ts';

/** The author keeps the outing, which nobody else sees any more. */
async function takeDownOuting({ db, clock }: CommandContext, outingId: string): Promise<void> {
  await db
    .updateTable('outings')
    .set({ takenDownAt: clock.now() })
    .where('id', '=', outingId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new CommandError(`No outing has the id ${outingId}.`));
  await db.deleteFrom('reports').where('outingId', '=', outingId).execute();
}

async function takeDownComment({ db, clock }: CommandContext, commentId: string): Promise<void> {
  await db
    .updateTable('comments')
    .set({ text: '', deletedAt: clock.now() })
    .where('id', '=', commentId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new CommandError(`No comment has the id ${commentId}.`));
  await db.deleteFrom('reports').where('commentId', '=', commentId).execute();
}

export const takeDownCommand: Command = {
  name: 'take-down',
  argumentNames: ['outing|comment', 'id'],
  summary: 'Hide an outing or delete a comment, and close its reports',
  async run(context, subject, id) {
    if (subject !== 'outing' && subject !== 'comment') {
      throw new CommandError(`Expected "outing" or "comment", not "${subject}".`);
    }
    const takeDown = subject === 'outing' ? takeDownOuting : takeDownComment;
    await runInTransaction(context, (transaction) => takeDown(transaction, parseId(id)));
    return [`Took down ${subject} ${id}.`];
  },
};
