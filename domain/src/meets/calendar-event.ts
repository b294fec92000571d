import { addHours } from 'date-fns/addHours';
import type { Day } from '../calendar.ts';
import type { MeetView } from './views.ts';

// A meet has no end time, but a calendar event needs one.
const EVENT_DURATION_HOURS = 4;

export interface CalendarEvent {
  title: string;
  location: string;
  notes: string;
  day: Day;
  /** Null for an all-day event. */
  interval: { start: Date; end: Date } | null;
}

type EventSource = Pick<
  MeetView,
  'teamName' | 'placeName' | 'commune' | 'department' | 'note' | 'date' | 'startsAt'
>;

export function toCalendarEvent(meet: EventSource): CalendarEvent {
  const start = meet.startsAt ? new Date(meet.startsAt) : null;
  const place = [meet.placeName, meet.commune].filter(Boolean).join(', ');
  return {
    title: [meet.teamName, meet.placeName].filter(Boolean).join(' – '),
    location: meet.department ? `${place} (${meet.department})` : place,
    notes: meet.note ?? '',
    day: meet.date,
    interval: start && { start, end: addHours(start, EVENT_DURATION_HOURS) },
  };
}
