import type {
  OutingCardView,
  OutingDogView,
  OutingSummary,
  OutingView,
  WhereaboutsView,
} from '@kennel/domain/outings/views';
import { computeDaylight } from '@kennel/domain/places/daylight';
import type { Weather } from '@kennel/domain/weather';
import type { Caller } from '../../services.ts';
import { toUserSummary } from '../accounts/views.ts';
import { toMediaUrl, toMediaViews } from '../media/views.ts';
import type { OutingCardRow, OutingDetailRow, OutingDogRow, OutingRow } from './select.ts';

// Counts code points, so that the excerpt never ends in half of a surrogate pair.
const STORY_OVERFLOW = /^(.{280}).+$/su;

function toWhereaboutsView(outing: OutingRow): WhereaboutsView {
  const { lat, lon } = outing;
  return {
    placeName: outing.placeName,
    commune: outing.commune,
    department: outing.department,
    lat,
    lon,
    weather: outing.weather as Weather | null,
    daylight: lat === null || lon === null ? null : computeDaylight(outing.date, { lat, lon }),
    timeZone: outing.timeZone,
  };
}

function toDogView(
  caller: Caller,
  dog: OutingDogRow,
  outing: OutingRow,
  isAuthor: boolean,
): OutingDogView {
  const isNamed = dog.display === 'named';
  return {
    display: dog.display,
    dogId: isNamed || isAuthor ? dog.dogId : null,
    name: isNamed ? dog.name : null,
    breed: isNamed ? dog.breed : null,
    photoUrl: isNamed ? toMediaUrl(caller, dog.photoId) : null,
    score: dog.score,
    isBest: dog.dogId === outing.bestDogId,
  };
}

function toSummary(caller: Caller, outing: OutingRow, isAuthor: boolean): OutingSummary {
  const showsPlace = isAuthor || !outing.hidePlace;
  const showsBag = isAuthor || !outing.hideBag;
  return {
    id: outing.id,
    authorId: outing.authorId,
    author: toUserSummary(outing.author),
    isAuthor,
    teamId: outing.teamId,
    teamName: outing.teamName,
    kind: outing.kind,
    huntName: outing.huntName,
    date: outing.date,
    start: outing.startTime,
    end: outing.endTime,
    game: outing.game,
    visibility: outing.visibility,
    hidePlace: outing.hidePlace,
    hideBag: outing.hideBag,
    publishedAt: outing.publishedAt?.toISOString() ?? null,
    media: toMediaViews(caller, outing.media),
    // Sun times and weather would give the place away, so they are hidden with it.
    ...(showsPlace && toWhereaboutsView(outing)),
    ...(showsBag && { bag: outing.bag, animalsStarted: outing.animalsStarted }),
    ...(isAuthor && { status: outing.status }),
  };
}

export function toOutingCard(caller: Caller, outing: OutingCardRow): OutingCardView {
  const isAuthor = outing.authorId === caller.viewerId;
  return {
    ...toSummary(caller, outing, isAuthor),
    storyExcerpt: outing.story?.replace(STORY_OVERFLOW, '$1…') ?? null,
    dogCount: outing.dogCount,
    bestDog: outing.bestDog && toDogView(caller, outing.bestDog, outing, isAuthor),
  };
}

export function toOutingView(
  caller: Caller,
  outing: OutingDetailRow,
  { isAuthor } = { isAuthor: outing.authorId === caller.viewerId },
): OutingView {
  const dogs = outing.dogs.map((dog) => toDogView(caller, dog, outing, isAuthor));
  return {
    ...toSummary(caller, outing, isAuthor),
    story: outing.story,
    dogs,
    bestDogId: dogs.find((dog) => dog.isBest)?.dogId ?? null,
    ...(isAuthor && {
      revision: outing.revision,
      draftId: outing.draftId,
      privateNotes: outing.privateNotes,
      isTakenDown: outing.takenDownAt !== null,
    }),
  };
}
