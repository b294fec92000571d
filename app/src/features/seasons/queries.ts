import { getSeason } from '@kennel/domain/season';
import type { SeasonScope } from '@kennel/domain/seasons/schemas';
import type {
  DogOutingView,
  DogSeasonFigures,
  PackDogFigures,
  SeasonReview,
} from '@kennel/domain/seasons/views';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { readJson } from '@/lib/api.ts';
import { useApi } from '@/lib/session-context.ts';
import { useRefetchOnFocus } from '@/lib/use-refetch-on-focus.ts';
import { useToday } from '@/lib/use-today.ts';

const SEASONS_KEY = ['seasons'];

export function useSeasonReviewQuery({
  season,
  teamId,
}: SeasonScope): UseQueryResult<SeasonReview> {
  const route = useApi().seasons[':season'];
  return useQuery({
    queryKey: [...SEASONS_KEY, 'review', season, teamId],
    queryFn: () => readJson(route.$get({ param: { season: String(season) }, query: { teamId } })),
  });
}

export function usePackFiguresQuery({
  season,
  teamId,
}: SeasonScope): UseQueryResult<PackDogFigures[]> {
  const route = useApi().seasons[':season'].dogs;
  const request = { param: { season: String(season) }, query: { teamId } };
  return useQuery({
    queryKey: [...SEASONS_KEY, 'pack', season, teamId],
    queryFn: async () => (await readJson(route.$get(request))).items,
  });
}

/** By dog id, for the dogs of `teamId`, or else of the user, that have been out this season. */
export function useCurrentSeasonFigures(teamId?: string): Map<string, PackDogFigures> {
  const dogs = usePackFiguresQuery({ season: getSeason(useToday()), teamId }).data;
  useRefetchOnFocus(SEASONS_KEY);
  return useMemo(
    () => new Map(dogs?.filter((dog) => dog.outingCount > 0).map((dog) => [dog.dogId, dog])),
    [dogs],
  );
}

export function useDogSeasonsQuery(id: string): UseQueryResult<DogSeasonFigures[]> {
  const route = useApi().dogs[':id'].seasons;
  return useQuery({
    queryKey: [...SEASONS_KEY, 'dog', id],
    queryFn: async () => (await readJson(route.$get({ param: { id } }))).items,
  });
}

export function useDogOutingsQuery(id: string, season: number): UseQueryResult<DogOutingView[]> {
  const route = useApi().dogs[':id'].seasons[':season'].outings;
  const param = { id, season: String(season) };
  return useQuery({
    queryKey: [...SEASONS_KEY, 'dog', id, season],
    queryFn: async () => (await readJson(route.$get({ param }))).items,
  });
}
