import { readSearchablePdfText } from '../../support/pdf.ts';
import { expandCollection, type RouteCases } from '../harness/route-case.ts';

const params = { season: '2026' };
const teamQuery = { teamId: expandCollection('teams') };
const everyPrivateField = { chip: 'true', tattoo: 'true', privateNotes: 'true' };
const decode = readSearchablePdfText;

export const seasonCases: RouteCases = {
  'GET /seasons/:season': [{ params }, { params, query: teamQuery }],
  'GET /seasons/:season/dogs': [{ params }, { params, query: teamQuery }],
  'GET /seasons/:season/book': [
    { params, query: everyPrivateField, decode },
    { params, query: { ...everyPrivateField, ...teamQuery }, decode },
  ],
  'GET /dogs/:id/seasons': {},
  'GET /dogs/:id/seasons/:season/outings': { params },
  'GET /dogs/:id/sheet': { query: everyPrivateField, decode },
};
