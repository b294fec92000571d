import type { Database } from '../../db/database.ts';
import { enqueueJobs, type Job } from '../../jobs/job.ts';
import { composeText } from './compose-text.ts';
import { VISIBLE_CONTENT } from './payloads.ts';
import { PHRASES } from './phrases.ts';

export const mailReminderJob: Job<{ notificationId: string }> = {
  name: 'mail-reminder',
  outsideService: 'mail',
  async run({ db, mailer }, { notificationId }) {
    const recipient = await db
      .selectFrom('notifications')
      .innerJoin('users', 'users.id', 'notifications.userId')
      .crossJoinLateral(VISIBLE_CONTENT)
      .select(['users.email', 'users.language', 'visible.content'])
      .where('notifications.id', '=', notificationId)
      .where('users.suspendedAt', 'is', null)
      .executeTakeFirst();
    if (!recipient) return;
    const { title, body } = composeText(recipient.content, recipient.language);
    const text = `${body}\n\n${PHRASES[recipient.language].mailFooter}`;
    await mailer.sendMail({ to: recipient.email, subject: title, text });
  },
};

/** Queues a mail for each reminder whose user has a confirmed address and no device. */
export async function queueMails(
  db: Database,
  notificationIds: string[],
  runAt: Date,
): Promise<void> {
  if (notificationIds.length === 0) return;
  const payloads = await db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .leftJoin('devices', 'devices.userId', 'users.id')
    .select('notifications.id as notificationId')
    .where('notifications.id', 'in', notificationIds)
    .where('notifications.event', 'in', ['care-reminder', 'breeding-alert'])
    .where('users.emailConfirmedAt', 'is not', null)
    .where('devices.userId', 'is', null)
    .execute();
  await enqueueJobs(db, mailReminderJob, payloads, runAt);
}
