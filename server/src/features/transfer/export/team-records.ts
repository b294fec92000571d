import { isActiveMember, isInvited } from '../../../access/teams.ts';
import type { Caller } from '../../../services.ts';
import type { RecordQueries } from './own-records.ts';

/** The caller's part in teams. Meets are separate, since their view can hide the place. */
export function selectTeamRecords({ db, viewerId }: Caller): RecordQueries {
  const memberships = db
    .selectFrom('teamMembers')
    .innerJoin('teams', 'teams.id', 'teamMembers.teamId')
    .where('teamMembers.userId', '=', viewerId);
  const activeMemberships = memberships.where(isActiveMember(viewerId, 'teams.id'));
  const teamIds = activeMemberships.select('teams.id');

  return {
    teams: activeMemberships.select(['teams.id', 'name', 'adminId', 'createdAt']),
    teamMembers: memberships
      .select(['teamId', 'name as teamName', 'status', 'joinedAt'])
      .where((eb) => eb.or([isActiveMember(viewerId, 'teams.id'), isInvited(viewerId)])),
    meetReplies: db
      .selectFrom('meetReplies')
      .select(['meetId', 'answer'])
      .where('teamId', 'in', teamIds)
      .where('userId', '=', viewerId),
    meetReplyDogs: db
      .selectFrom('meetReplyDogs')
      .select(['meetId', 'dogId'])
      .where('teamId', 'in', teamIds)
      .where('userId', '=', viewerId),
    // An owner keeps the date and the score even of an outing that they can no longer see.
    scoresFromTeammates: db
      .selectFrom('dogs')
      .innerJoin('outingDogs', 'outingDogs.dogId', 'dogs.id')
      .innerJoin('outings', 'outings.id', 'outingDogs.outingId')
      .select(['dogId', 'outings.date', 'score'])
      .where('dogs.ownerId', '=', viewerId)
      .where('outings.authorId', '<>', viewerId)
      .where('outings.status', '<>', 'draft')
      .orderBy('outings.date'),
  };
}
