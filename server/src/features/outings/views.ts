import { getOutingDaylight } from '@kennel/domain/outings/daylight';
import type {
  FeedCardView,
  OutingCardView,
  OutingDogView,
  OutingOverview,
  OutingSummary,
  OutingView,
  WhereaboutsView,
} from '@kennel/domain/outings/views';
import type { Weather } from '@kennel/domain/weather';
import type { Caller } from '../../services.ts';
import { toUserSummary } from '../accounts/views.ts';
import { toMediaUrl, toMediaViews } from '../media/views.ts';
import type {
  DogNameRow,
  FeedCardRow,
  OutingCardRow,
  OutingDetailRow,
  OutingDogRow,
  OutingRow,
  OverviewRow,
} from './select.ts';

const showsPlace = (outing: OverviewRow, isAuthor: boolean): boolean =>
  isAuthor || !outing.hidePlace;
const showsBag = (outing: OverviewRow, isAuthor: boolean): boolean => isAuthor || !outing.hideBag;

function toWhereaboutsView(outing: OutingRow): WhereaboutsView {
  const { placeName, commune, department, lat, lon, timeZone } = outing;
  const weather = outing.weather as Weather | null;
  return { placeName, commune, department, lat, lon, weather, timeZone };
}

function toDogName({ display, name }: DogNameRow): Pick<OutingDogView, 'display' | 'name'> {
  return { display, name: display === 'named' ? name : null };
}

function toDogView(
  caller: Caller,
  dog: OutingDogRow,
  outing: OutingRow,
  isAuthor: boolean,
): OutingDogView {
  const isNamed = dog.display === 'named';
  return {
    ...toDogName(dog),
    dogId: isNamed || isAuthor ? dog.dogId : null,
    breed: isNamed ? dog.breed : null,
    photoUrl: isNamed ? toMediaUrl(caller, dog.photoId) : null,
    score: dog.score,
    isBest: dog.dogId === outing.bestDogId,
  };
}

function toOverview(caller: Caller, outing: OverviewRow, isAuthor: boolean): OutingOverview {
  const overview: OutingOverview = {
    id: outing.id,
    authorId: outing.author.id,
    author: toUserSummary(outing.author),
    isAuthor,
    teamName: outing.teamName,
    kind: outing.kind,
    date: outing.date,
    game: outing.game,
    visibility: outing.visibility,
    media: toMediaViews(caller, outing.media),
  };
  if (showsPlace(outing, isAuthor)) overview.placeName = outing.placeName;
  if (showsBag(outing, isAuthor)) overview.bag = outing.bag;
  return overview;
}

function toSummary(overview: OutingOverview, outing: OutingRow): OutingSummary {
  const { isAuthor } = overview;
  return {
    ...overview,
    teamId: outing.teamId,
    huntName: outing.huntName,
    start: outing.startTime,
    end: outing.endTime,
    hidePlace: outing.hidePlace,
    hideBag: outing.hideBag,
    publishedAt: outing.publishedAt?.toISOString() ?? null,
    // The weather would give the place away, so it is hidden with it.
    ...(showsPlace(outing, isAuthor) && toWhereaboutsView(outing)),
    ...(showsBag(outing, isAuthor) && { animalsStarted: outing.animalsStarted }),
    ...(isAuthor && { status: outing.status }),
  };
}

export function toFeedCard(caller: Caller, outing: FeedCardRow): FeedCardView {
  return Object.assign(toOverview(caller, outing, outing.author.id === caller.viewerId), {
    storyExcerpt: outing.storyExcerpt,
    dogCount: outing.dogCount,
    bestDog: outing.bestDog && toDogName(outing.bestDog),
  });
}

export function toOutingCard(caller: Caller, outing: OutingCardRow): OutingCardView {
  const card = toFeedCard(caller, outing);
  const bestDog = outing.bestDog && toDogView(caller, outing.bestDog, outing, card.isAuthor);
  return { ...card, ...toSummary(card, outing), bestDog };
}

export function toOutingView(
  caller: Caller,
  outing: OutingDetailRow,
  { isAuthor } = { isAuthor: outing.author.id === caller.viewerId },
): OutingView {
  const dogs = outing.dogs.map((dog) => toDogView(caller, dog, outing, isAuthor));
  const summary = toSummary(toOverview(caller, outing, isAuthor), outing);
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
