import { expandCollection, type RouteCases } from '../harness/route-case.ts';
import { PUBLIC, USER_ROLES } from '../scenario/roles.ts';

export const socialCases: RouteCases = {
  'GET /feed': [{}, { query: { scope: 'following' } }],
  'GET /hunters': [{ query: { q: 'marker' } }, { query: { q: expandCollection('handles') } }],
  'GET /hunters/:id': {},
  'GET /hunters/:id/outings': {},
  'PUT /hunters/:id/follow': { links: { follows: USER_ROLES, notifications: USER_ROLES } },
  'DELETE /hunters/:id/follow': { links: { follows: ['follower', 'pending follower'] } },
  'PUT /hunters/:id/block': {
    links: { blocks: USER_ROLES, follows: PUBLIC, team_members: ['invited member'] },
  },
  'DELETE /hunters/:id/block': {},
  'PUT /me/followers/:id': {},
  // The owner follows the stranger.
  'DELETE /me/followers/:id': { links: { follows: ['stranger'] } },
  'GET /me/relations': {},
  'GET /me/relations/:kind': {},
  'PUT /me/rules-acceptance': {},
  'GET /outings/:id/reactions': {},
  'GET /outings/:id/likes': {},
  'PUT /outings/:id/like': { links: { likes: PUBLIC, notifications: PUBLIC } },
  'DELETE /outings/:id/like': {},
  'GET /outings/:id/comments': {},
  'PUT /outings/:id/comments/:commentId': {
    body: { text: 'Changed' },
    links: { comments: PUBLIC, notifications: PUBLIC },
  },
  'DELETE /outings/:id/comments/:commentId': {},
  'POST /reports': ['outing', 'comment', 'hunter'].map((subject) => ({
    body: { subject, subjectId: expandCollection(`${subject}s`), reason: 'spam' },
    links: { reports: USER_ROLES },
    isRefusedToOwner: subject !== 'hunter',
  })),
};
