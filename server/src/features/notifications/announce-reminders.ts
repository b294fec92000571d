import { addDays, getToday } from '@kennel/domain/calendar';
import { getMorningRun, type MorningRun } from '@kennel/domain/notifications/morning-run';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import { type Database, runInTransaction } from '../../db/database.ts';
import type { Job } from '../../jobs/job.ts';
import { queueMails } from './mail-delivery.ts';
import { FROM_OPEN_TARGETS, IS_DOG_IN_PACK } from './open-targets.ts';
import { queuePushes } from './push-delivery.ts';

const OWNERS_PER_TRANSACTION = 1_000;

const IS_DOG_MUTED = sql`exists (select from breeding_settings where dog_id = dogs.id and is_muted)`;

const IS_OUTSTANDING = sql`case when reminders.dog_id is null
  then (select exists (select ${FROM_OPEN_TARGETS}) from care_entries where care_entries.id = reminders.care_entry_id)
  else (select ${IS_DOG_IN_PACK} and not ${IS_DOG_MUTED} from dogs where dogs.id = reminders.dog_id) end`;

/** Groups the owners of pending reminders by time zone and by their earliest due date. */
async function findOwnerGroups(
  db: Database,
  now: Date,
): Promise<{ timeZone: string; firstDueOn: string; ownerIds: string[] }[]> {
  // No zone is more than a day ahead of UTC.
  const latestToday = addDays(getToday(now, 'UTC'), 1);
  const owners = db
    .selectFrom('reminders')
    .select((eb) => ['ownerId', eb.fn.min('dueOn').as('firstDueOn')])
    .where('notificationId', 'is', null)
    .where('dueOn', '<=', latestToday)
    .groupBy('ownerId');
  return db
    .selectFrom(owners.as('owners'))
    .innerJoin('users', 'users.id', 'owners.ownerId')
    .select(['timeZone', 'firstDueOn', sql<string[]>`json_agg(users.id)`.as('ownerIds')])
    .groupBy(['timeZone', 'firstDueOn'])
    .execute();
}

/**
 * Creates one notification per owner and event, and drops the reminders that no longer apply.
 * A concurrent run waits on the row locks and then finds nothing pending.
 */
async function announceToOwners(
  db: Database,
  ownerIds: string[],
  { today, sendAt }: MorningRun,
): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    with due as (
      select id, owner_id, event, ${IS_OUTSTANDING} as is_outstanding
      from reminders
      where owner_id = any(${ownerIds}) and notification_id is null and due_on <= ${today}
      order by id
      for update
    ), created as (
      insert into notifications (user_id, event, sent_at)
      select distinct owner_id, event, ${sendAt}::timestamptz from due where is_outstanding
      returning id, user_id as owner_id, event
    ), announced as (
      update reminders set notification_id = created.id
      from due join created using (owner_id, event)
      where reminders.id = due.id and due.is_outstanding
    ), dropped as (
      delete from reminders using due where reminders.id = due.id and not due.is_outstanding
    )
    select id from created`.execute(db);
  const notificationIds = rows.map(({ id }) => id);
  await queuePushes(db, notificationIds, sendAt);
  await queueMails(db, notificationIds, sendAt);
}

export const announceRemindersJob: Job = {
  name: 'announce-reminders',
  schedule: '*/5 * * * *',
  async run(services) {
    const now = services.clock.now();
    for (const { timeZone, firstDueOn, ownerIds } of await findOwnerGroups(services.db, now)) {
      // Computed here because PostgreSQL does not know every zone name that Node accepts.
      const morningRun = getMorningRun(now, timeZone);
      if (!morningRun || firstDueOn > morningRun.today) continue;
      for (const batch of chunk(ownerIds, OWNERS_PER_TRANSACTION)) {
        await runInTransaction(services, ({ db }) => announceToOwners(db, batch, morningRun));
      }
    }
  },
};
