import type { Selectable } from 'kysely';
import type { Database } from '../db/database.ts';
import { prepareQuery } from '../db/prepared-query.ts';
import type { Users } from '../db/schema.ts';

const loadSessionUsers = prepareQuery(['sessionId'], (db, { sessionId }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.language', 'users.timeZone'])
    .where('sessions.id', '=', sessionId)
    .where('users.suspendedAt', 'is', null),
);

/** Read on every request, so that sign-out, suspension and deletion take effect immediately. */
export async function findSessionUser(
  db: Database,
  sessionId: string,
): Promise<Pick<Selectable<Users>, 'language' | 'timeZone'> | undefined> {
  const [user] = await loadSessionUsers(db, { sessionId });
  return user;
}
