import { randomUUID } from 'node:crypto';
import type { MeetAnswer } from '@kennel/domain/meets/schemas';
import type { MeetView } from '@kennel/domain/meets/views';
import type { ApiClient } from './api-client.ts';
import { LES_VANS, TEST_DAY } from './outings.ts';

/** Plans a meet for today on the test clock, unless `fields` say otherwise. */
export function createMeet(
  member: ApiClient,
  teamId: string,
  fields: object = {},
): Promise<MeetView> {
  const meet = { teamId, date: TEST_DAY, ...LES_VANS, ...fields };
  return member.ok.put(`/meets/${randomUUID()}`, meet);
}

export function answerMeet(
  member: ApiClient,
  meetId: string,
  answer: MeetAnswer,
  dogs: { id: string }[] = [],
): Promise<MeetView> {
  return member.ok.put(`/meets/${meetId}/reply`, { answer, dogIds: dogs.map((dog) => dog.id) });
}

/** Resolves to the id of the draft outing. */
export async function convertMeet(admin: ApiClient, meetId: string): Promise<string> {
  return (await admin.ok.post(`/meets/${meetId}/conversion`)).outingId;
}
