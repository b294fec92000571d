import { type RawBuilder, sql } from 'kysely';
import { canSeeDog } from './dogs.ts';
import { canSeeDogInOuting, canSeeOuting } from './outings.ts';

/** Who sees a row of `media`. A certificate is its owner's alone. */
export function canSeeMedia(viewerId: string): RawBuilder<boolean> {
  const isOfVisibleOuting = sql`exists (
    select from outings where outings.id = media.outing_id and ${canSeeOuting(viewerId)})`;
  const isDogNamedInOuting = sql`exists (
    select from outing_dogs join outings on outings.id = outing_dogs.outing_id
    where outing_dogs.dog_id = dogs.id and ${canSeeDogInOuting(viewerId)})`;
  const isPhotoOfNamedDog = sql`(media.kind = 'photo' and exists (
    select from dogs
    where dogs.id = media.dog_id and (${canSeeDog(viewerId)} or ${isDogNamedInOuting})))`;

  return sql<boolean>`(media.is_ready
    and (media.owner_id = ${viewerId} or ${isOfVisibleOuting} or ${isPhotoOfNamedDog}))`;
}
