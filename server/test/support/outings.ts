import { randomUUID } from 'node:crypto';
import type { ApiClient } from './api-client.ts';
import { TEST_START_TIME } from './test-clock.ts';

export const TEST_DAY = TEST_START_TIME.slice(0, 10);

export const LES_VANS = { placeName: 'Les Vans', department: '07', lat: 44.405, lon: 4.132 };

/** Resolves to the author's view of a new outing, which is private unless `fields` say otherwise. */
export function createOuting(author: ApiClient, fields: object = {}) {
  return author.ok.put(`/outings/${randomUUID()}`, { date: TEST_DAY, ...fields });
}

/** Applies `changes` to the current revision. */
export async function updateOuting(author: ApiClient, outingId: string, changes: object) {
  const { revision } = await author.ok.get(`/outings/${outingId}`);
  return author.ok.put(`/outings/${outingId}`, { revision, ...changes });
}
