import { randomUUID } from 'node:crypto';
import type { BreedingView } from '@kennel/domain/breeding/views';
import type { ApiClient } from './api-client.ts';
import { createDog } from './dogs.ts';

/** Creates a female, with the calls that read and write her breeding records. */
export async function createFemale(user: ApiClient, fields: object = {}) {
  const { id } = await createDog(user, { name: 'Sonate', sex: 'f', ...fields });
  const path = `/dogs/${id}/breeding`;
  return {
    id,
    path,
    getBreeding: (): Promise<BreedingView> => user.ok.get(path),
    /** Resolves to the path of the new event. */
    async recordEvent(kind: string, date: string, details: object = {}) {
      const eventPath = `${path}/${randomUUID()}`;
      await user.ok.put(eventPath, { kind, date, ...details });
      return eventPath;
    },
  };
}
