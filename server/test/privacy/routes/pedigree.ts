import { expandCollection, type RouteCases } from '../harness/route-case.ts';

const slotCases = [
  { body: { name: 'Changed' } },
  { body: { ancestorId: expandCollection('ancestors') } },
  { body: { dogId: expandCollection('dogs') } },
];

export const pedigreeCases: RouteCases = {
  'GET /dogs/:id/pedigree': {},
  'PUT /dogs/:id/pedigree/:slot': slotCases,
  'DELETE /dogs/:id/pedigree/:slot': {},
  'GET /ancestors': {},
  'GET /ancestors/:id': {},
  'PUT /ancestors/:id': { body: { name: 'Changed', sex: 'm' } },
  'DELETE /ancestors/:id': [{}, { query: { onlyFor: expandCollection('dogs') } }],
  'GET /ancestors/:id/pedigree': {},
  'PUT /ancestors/:id/pedigree/:slot': slotCases,
  'DELETE /ancestors/:id/pedigree/:slot': {},
};
