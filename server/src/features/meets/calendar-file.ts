import { addDays, type Day, toLocalDate } from '@kennel/domain/calendar';
import { toCalendarEvent } from '@kennel/domain/meets/calendar-event';
import { createEvent, type DateArray } from 'ics';
import type { Caller } from '../../services.ts';
import { getMeetRow } from './select.ts';
import { toMeetDetails } from './views.ts';

function toDateArray(day: Day): DateArray {
  const date = toLocalDate(day);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()];
}

/** `ics` escapes line feeds but not a lone carriage return, which some readers take as a line end. */
function removeControlCharacters(text: string): string {
  return text.replace(/(?![\n\t])\p{Cc}/gu, '');
}

/** Returns the meet as an iCalendar (RFC 5545) document. */
export async function createCalendarFile(
  { db, viewerId }: Caller,
  meetId: string,
): Promise<string> {
  const row = await getMeetRow(db, viewerId, meetId);
  const meet = toMeetDetails(row);
  const { title, location, notes, day, interval } = toCalendarEvent(meet);

  const { error, value } = createEvent({
    productId: '-//Hunting Dog Kennel Log//Meets//EN',
    uid: meet.id,
    sequence: row.revision,
    status: meet.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
    classification: 'PRIVATE',
    start: interval?.start.getTime() ?? toDateArray(day),
    end: interval?.end.getTime() ?? toDateArray(addDays(day, 1)),
    title: removeControlCharacters(title),
    location: removeControlCharacters(location),
    description: removeControlCharacters(notes),
    geo: meet.lat === null || meet.lon === null ? undefined : { lat: meet.lat, lon: meet.lon },
  });
  if (value === null) throw new Error(`ics rejected meet ${meetId}.`, { cause: error });
  return value;
}
