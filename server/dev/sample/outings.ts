import { randomInt, randomUUID } from 'node:crypto';
import { addDays, type Day } from '@kennel/domain/calendar';
import type { OutingInput, ScoredDog } from '@kennel/domain/outings/schemas';
import { MAX_SCORE } from '@kennel/domain/outings/score';
import { getSeason, getSeasonRange } from '@kennel/domain/season';
import { clamp, sample } from 'es-toolkit';
import { saveOuting } from '../../src/features/outings/save.ts';
import type { Caller } from '../../src/services.ts';
import type { SampleContext } from './context.ts';

const SEASON_COUNT = 3;
const DAYS_BETWEEN_OUTINGS = 8;
const NEIGHBOUR_OUTING_COUNT = 3;
const OPEN_MONTHS = ['09', '10', '11', '12', '01', '02'];

const PLACES = [
  { placeName: 'Les Vans', department: '07', lat: 44.4039, lon: 4.1316 },
  { placeName: 'Païolive', commune: 'Les Vans', department: '07', lat: 44.4039, lon: 4.1316 },
  { placeName: 'Valgorge', department: '07', lat: 44.587, lon: 4.121 },
  { placeName: 'Banne', department: '07', lat: 44.365, lon: 4.157 },
];

const STORIES = [
  'Voie froide au départ de la châtaigneraie. Beau rapproché, puis une menée d’une heure jusqu’à la rivière.',
  'Vent du nord et terrain sec. Les chiens ont relevé deux défauts sans aide.',
  'Lancé dès le premier quart d’heure. La meute est restée groupée toute la matinée.',
  'Brouillard jusqu’à onze heures. Belle musique dans le vallon, et tous les chiens repris avant la nuit.',
];

/** Newest first. The latest day is kept even out of season, so that one outing gets weather. */
function listOutingDays(today: Day): Day[] {
  const { from } = getSeasonRange(getSeason(today) - SEASON_COUNT + 1);
  const days: Day[] = [];
  for (let day = addDays(today, -1); day >= from; day = addDays(day, -DAYS_BETWEEN_OUTINGS)) {
    if (days.length === 0 || OPEN_MONTHS.includes(day.slice(5, 7))) days.push(day);
  }
  return days;
}

/** The dogs rated in the season of `date`, each scored close to its rating for trailing. */
async function scoreDogs(
  { db, viewerId }: Caller,
  date: Day,
  specialty: string | null,
): Promise<ScoredDog[]> {
  const dogs = await db
    .selectFrom('dogs')
    .innerJoin('aptitudeRatings', 'aptitudeRatings.dogId', 'dogs.id')
    .select(['dogId', 'trailing'])
    .where('dogs.ownerId', '=', viewerId)
    .where('specialty', 'is not distinct from', specialty)
    .where('season', '=', getSeason(date))
    .execute();
  return dogs.map(({ dogId, trailing }) => ({
    dogId,
    score: clamp((trailing ?? 0) + randomInt(-1, 2), 1, MAX_SCORE),
  }));
}

async function addOuting(
  author: Caller,
  specialty: string | null,
  fields: OutingInput & { date: Day; game: string },
): Promise<void> {
  const animalsStarted = randomInt(1, 4);
  const count = randomInt(0, animalsStarted + 1);
  await saveOuting(author, randomUUID(), {
    ...sample(PLACES),
    start: sample(['08:00', '08:30', '09:00']),
    end: sample(['12:30', '13:00', '16:30']),
    animalsStarted,
    bag: count > 0 ? [{ species: fields.game, count }] : [],
    dogs: await scoreDogs(author, fields.date, specialty),
    story: sample(STORIES),
    ...fields,
  });
}

export async function addSampleOutings({
  caller,
  neighbours,
  today,
}: SampleContext): Promise<void> {
  const days = listOutingDays(today);
  // Oldest first, so that the feed lists them by date.
  for (const [dayIndex, date] of [...days.entries()].reverse()) {
    if (dayIndex % 4 === 3) {
      await addOuting(caller, 'Lièvre', { date, game: 'hare' });
    } else {
      const visibility = dayIndex % 4 === 0 ? 'followers' : 'private';
      await addOuting(caller, 'Sanglier', { date, game: 'wild_boar', visibility, hidePlace: true });
    }
    if (dayIndex >= NEIGHBOUR_OUTING_COUNT) continue;
    for (const [neighbourIndex, neighbour] of neighbours.entries()) {
      await addOuting(neighbour, null, {
        date,
        game: sample(['wild_boar', 'roe_deer', 'fox']),
        visibility: dayIndex === 1 ? 'followers' : 'public',
        hidePlace: neighbourIndex === dayIndex,
      });
    }
  }
}
