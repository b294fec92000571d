import { eachOf, type RouteCases } from '../harness/route-case.ts';

const email = eachOf('own-email');
const password = eachOf('own-password');
const refreshToken = eachOf('own-refresh-token');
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
  'PATCH /me': { body: { id: eachOf('hunters'), displayName: 'Changed' } },
  'POST /me/password': { body: { password, newPassword: password } },
  'POST /me/email': { body: { email: newEmail, password } },
  'POST /me/email/code': {},
  'POST /me/email/confirmation': { body: { code: 'wrong' }, isRefusedToOwner: true },
};
