import { expandCollection, type RouteCases } from '../harness/route-case.ts';
import { USER_ROLES } from '../scenario/roles.ts';

export const removalCases: RouteCases = {
  'DELETE /dogs/:id': {},
  'POST /me/deletion': {
    body: { password: expandCollection('own-password') },
    links: {
      blocks: USER_ROLES,
      follows: USER_ROLES,
      likes: USER_ROLES,
      notifications: USER_ROLES,
      team_dog_shares: USER_ROLES,
      team_members: USER_ROLES,
    },
  },
};
