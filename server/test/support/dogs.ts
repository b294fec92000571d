import { randomUUID } from 'node:crypto';
import type { OwnDogView } from '@kennel/domain/dogs/views';
import type { ApiClient } from './api-client.ts';

export function createDog(user: ApiClient, fields: object = {}): Promise<OwnDogView> {
  return user.ok.put(`/dogs/${randomUUID()}`, { name: 'Tambour', sex: 'm', ...fields });
}
