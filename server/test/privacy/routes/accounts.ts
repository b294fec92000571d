import { expandCollection, type RouteCases } from '../harness/route-case.ts';

const email = expandCollection('own-email');
const password = expandCollection('own-password');
const refreshToken = expandCollection('own-refresh-token');
const newEmail = 'new@example.org';

export const accountCases: RouteCases = {
  'POST /auth/sign-up': { body: { email: newEmail, password } },
  'POST /auth/sign-in': { body: { email, password } },
  'POST /auth/refresh': { body: { refreshToken } },
  'POST /auth/sign-out': { body: { refreshToken } },
  'POST /auth/password-reset/code': { body: { email } },
  'POST /auth/password-reset': {
    body: { email, code: 'wrong', newPassword: password },
    isRefusedToOwner: true,
  },
  'GET /operator': {},
  'GET /me': {},
  'PATCH /me': { body: { id: expandCollection('hunters'), displayName: 'Changed' } },
  'POST /me/password': { body: { password, newPassword: password } },
  'POST /me/email': { body: { email: newEmail, password } },
  'POST /me/email/code': {},
  'POST /me/email/confirmation': { body: { code: 'wrong' }, isRefusedToOwner: true },
};
