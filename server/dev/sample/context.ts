import { randomBytes, randomUUID } from 'node:crypto';
import { type Day, getToday } from '@kennel/domain/calendar';
import type { Selectable } from 'kysely';
import type { Users } from '../../src/db/schema.ts';
import { hashPassword } from '../../src/features/accounts/password-hash.ts';
import { updateAccount } from '../../src/features/accounts/profile.ts';
import type { Caller, Services } from '../../src/services.ts';

export interface SampleContext {
  /** The account being filled. */
  caller: Caller;
  /** Three other accounts, to follow and to team up with. Nobody can sign in to them. */
  neighbours: [Caller, Caller, Caller];
  today: Day;
}

function createCaller(services: Services, { id, language, timeZone }: Selectable<Users>): Caller {
  const today = getToday(services.clock.now(), timeZone);
  return { ...services, viewerId: id, sessionId: randomUUID(), language, timeZone, today };
}

async function createNeighbour(
  services: Services,
  handlePrefix: string,
  displayName: string,
): Promise<Caller> {
  const handle = `${handlePrefix}.${randomBytes(2).toString('hex')}`;
  const user = await services.db
    .insertInto('users')
    .values({ email: `${handle}@example.org`, passwordHash: await hashPassword(randomUUID()) })
    .returningAll()
    .executeTakeFirstOrThrow();
  const caller = createCaller(services, user);
  await updateAccount(caller, { handle, displayName });
  return caller;
}

export async function createSampleContext(
  services: Services,
  user: Selectable<Users>,
): Promise<SampleContext> {
  const caller = createCaller(services, user);
  return {
    caller,
    neighbours: [
      await createNeighbour(services, 'tanargue', 'Rallye du Tanargue'),
      await createNeighbour(services, 'chassezac', 'Chenil du Chassezac'),
      await createNeighbour(services, 'mercoire', 'Équipage de Mercoire'),
    ],
    today: caller.today,
  };
}
