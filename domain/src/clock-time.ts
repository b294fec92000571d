/** Splits a wall-clock time given as `HH:MM`. */
export function parseTime(time: string): { hours: number; minutes: number } {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return { hours, minutes };
}

export function countMinutesBetween(start: string, end: string): number {
  const from = parseTime(start);
  const to = parseTime(end);
  return (to.hours - from.hours) * 60 + to.minutes - from.minutes;
}
