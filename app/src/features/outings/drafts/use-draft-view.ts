import { getOutingDaylight } from '@kennel/domain/outings/daylight';
import type { OutingDogView, OutingView, WhereaboutsView } from '@kennel/domain/outings/views';
import { canGetWeather, invalidatesWeather } from '@kennel/domain/outings/weather-rules';
import { useTeamsQuery } from '@/features/teams/queries.ts';
import { useMe } from '@/lib/use-me.ts';
import { useToday } from '@/lib/use-today.ts';
import { useOutingQuery } from '../queries.ts';
import { useDogsById } from '../dogs-by-id.ts';
import { predictBestDogId } from './draft-best-dog.ts';
import { getDogIdentity, toContent, type Draft } from './draft.ts';

/** Presents a draft as the server will return it, to its author or to others, with no request. */
export function useDraftView(draft: Draft, viewer: 'author' | 'others'): OutingView {
  const me = useMe();
  const today = useToday();
  const dogsById = useDogsById();
  const teams = useTeamsQuery().data;
  const savedOuting = useOutingQuery(draft.outingId, { enabled: false }).data;

  const { content } = draft;
  const { placeName, commune, department, lat, lon, ...unplacedContent } = content;
  const { bag, animalsStarted, privateNotes, dogs, ...sharedFields } = unplacedContent;
  const isAuthor = viewer === 'author';
  const isOutsider = !isAuthor && content.visibility !== 'private';
  const bestDogId = predictBestDogId(content, draft.base, dogsById);

  const dogViews = dogs.map(({ dogId, score }): OutingDogView => {
    const dog = dogsById.get(dogId);
    const row = { dogId, score, isBest: dogId === bestDogId, breed: null, photoUrl: null };
    if (isOutsider && dog?.isOwn === false) return { ...row, display: 'teammate', name: null };
    return {
      ...row,
      ...getDogIdentity(draft, dogId),
      breed: dog?.breed ?? null,
      photoUrl: dog?.photoUrl ?? null,
    };
  });

  const keepsWeather = savedOuting && !invalidatesWeather(toContent(savedOuting), content);
  const whereabouts: WhereaboutsView = {
    placeName,
    commune,
    department,
    lat,
    lon,
    weather: keepsWeather ? (savedOuting.weather ?? null) : null,
    timeZone: savedOuting?.timeZone ?? me.timeZone,
  };

  return {
    ...sharedFields,
    id: draft.outingId,
    authorId: me.id,
    author: { id: me.id, handle: me.handle ?? '', displayName: me.displayName ?? '' },
    isAuthor,
    teamName: teams?.find((team) => team.id === content.teamId)?.name ?? null,
    publishedAt: null,
    status: !whereabouts.weather && canGetWeather(content, today) ? 'weatherPending' : 'saved',
    media: savedOuting?.media ?? [],
    dogs: dogViews,
    bestDogId,
    ...((isAuthor || !content.hidePlace) && {
      ...whereabouts,
      daylight: getOutingDaylight(content),
    }),
    ...((isAuthor || !content.hideBag) && { bag, animalsStarted }),
    ...(isAuthor && { privateNotes }),
  };
}
