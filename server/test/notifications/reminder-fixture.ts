import { beforeEach } from 'vitest';
import { registerDevice } from '../support/notifications.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

export const TODAY = '2027-01-08';
export const TOMORROW = '2027-01-09';
export const TOMORROW_AT_0755 = '2027-01-09T06:55:00Z';
export const TOMORROW_AT_0800 = '2027-01-09T07:00:00Z';

/** Before each test, `owner` becomes a new user in Paris with one device. */
export function setUpOwnerWithDevice() {
  const api = setUpTestApi();
  const owner = {} as TestUser & { pushToken: string };

  beforeEach(async () => {
    const user = await api.createUser();
    Object.assign(owner, user, { pushToken: await registerDevice(user) });
  });

  return { api, owner, getPushes: () => api.notifier.getPushesTo(owner.id) };
}
