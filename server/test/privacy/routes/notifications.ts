import type { RouteCases } from '../harness/route-case.ts';

export const notificationCases: RouteCases = {
  'PUT /me/device': { body: { pushToken: 'ExponentPushToken[new]' } },
  'DELETE /me/device': {},
  'GET /notifications': {},
  'GET /notifications/unread': {},
  'PUT /notifications/:id/read': { body: { includesOlder: true } },
};
