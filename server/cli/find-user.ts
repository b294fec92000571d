import type { Database } from '../src/db/database.ts';
import { CommandError, parseId } from './command.ts';

/** `reference` is `@handle` or a user id. */
export async function findUserId(db: Database, reference: string): Promise<string> {
  const { id } = await db
    .selectFrom('users')
    .select('id')
    .where((eb) =>
      reference.startsWith('@')
        ? eb('handle', '=', reference.slice(1).toLowerCase())
        : eb('id', '=', parseId(reference)),
    )
    .executeTakeFirstOrThrow(() => new CommandError(`No user matches ${reference}.`));
  return id;
}
