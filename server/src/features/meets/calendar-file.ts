import { addDays, type Day, toLocalDate } from '@kennel/domain/calendar';
import { toCalendarEvent } from '@kennel/domain/meets/calendar-event';
import { createEvent, type DateArray } from 'ics';
import type { Caller } from '../../services.ts';
import { hasEstimatedPosition } from '../places/estimated-position.ts';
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
export async function createCalendarFile(caller: Caller, meetId: string): Promise<string> {
  const row = await getMeetRow(caller.db, caller.viewerId, meetId);
  const meet = toMeetDetails(row);
  const { title, location, notes, day, interval } = toCalendarEvent(meet);
  const { lat, lon } = meet;
  // A calendar gives directions to `geo`, and an estimate can be kilometres from the commune.
  const isEstimated = await hasEstimatedPosition(caller, meet);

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
    geo: lat === null || lon === null || isEstimated ? undefined : { lat, lon },
  });
  if (value === null) throw new Error(`ics rejected meet ${meetId}.`, { cause: error });
  return value;
}
