import { type RawBuilder, type Selectable, sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Outings } from '../db/schema.ts';
import { createNotFoundError } from '../http/api-error.ts';
import { isActiveMember } from './teams.ts';
import {
  canSeeHunter,
  isApprovedFollower,
  isBlocked,
  isSuspended,
  type ViewerId,
} from './users.ts';

/** Who sees a row of `outings`. Every query that returns an outing or a part of one uses it. */
export function canSeeOuting(viewerId: ViewerId): RawBuilder<boolean> {
  const isPublishedToViewer = sql`(outings.visibility = 'public'
    or (outings.visibility = 'followers' and ${isApprovedFollower(viewerId, 'outings.authorId')}))`;
  // A block does not hide an outing signed by a team that both users are in.
  const isInAudience = sql`((${isPublishedToViewer} and not ${isBlocked(viewerId, 'outings.authorId')})
    or ${isActiveMember(viewerId, 'outings.teamId')})`;
  const isModerated = sql`(outings.taken_down_at is not null or ${isSuspended('outings.authorId')})`;

  return sql<boolean>`(outings.author_id = ${viewerId}
    or (outings.status <> 'draft' and ${isInAudience} and not ${isModerated}))`;
}

/** Among those who see a row of `outings`, who may have its place or its bag in a total. */
export function canSeeOutingPart(viewerId: string, part: 'place' | 'bag'): RawBuilder<boolean> {
  return sql<boolean>`(outings.author_id = ${viewerId} or not ${sql.ref(`outings.hide_${part}`)})`;
}

/** Who may like and comment on a row of `outings`. */
export function canReactToOuting(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`(${canSeeOuting(viewerId)} and not ${isBlocked(viewerId, 'outings.authorId')})`;
}

const OUTING_PERMISSIONS = {
  see: canSeeOuting,
  react: canReactToOuting,
  edit: (viewerId) => sql`outings.author_id = ${viewerId}`,
} satisfies Record<string, (viewerId: string) => RawBuilder<boolean>>;

export function requireOuting(
  db: Database,
  viewerId: string,
  outingId: string,
  permission: keyof typeof OUTING_PERMISSIONS,
): Promise<Selectable<Outings>> {
  return db
    .selectFrom('outings')
    .selectAll()
    .where('id', '=', outingId)
    .where(OUTING_PERMISSIONS[permission](viewerId))
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Who may add a row of `dogs` to an outing signed by `teamId`. */
export function canSelectDog(viewerId: string, teamId: string | null): RawBuilder<boolean> {
  return sql<boolean>`(dogs.owner_id = ${viewerId} or exists (
    select from team_dog_shares share
    where share.team_id = ${teamId} and share.dog_id = dogs.id
      and ${isActiveMember(viewerId, 'share.teamId')}))`;
}

/**
 * How a dog appears in an outing, for a query on `outings` that left-joins `dogs`.
 * Name, breed and photo may leave the server only when this is `named`.
 */
export function getOutingDogDisplay(
  viewerId: string,
): RawBuilder<'named' | 'teammate' | 'former' | 'deleted'> {
  return sql`case
    when dogs.id is null then 'deleted'
    when dogs.owner_id in (${viewerId}, outings.author_id) then 'named'
    when not exists (
      select from team_dog_shares share where share.team_id = outings.team_id and share.dog_id = dogs.id
    ) then 'former'
    when ${isActiveMember(viewerId, 'outings.teamId')} then 'named'
    when (select owner.allows_dog_naming from users owner where owner.id = dogs.owner_id)
      and ${canSeeHunter(viewerId, 'dogs.ownerId')} then 'named'
    else 'teammate' end`;
}

/** True when `viewerId` sees a row of `outings`, and a row of `dogs` by name in it. */
export function canSeeDogInOuting(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`(${canSeeOuting(viewerId)} and ${getOutingDogDisplay(viewerId)} = 'named')`;
}
