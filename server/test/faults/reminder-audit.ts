import { sql } from 'kysely';
import type { Database } from '../../src/db/database.ts';

/** Records the reminders of each push job as it is queued, since a completed job leaves no row. */
export async function startReminderAudit(db: Database) {
  await sql`
    create table queued_reminders (care_entry_id uuid, notification_id uuid);

    create function record_queued_reminders() returns trigger language plpgsql as $$ begin
      insert into queued_reminders
      select care_entry_id, notification_id
      from json_array_elements(new.payload -> 'deliveries') as delivery
      join reminders on notification_id = (delivery ->> 'notificationId')::uuid;
      return null;
    end $$;

    create trigger record_queued_reminders after insert on graphile_worker._private_jobs
    for each row when (new.payload ->> 'followUpCount' = '0')
    execute function record_queued_reminders()`.execute(db);
}

export async function listQueuedReminders(db: Database) {
  const query = sql<{ careEntryId: string; notificationId: string }>`table queued_reminders`;
  return (await query.execute(db)).rows;
}
