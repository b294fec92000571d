import { expandCollection, type RouteCases, UNUSED_ID } from '../harness/route-case.ts';

const dog = { name: 'Changed', sex: 'f' };

export const dogCases: RouteCases = {
  'GET /dogs': {},
  'GET /dogs/:id': {},
  'PUT /dogs/:id': [
    { body: dog },
    { body: dog, params: { id: expandCollection('ancestors') } },
    { body: { ...dog, ownerId: expandCollection('hunters') }, params: { id: UNUSED_ID } },
  ],
  'GET /dogs/:id/aptitudes': {},
  'PUT /dogs/:id/aptitudes/:season': { body: { speed: 1 } },
  'GET /dog-groups': {},
  'PUT /dog-groups/:id': { body: { name: 'Changed', dogIds: [expandCollection('dogs')] } },
  'DELETE /dog-groups/:id': {},
};
