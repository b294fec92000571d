import type { FieldErrors } from '@kennel/domain/errors';
import { findBestDogId } from '@kennel/domain/outings/best-dog';
import type { OutingContent } from '@kennel/domain/outings/content';
import { getSeason } from '@kennel/domain/season';
import { canSeeDog } from '../../access/dogs.ts';
import { canSelectDog } from '../../access/outings.ts';
import { isActiveMember, lockTeam } from '../../access/teams.ts';
import { ApiError, createFieldError } from '../../http/api-error.ts';
import type { Caller } from '../../services.ts';

async function canSignAsTeam({ db, viewerId }: Caller, teamId: string): Promise<boolean> {
  const team = await db
    .selectFrom('teams')
    .select('id')
    .where('id', '=', teamId)
    .where(isActiveMember(viewerId, 'teams.id'))
    .forKeyShare()
    .executeTakeFirst();
  return team !== undefined;
}

async function findSelectableDogIds(
  { db, viewerId }: Caller,
  { dogs, teamId }: OutingContent,
): Promise<string[]> {
  if (dogs.length === 0) return [];
  const dogIds = dogs.map((dog) => dog.dogId);
  const rows = await db
    .selectFrom('dogs')
    .select('id')
    .where('id', 'in', dogIds)
    .where(canSelectDog(viewerId, teamId))
    .execute();
  return rows.map((row) => row.id);
}

/**
 * Rejects a team or dogs that the caller may not add, listing all of them in `fields` so that a
 * draft can be corrected in one step. Whatever `previous` already holds is accepted.
 */
export async function requireParticipants(
  caller: Caller,
  content: OutingContent,
  previous: Pick<OutingContent, 'teamId' | 'dogs'>,
): Promise<void> {
  const fields: FieldErrors = {};
  const { teamId } = content;
  if (teamId !== null && teamId !== previous.teamId && !(await canSignAsTeam(caller, teamId))) {
    fields.teamId = { code: 'team_unavailable' };
  }

  const allowedDogIds = new Set([
    ...previous.dogs.map((dog) => dog.dogId),
    ...(await findSelectableDogIds(caller, content)),
  ]);
  for (const [index, { dogId }] of content.dogs.entries()) {
    if (!allowedDogIds.has(dogId)) fields[`dogs.${index}.dogId`] = { code: 'dog_unavailable' };
  }

  const [firstError] = Object.values(fields);
  if (!firstError) return;
  const message = `Not available to the author: ${Object.keys(fields).join(', ')}.`;
  throw new ApiError(422, firstError.code, message, { fields });
}

/**
 * For the first save of a draft converted from a meet of `meetTeamId`. Shares, membership and admin
 * may all have changed since, and a new admin can convert the meet again.
 */
export async function requireReportParticipants(
  caller: Caller,
  content: OutingContent,
  meetTeamId: string | null,
): Promise<void> {
  await requireParticipants(caller, content, { teamId: null, dogs: [] });
  if (meetTeamId === null || content.teamId !== meetTeamId) return;
  const { adminId } = await lockTeam(caller.db, caller.viewerId, meetTeamId, 'member');
  if (adminId !== caller.viewerId) {
    throw createFieldError(
      422,
      'teamId',
      'admin_changed',
      'The author is no longer the admin of teamId.',
    );
  }
}

export async function computeBestDogId(
  { db, viewerId }: Caller,
  { dogs, date }: OutingContent,
): Promise<string | null> {
  if (dogs.length === 0) return null;
  const dogIds = dogs.map((dog) => dog.dogId);
  const ratings = await db
    .selectFrom('aptitudeRatings')
    .innerJoin('dogs', 'dogs.id', 'aptitudeRatings.dogId')
    .select(['dogId', 'stamina'])
    .where('dogId', 'in', dogIds)
    .where('season', '=', getSeason(date))
    // A tie must not reveal the rating of a dog that is no longer shared.
    .where(canSeeDog(viewerId))
    .execute();
  const staminaByDogId = new Map(ratings.map(({ dogId, stamina }) => [dogId, stamina]));
  return findBestDogId(dogs, (dogId) => staminaByDogId.get(dogId));
}
