import { randomUUID } from 'node:crypto';
import type { NotificationView } from '@kennel/domain/notifications/views';
import { announceRemindersJob } from '../../src/features/notifications/announce-reminders.ts';
import type { ApiClient } from './api-client.ts';
import type { TestApi } from './test-api.ts';

export async function registerDevice(
  client: ApiClient,
  pushToken = `ExponentPushToken[${randomUUID()}]`,
) {
  await client.ok.put('/me/device', { pushToken });
  return pushToken;
}

/** Moves the clock to `instant`, runs the five-minute job and delivers what is then due. */
export async function runReminderJob(api: TestApi, instant: string | Date = api.clock.now()) {
  api.clock.setTime(instant);
  await announceRemindersJob.run(api.services, {});
  await api.runJobs();
}

export async function listInbox(client: ApiClient): Promise<NotificationView[]> {
  return (await client.ok.get('/notifications')).items;
}

export async function confirmEmail({ db, clock }: TestApi, user: { id: string }) {
  await db
    .updateTable('users')
    .set({ emailConfirmedAt: clock.now() })
    .where('id', '=', user.id)
    .execute();
}
