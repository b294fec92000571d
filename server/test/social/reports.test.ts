import { beforeEach, expect, test } from 'vitest';
import { createOuting } from '../support/outings.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const api = setUpTestApi();
let author: TestUser;
let reporter: TestUser;

beforeEach(async () => {
  await api.db.deleteFrom('reports').execute();
  [author, reporter] = await Promise.all([api.createUser(), api.createUser()]);
});

function sendReport(subject: string, subjectId: string) {
  return reporter.post('/reports', { subject, subjectId, reason: 'spam' });
}

test('a report sent twice is stored once', async () => {
  await sendReport('hunter', author.id);

  expect((await sendReport('hunter', author.id)).status).toBe(204);
  expect(await api.db.selectFrom('reports').selectAll().execute()).toHaveLength(1);
});

test('the operator is mailed the number of open reports', async () => {
  await sendReport('hunter', author.id);
  await api.runJobs();

  const mails = api.mailer.getMailsTo(api.services.settings.contactEmail);
  expect(mails).toMatchObject([{ subject: 'Open reports: 1' }]);
});

test('an outing that the reporter cannot see cannot be reported', async () => {
  const outing = await createOuting(author, { visibility: 'followers' });

  expect((await sendReport('outing', outing.id)).status).toBe(404);
});

test('reporting oneself is refused', async () => {
  expect((await sendReport('hunter', reporter.id)).status).toBe(400);
});

test('a 21st report in a day is refused', async () => {
  await Promise.all(Array.from({ length: 20 }, () => sendReport('hunter', author.id)));

  expect((await sendReport('hunter', author.id)).status).toBe(429);
});

test('the acceptance of the community rules is stored with the account', async () => {
  expect((await author.ok.get('/me')).rulesAccepted).toBe(false);
  await author.ok.put('/me/rules-acceptance');

  expect((await author.ok.get('/me')).rulesAccepted).toBe(true);
});
