import { TEST_DAY } from '../../support/outings.ts';
import type { RouteCases } from '../harness/route-case.ts';

export const resultCases: RouteCases = {
  'GET /dogs/:id/results': {},
  'GET /dogs/:id/results/:resultId': {},
  'PUT /dogs/:id/results/:resultId': {
    body: { kind: 'hunt_trial', date: TEST_DAY, event: 'Changed' },
  },
  'DELETE /dogs/:id/results/:resultId': {},
};
