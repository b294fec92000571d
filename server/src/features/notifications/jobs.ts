import { subDays } from 'date-fns/subDays';
import type { Job } from '../../jobs/job.ts';
import { announceRemindersJob } from './announce-reminders.ts';
import { mailReminderJob } from './mail-delivery.ts';
import { checkReceiptsJob, sendPushesJob } from './push-delivery.ts';

const RETENTION_DAYS = 90;
const ROWS_PER_DELETE = 5_000;

export const deleteOldNotificationsJob: Job = {
  name: 'delete-old-notifications',
  schedule: '43 2 * * *',
  async run({ db, clock }) {
    const oldIds = db
      .selectFrom('notifications')
      .select('id')
      .where('sentAt', '<', subDays(clock.now(), RETENTION_DAYS))
      .limit(ROWS_PER_DELETE);
    const deletion = db.deleteFrom('notifications').where('id', 'in', oldIds);
    let deletedCount: bigint;
    do {
      deletedCount = (await deletion.executeTakeFirst()).numDeletedRows;
    } while (deletedCount > 0);
  },
};

export const notificationJobs: Job[] = [
  announceRemindersJob,
  sendPushesJob,
  checkReceiptsJob,
  mailReminderJob,
  deleteOldNotificationsJob,
];
