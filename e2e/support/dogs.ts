import type { ApiClient } from '../../server/test/support/api-client.ts';
import { createDog } from '../../server/test/support/dogs.ts';

/** Resolves to the ids of the new dogs, in the order of `names`. */
export function createDogs(owner: ApiClient, names: string[]) {
  return Promise.all(names.map(async (name) => (await createDog(owner, { name })).id));
}
