import { randomUUID } from 'node:crypto';
import { createEmptyContent } from '@kennel/domain/outings/content';
import type { RecordedRequest } from '../support/stub-api.ts';
import { TEST_ACCOUNT } from '../support/test-account.ts';

export const SAVE_ROUTE = 'PUT /outings/:id';
export const DELETE_ROUTE = 'DELETE /outings/:id';

export function createOutingDog({ id, name }: { id: string; name: string }, fields: object = {}) {
  return { dogId: id, name, display: 'named', photoUrl: null, score: 3, isBest: false, ...fields };
}

/** The author's view of an outing, with the fields of its card too. */
export function createOutingView(fields: object = {}) {
  return {
    ...createEmptyContent('2027-01-07'),
    id: randomUUID(),
    author: TEST_ACCOUNT,
    isAuthor: true,
    status: 'saved',
    revision: 1,
    draftId: null,
    teamName: null,
    weather: null,
    daylight: null,
    timeZone: 'Europe/Paris',
    media: [],
    bestDogId: null,
    bestDog: null,
    dogCount: 0,
    ...fields,
  };
}

export function acceptSave({ params, body }: RecordedRequest) {
  const dogs = body.dogs.map(({ dogId, score }) =>
    createOutingDog({ id: dogId, name: 'Dog' }, { score }),
  );
  return createOutingView({ ...body, dogs, id: params.id, revision: (body.revision ?? 0) + 1 });
}
