import type { RouteCases } from '../harness/route-case.ts';

export const placeCases: RouteCases = {
  'GET /places': [{}, { query: { q: 'marker' } }],
  'GET /saved-places': {},
  'PUT /saved-places/:id': { body: { name: 'Changed' } },
  'DELETE /saved-places/:id': {},
};
