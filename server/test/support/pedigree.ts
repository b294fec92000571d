import { randomUUID } from 'node:crypto';
import type { AncestorView, OwnPedigreeView } from '@kennel/domain/pedigree/views';
import type { ApiClient } from './api-client.ts';

export function createAncestor(user: ApiClient, fields: object = {}): Promise<AncestorView> {
  return user.ok.put(`/ancestors/${randomUUID()}`, { name: 'Néron', sex: 'm', ...fields });
}

export function fillSlot(
  user: ApiClient,
  dogId: string,
  slot: number,
  input: object,
): Promise<OwnPedigreeView> {
  return user.ok.put(`/dogs/${dogId}/pedigree/${slot}`, input);
}

/** Returns the names of the filled slots, keyed by slot. */
export async function getSlotNames(user: ApiClient, dogId: string) {
  const { slots }: OwnPedigreeView = await user.ok.get(`/dogs/${dogId}/pedigree`);
  return Object.fromEntries(slots.map(({ slot, name }) => [slot, name]));
}
