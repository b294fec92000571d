import { TEST_DAY } from '../../support/outings.ts';
import { expandCollection, type RouteCases } from '../harness/route-case.ts';
import { MEMBERS } from '../scenario/roles.ts';

export const meetCases: RouteCases = {
  'GET /teams/:id/meets': [{ query: { period: 'upcoming' } }, { query: { period: 'past' } }],
  'GET /meets/:id': {},
  'PUT /meets/:id': {
    body: { teamId: expandCollection('teams'), date: TEST_DAY, placeName: 'Changed' },
    links: { meets: MEMBERS, notifications: MEMBERS },
  },
  'DELETE /meets/:id': {},
  'PUT /meets/:id/reply': {
    body: { answer: 'yes', dogIds: [expandCollection('dogs')] },
    links: {
      meet_replies: ['teammate'],
      meet_reply_dogs: ['teammate'],
      team_dog_shares: ['teammate'],
    },
  },
  'POST /meets/:id/cancellation': {},
  'POST /meets/:id/conversion': {},
  'GET /meets/:id/calendar': {},
};
