import type { Day } from '@kennel/domain/calendar';
import { expressionBuilder } from 'kysely';
import type { BreedingAlertKind, DB } from '../../db/schema.ts';
import type { Caller } from '../../services.ts';

type ReminderSubject =
  { event: 'care-reminder'; careEntryId: string } | { event: 'breeding-alert'; dogId: string };

interface ReminderKey {
  dueOn: Day;
  alertKind?: BreedingAlertKind;
}

/**
 * An announced reminder keeps its row, so that it is never announced twice. So does an unchanged
 * one, which may await a late run. A new reminder that is already overdue is never announced.
 */
async function replaceReminders(
  { db, viewerId, today }: Caller,
  subject: ReminderSubject,
  keys: ReminderKey[],
): Promise<void> {
  const eb = expressionBuilder<DB, 'reminders'>();
  const isObsolete = eb.not(eb.or(keys.map((key) => eb.and(key)))).$castTo<boolean>();
  await db
    .deleteFrom('reminders')
    .where(eb.and(subject))
    .where('notificationId', 'is', null)
    .where(isObsolete)
    .execute();
  await db
    .updateTable('reminders')
    .set({ isWithdrawn: isObsolete })
    .where(eb.and(subject))
    .execute();

  const upcomingKeys = keys.filter((key) => key.dueOn >= today);
  if (upcomingKeys.length === 0) return;
  await db
    .insertInto('reminders')
    .values(upcomingKeys.map((key) => ({ ...subject, ...key, ownerId: viewerId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** `alerts` is every alert of the dog, past ones included. */
export function scheduleBreedingAlerts(
  caller: Caller,
  dogId: string,
  alerts: { kind: BreedingAlertKind; date: Day }[],
): Promise<void> {
  const keys = alerts.map(({ kind, date }) => ({ alertKind: kind, dueOn: date }));
  return replaceReminders(caller, { event: 'breeding-alert', dogId }, keys);
}

/** A null `dueOn` cancels the reminder. */
export function scheduleCareReminder(
  caller: Caller,
  careEntryId: string,
  dueOn: Day | null,
): Promise<void> {
  return replaceReminders(
    caller,
    { event: 'care-reminder', careEntryId },
    dueOn ? [{ dueOn }] : [],
  );
}
