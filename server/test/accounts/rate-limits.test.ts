import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpTestApi } from '../support/test-api.ts';

const AUTH_REQUESTS_PER_HOUR = 12;
const api = setUpTestApi({
  settings: { authRequestsPerHour: AUTH_REQUESTS_PER_HOUR, trustedProxyCount: 1 },
});

async function postFrom(forwardedFor: string, path: string, body: object) {
  const response = await fetch(`${api.origin}/api/v1/auth/${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': forwardedFor },
    body: JSON.stringify(body),
  });
  return response.status;
}

function repeatRequest(count: number, send: (index: number) => Promise<number>) {
  return Promise.all(Array.from({ length: count }, (_, index) => send(index)));
}

const createCredentials = () => ({ email: `${randomUUID()}@example.org`, password: randomUUID() });

test('ten wrong passwords block sign-in from that IP address only', async () => {
  const { email, password } = await api.createUser();
  await repeatRequest(10, () => postFrom('192.0.2.1', 'sign-in', { email, password: 'wrong' }));

  expect(await postFrom('192.0.2.1', 'sign-in', { email, password })).toBe(429);
  expect(await postFrom('192.0.2.2', 'sign-in', { email, password })).toBe(200);
});

test.each([
  ['the addresses of one IPv6 /64 share', (index) => `2001:db8::${index}`, 429],
  ['IPv6 /64 networks do not share', (index) => `2001:db8:1:${index}::1`, 200],
  ['IPv4-mapped addresses do not share', (index) => `::ffff:192.0.2.${100 + index}`, 200],
])('%s a sign-in limit', async (_name, getAddress, expectedStatus) => {
  const { email, password } = await api.createUser();
  await repeatRequest(10, (index) =>
    postFrom(getAddress(index), 'sign-in', { email, password: 'wrong' }),
  );

  expect(await postFrom(getAddress(10), 'sign-in', { email, password })).toBe(expectedStatus);
});

test('sign-ups are limited per IP address, whatever the client prepends to X-Forwarded-For', async () => {
  const statuses = await repeatRequest(AUTH_REQUESTS_PER_HOUR + 1, (index) =>
    postFrom(`198.51.100.${index}, 192.0.2.3`, 'sign-up', createCredentials()),
  );

  expect(statuses.filter((status) => status !== 200)).toEqual([429]);
});

test('reset codes are limited per e-mail address', async () => {
  const { email } = await api.createUser();

  const statuses = await repeatRequest(6, (index) =>
    postFrom(`203.0.113.${index}`, 'password-reset/code', { email }),
  );

  expect(statuses.filter((status) => status !== 204)).toEqual([429]);
});
