import { addDays, type Day } from '../calendar.ts';

type Urgency = 'overdue' | 'thisWeek' | 'later';

/** "This week" is today and the six days after it. */
export function getUrgency(dueOn: Day, today: Day): Urgency {
  if (dueOn < today) return 'overdue';
  return dueOn <= addDays(today, 6) ? 'thisWeek' : 'later';
}
