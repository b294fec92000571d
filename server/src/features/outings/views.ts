import { getOutingDaylight } from '@kennel/domain/outings/daylight';
import type {
  OutingCardView,
  OutingDogView,
  OutingSummary,
  OutingView,
  WhereaboutsView,
} from '@kennel/domain/outings/views';
import type { Weather } from '@kennel/domain/weather';
import type { Caller } from '../../services.ts';
import { toUserSummary } from '../accounts/views.ts';
import { toMediaUrl, toMediaViews } from '../media/views.ts';
import {
  type OutingCardRow,
  type OutingDetailRow,
  type OutingDogRow,
  type OutingRow,
  STORY_EXCERPT_LENGTH,
} from './select.ts';

// Counts code points, so that the excerpt never ends in half of a surrogate pair.
const STORY_OVERFLOW = new RegExp(`^(.{${STORY_EXCERPT_LENGTH}}).$`, 'su');

function toWhereaboutsView(outing: OutingRow): WhereaboutsView {
  return {
    placeName: outing.placeName,
    commune: outing.commune,
    department: outing.department,
    lat: outing.lat,
    lon: outing.lon,
    weather: outing.weather as Weather | null,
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
  const summary: OutingSummary = {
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
  };
  // The weather would give the place away, so it is hidden with it.
  if (isAuthor || !outing.hidePlace) Object.assign(summary, toWhereaboutsView(outing));
  if (isAuthor || !outing.hideBag) {
    summary.bag = outing.bag;
    summary.animalsStarted = outing.animalsStarted;
  }
  if (isAuthor) summary.status = outing.status;
  return summary;
}

export function toOutingCard(caller: Caller, outing: OutingCardRow): OutingCardView {
  const isAuthor = outing.authorId === caller.viewerId;
  return Object.assign(toSummary(caller, outing, isAuthor), {
    storyExcerpt: outing.storyStart?.replace(STORY_OVERFLOW, '$1…') ?? null,
    dogCount: outing.dogCount,
    bestDog: outing.bestDog && toDogView(caller, outing.bestDog, outing, isAuthor),
  });
}

export function toOutingView(
  caller: Caller,
  outing: OutingDetailRow,
  { isAuthor } = { isAuthor: outing.authorId === caller.viewerId },
): OutingView {
  const dogs = outing.dogs.map((dog) => toDogView(caller, dog, outing, isAuthor));
  const summary = toSummary(caller, outing, isAuthor);
  return {
    ...summary,
    // From the summary's coordinates, so that sun times are hidden with the place.
    daylight: getOutingDaylight(summary),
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
