import { randomUUID } from 'node:crypto';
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
