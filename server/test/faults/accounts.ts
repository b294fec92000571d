import { randomUUID } from 'node:crypto';
import { createApiClient } from '../support/api-client.ts';
import { findNoonTimeZone } from '../support/noon-time-zone.ts';

async function authenticate(getOrigin: () => string, path: string, credentials: object) {
  const { accessToken } = await createApiClient(getOrigin).ok.post(path, credentials);
  return createApiClient(getOrigin, () => accessToken);
}

export function signUp(getOrigin: () => string) {
  return authenticate(getOrigin, '/auth/sign-up', {
    email: `${randomUUID()}@example.org`,
    password: randomUUID(),
    timeZone: findNoonTimeZone(),
  });
}

export function signIn(origin: string, { email, password }: { email: string; password: string }) {
  return authenticate(() => origin, '/auth/sign-in', { email, password });
}
