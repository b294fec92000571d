import { max } from 'date-fns/max';
import { type Day, getToday } from '../calendar.ts';
import { toInstant } from '../zoned-time.ts';

const GATHER_TIME = '07:55';
const SEND_TIME = '08:00';

export interface MorningRun {
  /** Reminders due on or before this day are announced. */
  today: Day;
  sendAt: Date;
}

/** Returns null before 07:55 in `timeZone`. After 08:00, `sendAt` is `now`. */
export function getMorningRun(now: Date, timeZone: string): MorningRun | null {
  const today = getToday(now, timeZone);
  if (now < toInstant(today, GATHER_TIME, timeZone)) return null;
  return { today, sendAt: max([now, toInstant(today, SEND_TIME, timeZone)]) };
}
