import { TEST_DAY } from '../../support/outings.ts';
import { expandCollection, type RouteCases, UNUSED_ID } from '../harness/route-case.ts';

const date = TEST_DAY;
const params = { eventId: UNUSED_ID };
const puppy = { id: expandCollection('dogs'), name: 'Puppy', sex: 'm' };

export const breedingCases: RouteCases = {
  'GET /dogs/:id/breeding': {},
  'PATCH /dogs/:id/breeding': { body: { isMuted: true } },
  'PUT /dogs/:id/breeding/:eventId': [
    { body: { kind: 'heat', date } },
    { body: { kind: 'mating', date, sireId: expandCollection('dogs') }, params },
    { body: { kind: 'whelping', date, puppies: [puppy] }, params, createsBodyIds: true },
  ],
  'DELETE /dogs/:id/breeding/:eventId': {},
  'GET /dogs/:id/planned-matings/:sireId': { params: { sireId: expandCollection('dogs') } },
};
