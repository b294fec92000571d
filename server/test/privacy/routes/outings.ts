import { TEST_DAY } from '../../support/outings.ts';
import { expandCollection, type RouteCases, UNUSED_ID } from '../harness/route-case.ts';
import { MEMBERS } from '../scenario/roles.ts';

const date = TEST_DAY;

export const outingCases: RouteCases = {
  'GET /outings': [{}, { query: { dogId: expandCollection('dogs') } }],
  'GET /latest-outings': {},
  'GET /outing-filters': {},
  'GET /outing-suggestions': {},
  'GET /outings/:id': {},
  'PUT /outings/:id': [
    // An outdated revision gets the server's copy, and the current one writes.
    ...[1, 2, 3].map((revision) => ({ body: { date, revision, story: 'Changed' } })),
    { body: { date, dogs: [{ dogId: expandCollection('dogs') }] }, params: { id: UNUSED_ID } },
    {
      body: {
        date,
        dogs: [{ dogId: expandCollection('dogs') }],
        teamId: expandCollection('teams'),
      },
      params: { id: UNUSED_ID },
      links: { outings: MEMBERS, outing_dogs: ['teammate'] },
    },
  ],
  'DELETE /outings/:id': {},
  'GET /outings/:id/preview': {},
  'PUT /outings/:id/weather': { body: { tempC: 1, condition: 'fog', windKph: 1 } },
};
