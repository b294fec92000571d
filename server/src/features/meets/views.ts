import type { MeetPlaceView, MeetSummary, MeetView, RollEntry } from '@kennel/domain/meets/views';
import { toInstant } from '@kennel/domain/zoned-time';
import type { MeetAnswer } from '../../db/schema.ts';
import { toUserSummary, type UserSummaryRow } from '../accounts/views.ts';
import type { AnnouncedDog } from './announced-dogs.ts';
import type { MeetRow } from './select.ts';

interface RollRow extends UserSummaryRow {
  answer: MeetAnswer | null;
}

/** A note usually says where to gather, so it is hidden with the place. */
function toPlaceView(meet: MeetRow): MeetPlaceView {
  if (meet.report?.hidesPlace) {
    return { placeName: null, commune: null, department: null, lat: null, lon: null, note: null };
  }
  const { placeName, commune, department, lat, lon, note } = meet;
  return { placeName, commune, department, lat, lon, note };
}

export function toMeetSummary(meet: MeetRow): MeetSummary {
  return {
    id: meet.id,
    teamId: meet.teamId,
    status: meet.status,
    date: meet.date,
    time: meet.time,
    ...toPlaceView(meet),
    outingId: meet.report?.isVisible ? meet.outingId : null,
    hasDraftReport: meet.report?.isDraft ?? false,
    viewerIsAdmin: meet.viewerIsAdmin,
    viewerAnswer: meet.viewerAnswer,
    hunterCount: meet.hunterCount,
    dogCount: meet.dogCount,
  };
}

export function toMeetDetails(meet: MeetRow): Omit<MeetView, 'roll' | 'usualDogIds'> {
  return {
    ...toMeetSummary(meet),
    teamName: meet.teamName,
    startsAt: meet.time && toInstant(meet.date, meet.time, meet.timeZone).toISOString(),
    viewerCanManage: meet.viewerCanManage,
  };
}

export function toRollEntry(member: RollRow, announcedDogs: AnnouncedDog[]): RollEntry {
  return {
    user: toUserSummary(member),
    answer: member.answer,
    dogs: announcedDogs
      .filter((dog) => dog.ownerId === member.id)
      .map(({ id, name }) => ({ id, name })),
  };
}
