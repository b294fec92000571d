import { randomUUID } from 'node:crypto';
import type { CareEntryView, CareReminderView } from '@kennel/domain/care/views';
import type { ApiClient } from './api-client.ts';

/** For the kennel, unless `fields` has `dogIds`. */
export function createCareEntry(user: ApiClient, fields: object = {}): Promise<CareEntryView> {
  return user.ok.put(`/care/${randomUUID()}`, { type: 'deworm', doneOn: '2026-10-08', ...fields });
}

export function updateCareEntry(
  user: ApiClient,
  entry: CareEntryView,
  changes: object,
): Promise<CareEntryView> {
  return user.ok.put(`/care/${entry.id}`, { type: entry.type, doneOn: entry.doneOn, ...changes });
}

export async function listReminders(user: ApiClient): Promise<CareReminderView[]> {
  return (await user.ok.get('/care-reminders')).items;
}
