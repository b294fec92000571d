import { addMonths, getToday } from '@kennel/domain/calendar';
import { announceRemindersJob } from '../server/src/features/notifications/announce-reminders.ts';
import { createCareEntry, listReminders } from '../server/test/support/care.ts';
import { createDog } from '../server/test/support/dogs.ts';
import { findNoonTimeZone } from '../server/test/support/noon-time-zone.ts';
import { signIn } from './support/actions.ts';
import { pressButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { startInputCounter } from './support/input-counter.ts';

const timeZone = findNoonTimeZone();
const today = getToday(new Date(), timeZone);

test.use({ timezoneId: timeZone });

test('worming 70 hounds takes at most 8 taps', async ({ page, createUser }) => {
  const user = await createUser({ timeZone });
  await Promise.all(Array.from({ length: 70 }, () => createDog(user)));
  await signIn(page, user);
  const counter = await startInputCounter(page);

  await page.getByRole('tab', { name: 'Care' }).click();
  await page.getByRole('button', { name: 'Log care' }).click();
  await page.getByRole('checkbox', { name: /^All/ }).click();
  await page.getByRole('radio', { name: '+3 months' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /Dewormer All 70 dogs/ })).toBeVisible();
  expect(await counter.getCounts()).toEqual({ tapCount: 5, keyboardInputCount: 0 });
});

test('a reminder leads from the inbox to Care, where two taps log it again', async ({
  page,
  createUser,
  server,
}) => {
  const user = await createUser({ timeZone });
  const doneOn = addMonths(today, -2);
  const { id } = await createCareEntry(user, {
    type: 'food',
    doneOn,
    nextOn: addMonths(doneOn, 1),
  });
  await user.ok.put(`/care/${id}/reminder`, { dueOn: today });
  await announceRemindersJob.run(server.services, {});
  await signIn(page, user, '/care');
  await page.getByRole('radio', { name: 'By dog' }).click();
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await pressButton(page, /Food: kennel/);

  await page.getByRole('button', { name: 'Done: Food' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Later' })).toBeVisible();
  expect(await listReminders(user)).toMatchObject([{ doneOn: today, nextOn: addMonths(today, 1) }]);
});

test('Enter moves to the next field, even one that appeared later', async ({ page, user }) => {
  await signIn(page, user, '/care/new');
  await page.getByRole('radio', { name: 'Food' }).click();

  await page.getByRole('textbox', { name: 'Quantity' }).press('Enter');

  await expect(page.getByRole('textbox', { name: 'Product' })).toBeFocused();
});
