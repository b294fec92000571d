import type { RatingsInput } from '@kennel/domain/dogs/schemas';
import type { SeasonRatingsView } from '@kennel/domain/dogs/views';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { readJson } from '@/lib/api.ts';
import { useApi } from '@/lib/session-context.ts';
import { DOGS_KEY } from './queries.ts';

export interface RatingChange {
  season: number;
  ratings: RatingsInput;
}

export function useAptitudesQuery(id: string): UseQueryResult<SeasonRatingsView[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...DOGS_KEY, id, 'aptitudes'],
    queryFn: async () => (await readJson(api.dogs[':id'].aptitudes.$get({ param: { id } }))).items,
  });
}

export function useSaveRatingsMutation(id: string): UseMutationResult<void, Error, RatingChange> {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = [...DOGS_KEY, id, 'aptitudes'];
  return useMutation({
    // Mutations of one scope run in order, so the last tap is the one that the server keeps.
    scope: { id: queryKey.join() },
    mutationFn: async ({ season, ratings }) => {
      const param = { id, season: String(season) };
      const { items } = await readJson(
        api.dogs[':id'].aptitudes[':season'].$put({ param, json: ratings }),
      );
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, items);
    },
  });
}
