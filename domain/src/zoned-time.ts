import { TZDate } from '@date-fns/tz';
import { type Day, toLocalDate } from './calendar.ts';
import { parseTime } from './clock-time.ts';

/**
 * Returns the instant at which clocks in `timeZone` show `time` (`HH:MM`) on `day`.
 * For the server only: `@date-fns/tz` needs Intl options that Hermes lacks.
 */
export function toInstant(day: Day, time: string, timeZone: string): Date {
  const date = toLocalDate(day);
  const { hours, minutes } = parseTime(time);
  const zonedDate = new TZDate(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    hours,
    minutes,
    timeZone,
  );
  return new Date(zonedDate.getTime());
}
