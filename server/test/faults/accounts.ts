import { randomUUID } from 'node:crypto';
import { createApiClient } from '../support/api-client.ts';

/** The compiled server reads the real clock. In this zone, reminders are due and midnight is far. */
export function findNoonTimeZone() {
  const hoursAfterNoon = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursAfterNoon < 0 ? '' : '+'}${hoursAfterNoon}`;
}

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
