import { TEST_DAY } from '../../support/outings.ts';
import { expandCollection, type RouteCases } from '../harness/route-case.ts';

const entry = { type: 'vaccine', doneOn: TEST_DAY, dogIds: [expandCollection('dogs')] };
const kennelEntry = { type: 'food', doneOn: TEST_DAY };

export const careCases: RouteCases = {
  'GET /care/:id': {},
  'PUT /care/:id': [
    { body: entry },
    { body: { ...kennelEntry, repeatedEntryId: expandCollection('care') } },
  ],
  'DELETE /care/:id': {},
  'PUT /care/:id/reminder': { body: { dueOn: '2027-06-01' } },
  'DELETE /care/:id/reminder': {},
  'GET /care-reminders': {},
  'GET /care-suggestions': {},
  'GET /latest-care': {},
  'GET /kennel/care': {},
  'GET /dogs/:id/care': {},
};
