import { expect, test, vi } from 'vitest';
import { setUpTestApi } from '../support/test-api.ts';

const api = setUpTestApi();
const newPassword = 'a brand new password';

async function receiveCode(email: string) {
  await api.runJobs();
  return api.mailer.getLastCode(email);
}

async function requestReset() {
  const user = await api.createUser();
  await api.anonymous.ok.post('/auth/password-reset/code', { email: user.email });
  const submitCode = (code?: string) =>
    api.anonymous.post('/auth/password-reset', { email: user.email, code, newPassword });
  return { user, submitCode, code: await receiveCode(user.email) };
}

test('the code mailed at sign-up confirms the address', async () => {
  const email = 'new@example.org';
  const { accessToken } = await api.anonymous.ok.post('/auth/sign-up', {
    email,
    password: newPassword,
  });

  const account = await api
    .createClient(accessToken)
    .ok.post('/me/email/confirmation', { code: await receiveCode(email) });

  expect(account.emailConfirmed).toBe(true);
});

test("a code is mailed in the user's language", async () => {
  const user = await api.createUser({ language: 'fr' });

  await user.ok.post('/me/email/code');
  await api.runJobs();

  expect(api.mailer.getMailsTo(user.email)).toMatchObject([{ subject: 'Confirmez votre adresse' }]);
});

test('a reset code replaces the password', async () => {
  const { user, code, submitCode } = await requestReset();

  await submitCode(code);

  expect(
    (await api.anonymous.post('/auth/sign-in', { email: user.email, password: newPassword }))
      .status,
  ).toBe(200);
});

test('a reset ends the existing sessions', async () => {
  const { user, code, submitCode } = await requestReset();

  await submitCode(code);

  expect((await user.get('/me')).status).toBe(401);
});

test('a code works once, even when submitted concurrently', async () => {
  const { code, submitCode } = await requestReset();

  const responses = await Promise.all([submitCode(code), submitCode(code), submitCode(code)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

test('a code expires after 15 minutes', async () => {
  const { code, submitCode } = await requestReset();
  api.clock.advanceMinutes(15);

  expect((await submitCode(code)).body.code).toBe('invalid_code');
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong attempts the right code gets %i', async (attemptCount, expectedStatus) => {
  const { code, submitCode } = await requestReset();
  await Promise.all(Array.from({ length: attemptCount }, () => submitCode('wrong')));

  expect((await submitCode(code)).status).toBe(expectedStatus);
});

test('a code is stored hashed', async () => {
  const { user, code } = await requestReset();

  const { codeHash } = await api.db
    .selectFrom('verificationCodes')
    .select('codeHash')
    .where('userId', '=', user.id)
    .executeTakeFirstOrThrow();

  expect(codeHash).toHaveLength(43);
  expect(codeHash).not.toContain(code);
});

test('a code is still delivered after the mail server fails', async () => {
  vi.spyOn(api.mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP connection refused'));
  const { user, code, submitCode } = await requestReset();
  expect(code).toBeUndefined();

  expect((await submitCode(await receiveCode(user.email))).status).toBe(200);
});

test('a reset for an unknown address succeeds and mails nothing', async () => {
  await api.anonymous.ok.post('/auth/password-reset/code', { email: 'unknown@example.org' });

  expect(await receiveCode('unknown@example.org')).toBeUndefined();
});

test('the address changes only once the code sent to the new one is entered', async () => {
  const user = await api.createUser();
  const email = 'moved@example.org';

  await user.ok.post('/me/email', { email, password: user.password });
  expect((await user.ok.get('/me')).email).toBe(user.email);

  await user.ok.post('/me/email/confirmation', { code: await receiveCode(email) });
  expect(await user.ok.get('/me')).toMatchObject({ email, emailConfirmed: true });
});

test('changing the address needs the password', async () => {
  const user = await api.createUser();

  expect(
    (await user.post('/me/email', { email: 'other@example.org', password: 'wrong' })).status,
  ).toBe(403);
});

test("the address cannot change to another account's", async () => {
  const [user, other] = await Promise.all([api.createUser(), api.createUser()]);
  await user.ok.post('/me/email', { email: other.email, password: user.password });

  const response = await user.post('/me/email/confirmation', {
    code: await receiveCode(other.email),
  });

  expect(response.body.code).toBe('email_taken');
});
