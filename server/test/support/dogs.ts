import { randomUUID } from 'node:crypto';
import type { OwnDogView } from '@kennel/domain/dogs/views';
import type { ApiClient } from './api-client.ts';
import type { TestServer } from './test-server.ts';

export function createDog(user: ApiClient, fields: object = {}): Promise<OwnDogView> {
  return user.ok.put(`/dogs/${randomUUID()}`, { name: 'Tambour', sex: 'm', ...fields });
}

/** Adds many dogs in one query, with repeated names. Resolves to their ids. */
export async function insertDogs({ db }: TestServer, ownerId: string, dogCount: number) {
  const ids = Array.from({ length: dogCount }, () => randomUUID());
  await db
    .insertInto('dogs')
    .values(ids.map((id, index) => ({ id, ownerId, name: `Hound ${index % 7}`, sex: 'm' })))
    .execute();
  return ids;
}
