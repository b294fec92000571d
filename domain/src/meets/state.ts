import type { Day } from '../calendar.ts';
import type { MeetSummary } from './views.ts';

/** Whether the meet is planned and its day is not over. */
export function isUpcoming(meet: Pick<MeetSummary, 'status' | 'date'>, today: Day): boolean {
  return meet.status === 'planned' && meet.date >= today;
}

/** Whether the viewer can convert the meet, or has a draft of its report to finish. */
export function isReportDue(meet: MeetSummary, today: Day): boolean {
  const isConvertible = meet.status === 'planned' && meet.date <= today;
  return meet.viewerIsAdmin && (isConvertible || meet.hasDraftReport);
}
