import type { Day } from '@kennel/domain/calendar';
import type { CareType } from '@kennel/domain/care/care-types';
import type { FollowEvent, MeetEvent, TeamEvent } from '@kennel/domain/notifications/views';
import type { BreedingAlertKind } from './db/schema.ts';

export interface DueCare {
  type: CareType;
  product: string | null;
  /** Empty for the kennel. */
  dogNames: string[];
  date: Day;
}

interface DueBreedingAlert {
  type: BreedingAlertKind;
  dogId: string;
  dogName: string;
  date: Day;
}

/** No payload holds a place, so none can reveal a hidden one. */
export type NotificationContent =
  | { event: 'care-reminder'; payload: DueCare[] }
  | { event: 'breeding-alert'; payload: DueBreedingAlert[] }
  | {
      event: MeetEvent;
      /** `meetId` is null for a meet that was cancelled and then deleted. */
      payload: { meetId: string | null; teamName: string; date: Day; time: string | null };
    }
  | { event: TeamEvent; payload: { teamId: string; teamName: string } }
  | { event: FollowEvent; payload: { actorId: string; actorName: string } }
  | { event: 'like'; payload: { actorName: string; outingId: string; date: Day } }
  | { event: 'comment'; payload: { actorName: string; outingId: string; excerpt: string } };
