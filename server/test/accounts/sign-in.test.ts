import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpTestApi } from '../support/test-api.ts';

const api = setUpTestApi();
const password = 'chêne et hêtre';

const createEmail = () => `${randomUUID()}@example.org`;
const signUp = (body: object) =>
  api.anonymous.post('/auth/sign-up', { email: createEmail(), password, ...body });
const signIn = (body: object) => api.anonymous.post('/auth/sign-in', body);

test('sign-up opens a session on an account that still needs onboarding', async () => {
  const { body: tokens } = await signUp({ timeZone: 'America/Martinique', language: 'en' });

  expect(await api.createClient(tokens.accessToken).ok.get('/me')).toMatchObject({
    handle: null,
    emailConfirmed: false,
    timeZone: 'America/Martinique',
    language: 'en',
  });
});

test('the password is stored as an argon2id hash', async () => {
  const email = createEmail();
  await signUp({ email });

  const user = await api.db
    .selectFrom('users')
    .select('passwordHash')
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
});

test('an address ignores case and stray spaces', async () => {
  await signUp({ email: ' Piqueur@Example.org ' });

  expect((await signIn({ email: 'PIQUEUR@example.ORG', password })).status).toBe(200);
});

test('a password matches whichever way its accents are encoded', async () => {
  const email = createEmail();
  await signUp({ email });

  expect((await signIn({ email, password: password.normalize('NFD') })).status).toBe(200);
});

test('an address has one account', async () => {
  const { email } = await api.createUser();

  expect(await signUp({ email })).toMatchObject({ status: 409, body: { code: 'email_taken' } });
});

test.each(['nobody', 'a@b', 'a@example.org,b@example.org', 'a@example.org\r\nBcc: b@example.org'])(
  '%j is refused as an address',
  async (email) => {
    expect((await signUp({ email })).body.fields).toEqual({ email: { code: 'invalid_email' } });
  },
);

test('a short password is refused with the limit, and is not echoed', async () => {
  const { body } = await signUp({ password: 'sanglier' });

  expect(body).toEqual({
    code: 'validation_failed',
    message: 'Invalid input. password: too_short (limit 10).',
    fields: { password: { code: 'too_short', limit: 10 } },
  });
});

test('a wrong password and an unknown address get the same response', async () => {
  const { email } = await api.createUser();

  const wrongPassword = await signIn({ email, password });
  const unknownAddress = await signIn({ email: createEmail(), password });

  expect(wrongPassword.status).toBe(401);
  expect(unknownAddress).toMatchObject({ status: 401, body: wrongPassword.body });
});

test('a handle ignores case, stray spaces and a leading @', async () => {
  await api.createUser({ handle: 'rallye.bois' });
  const other = await api.createUser();

  expect(await other.patch('/me', { handle: ' @Rallye.Bois ' })).toMatchObject({
    status: 409,
    body: { fields: { handle: { code: 'handle_taken' } } },
  });
});

test('a profile update cannot set the address or confirm it', async () => {
  const user = await api.createUser();

  const account = await user.ok.patch('/me', {
    email: 'other@example.org',
    emailConfirmedAt: '2027-01-01',
  });

  expect(account).toMatchObject({ email: user.email, emailConfirmed: false });
});
