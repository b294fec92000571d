import type { TestServer } from '../../server/test/support/test-server.ts';
import { createUser } from '../../server/test/support/test-user.ts';

/** Creates an onboarded user whose address is confirmed, so that no notice asks for a code. */
export async function createConfirmedUser(server: TestServer, profile?: object) {
  const user = await createUser(server, profile);
  await server.db
    .updateTable('users')
    .set({ emailConfirmedAt: new Date() })
    .where('id', '=', user.id)
    .execute();
  return user;
}
