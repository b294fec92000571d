import { APTITUDES } from '@kennel/domain/dogs/aptitudes';
import type { RatingsInput } from '@kennel/domain/dogs/schemas';
import type { SeasonRatingsView } from '@kennel/domain/dogs/views';
import type { Page } from '@kennel/domain/paging';
import { getSeason } from '@kennel/domain/season';
import { requireDog } from '../../access/dogs.ts';
import { createValidationError } from '../../http/api-error.ts';
import { createSinglePage } from '../../http/paging.ts';
import type { Caller } from '../../services.ts';
import { toSeasonRatingsView } from './views.ts';

/** Newest season first. The seasons that can be rated fit one page. */
export async function listRatings(
  { db, viewerId }: Caller,
  dogId: string,
): Promise<Page<SeasonRatingsView>> {
  await requireDog(db, viewerId, dogId, 'see');
  const rows = await db
    .selectFrom('aptitudeRatings')
    .selectAll()
    .where('dogId', '=', dogId)
    .orderBy('season', 'desc')
    .execute();
  return createSinglePage(rows.map(toSeasonRatingsView));
}

/** A season whose last rating is cleared leaves the history. */
export async function saveRatings(
  { db, viewerId, today }: Caller,
  dogId: string,
  season: number,
  ratings: RatingsInput,
): Promise<void> {
  await requireDog(db, viewerId, dogId, 'own');
  if (season > getSeason(today)) {
    throw createValidationError({ season: { code: 'date_in_future' } });
  }
  await db
    .insertInto('aptitudeRatings')
    .values({ ...ratings, dogId, season })
    .onConflict((conflict) =>
      conflict.columns(['dogId', 'season']).doUpdateSet({ ...ratings, season }),
    )
    .execute();
  await db
    .deleteFrom('aptitudeRatings')
    .where('dogId', '=', dogId)
    .where((eb) => eb.and(APTITUDES.map((aptitude) => eb(aptitude, 'is', null))))
    .execute();
}
