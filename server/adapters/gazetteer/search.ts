import { KILOMETRES_PER_DEGREE } from '@kennel/domain/places/distance';
import { toSearchKey } from '@kennel/domain/places/search-key';
import type { Coordinates, PlaceMatch } from '@kennel/domain/places/views';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import type { Database } from '../../src/db/database.ts';
import type { Communes } from '../../src/db/schema.ts';
import type { PlaceIndex } from '../../src/ports.ts';
import { createTypoFilter } from './typo-filter.ts';

const RESULT_LIMIT = 15;
const POSTCODE_LENGTH = 5;
const MIN_TYPO_KEY_LENGTH = 4;
// A postcode or a département code, as in `les vans 07140` or `Aregno (2B)`.
const AREA_CODE = /\b(\d{2,5}|2[ab])\b/i;

interface CommuneFilter {
  matchesPrefix: RawBuilder<boolean>;
  matchesWhole: RawBuilder<boolean>;
  areaCode: string | undefined;
}

function parseQuery(query: string): { key: string; areaCode?: string } {
  const nameKey = toSearchKey(query.replace(AREA_CODE, ' '));
  if (!/\D/.test(nameKey)) return { key: toSearchKey(query) };
  return { key: nameKey, areaCode: AREA_CODE.exec(query)?.[0].toUpperCase() };
}

/** A village 10 km away ranks with a town 200 times its size 200 km away. */
function getRelevance(near: Coordinates | null): RawBuilder<number> {
  const prominence = sql<number>`ln(population + 50) + 2 * is_name_start::integer`;
  if (!near) return prominence;
  const distanceKm = sql`${sql.lit(KILOMETRES_PER_DEGREE)}
    * (point(lat - ${near.lat}, (lon - ${near.lon}) * cosd(lat)) <-> point(0, 0))`;
  return sql`${prominence} - 2 * ln(coalesce(${distanceKm}, 20000) + 5)`;
}

function isInArea(areaCode: string | undefined): RawBuilder<boolean> {
  if (areaCode === undefined) return sql`true`;
  return sql`commune_id in (
    select id from communes where department = ${areaCode}
    union all
    select commune_id from commune_keys where search_key like ${areaCode.padEnd(POSTCODE_LENGTH, '_')})`;
}

function findCommunes(
  db: Database,
  filter: CommuneFilter,
  near: Coordinates | null,
): Promise<Selectable<Communes>[]> {
  const bestFirst = sql`is_whole_name desc, relevance desc, commune_id`;
  const bestMatches = db
    .selectFrom('communeKeys')
    .select([
      'communeId',
      sql`bool_or(is_name_start and ${filter.matchesWhole})`.as('isWholeName'),
      sql`max(${getRelevance(near)})`.as('relevance'),
    ])
    .where(filter.matchesPrefix)
    .where(isInArea(filter.areaCode))
    .groupBy('communeId')
    .orderBy(bestFirst)
    .limit(RESULT_LIMIT);

  return db
    .selectFrom(bestMatches.as('matches'))
    .innerJoin('communes', 'communes.id', 'matches.communeId')
    .selectAll('communes')
    .orderBy(bestFirst)
    .execute();
}

function toPlaceMatch(commune: Selectable<Communes>): PlaceMatch {
  return {
    source: 'gazetteer',
    name: commune.name,
    commune: commune.parentName,
    department: commune.department,
    departmentName: commune.departmentName,
    lat: commune.lat,
    lon: commune.lon,
    approximate: commune.approximate,
  };
}

export function createGazetteer(db: Database): PlaceIndex {
  return {
    async searchPlaces(query, near) {
      const { key, areaCode } = parseQuery(query);
      if (key === '') return [];

      const communes = await findCommunes(
        db,
        {
          matchesPrefix: sql`search_key like ${`${key}%`}`,
          matchesWhole: sql`search_key = ${key}`,
          areaCode,
        },
        near,
      );
      const allowsTypo = key.length >= MIN_TYPO_KEY_LENGTH && /\D/.test(key);
      if (allowsTypo && communes.length < RESULT_LIMIT) {
        const exactIds = new Set(communes.map(({ id }) => id));
        const nearMatches = await findCommunes(db, { ...createTypoFilter(key), areaCode }, near);
        communes.push(...nearMatches.filter(({ id }) => !exactIds.has(id)));
      }
      return communes.slice(0, RESULT_LIMIT).map(toPlaceMatch);
    },
  };
}
