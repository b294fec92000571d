import { expandCollection, type RouteCases } from '../harness/route-case.ts';
import { MEMBERS, USER_ROLES } from '../scenario/roles.ts';

export const teamCases: RouteCases = {
  'GET /teams': {},
  'GET /teams/:id': {},
  'PUT /teams/:id': { body: { name: 'Changed' } },
  'DELETE /teams/:id': {},
  'PUT /teams/:id/dogs': {
    body: { dogIds: [expandCollection('dogs')] },
    links: { team_dog_shares: MEMBERS },
  },
  'PUT /teams/:id/dogs/:dogId': { links: { team_dog_shares: MEMBERS } },
  'DELETE /teams/:id/dogs/:dogId': {},
  'GET /team-invitations': {},
  'POST /teams/:id/invitations': {
    body: { handle: expandCollection('handles') },
    links: { team_members: USER_ROLES, notifications: USER_ROLES },
  },
  'PUT /teams/:id/membership': { links: { team_members: ['invited member'] } },
  'DELETE /teams/:id/members/:userId': {
    links: { team_members: [...MEMBERS, 'invited member'], team_dog_shares: MEMBERS },
  },
  'PUT /teams/:id/admin': { body: { userId: expandCollection('members') } },
};
