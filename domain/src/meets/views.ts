import type { UserSummary } from '../accounts/views.ts';
import type { Day } from '../calendar.ts';
import type { MeetAnswer } from './schemas.ts';

/** Every field is null when the meet's outing hides its place. */
export interface MeetPlaceView {
  placeName: string | null;
  commune: string | null;
  department: string | null;
  lat: number | null;
  lon: number | null;
  note: string | null;
}

export interface MeetSummary extends MeetPlaceView {
  id: string;
  teamId: string;
  status: 'planned' | 'converted' | 'cancelled';
  date: Day;
  time: string | null;
  /** The report, if the viewer can open it. */
  outingId: string | null;
  /** True from the conversion until the admin saves the outing. */
  hasDraftReport: boolean;
  viewerIsAdmin: boolean;
  viewerAnswer: MeetAnswer | null;
  /** The counts of "yes" replies and of their dogs. */
  hunterCount: number;
  dogCount: number;
}

export interface RollEntry {
  user: UserSummary;
  answer: MeetAnswer | null;
  dogs: { id: string; name: string }[];
}

export interface MeetView extends MeetSummary {
  teamName: string;
  /** `date` and `time` as an ISO instant, or null for a meet with no time. */
  startsAt: string | null;
  /** Whether the viewer may change, cancel or delete the meet. */
  viewerCanManage: boolean;
  /** Every member of the team. */
  roll: RollEntry[];
  /** The viewer's dogs that a first reply starts from. */
  usualDogIds: string[];
}
