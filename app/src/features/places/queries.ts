import type { SavedPlaceInput } from '@kennel/domain/places/schemas';
import type { Coordinates, PlaceMatch, SavedPlaceView } from '@kennel/domain/places/views';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useDevice } from '@/device/device-context.ts';
import { ignoreNotFound } from '@/lib/api-error.ts';
import { readJson } from '@/lib/api.ts';
import { fetchAllPages } from '@/lib/paging.ts';
import { useApi } from '@/lib/session-context.ts';

const PLACES_KEY = ['places'];

/** Resolves to null without the location permission. It is never stored. */
export function usePositionQuery(): UseQueryResult<Coordinates | null> {
  const { getCoarseLocation } = useDevice();
  return useQuery({
    queryKey: ['position'],
    queryFn: getCoarseLocation,
    meta: { isTransient: true },
  });
}

export function usePlaceSearchQuery(text: string): UseQueryResult<PlaceMatch[]> {
  const api = useApi();
  const position = usePositionQuery().data;
  const query = {
    q: text,
    ...(position && { lat: String(position.lat), lon: String(position.lon) }),
  };
  return useQuery({
    queryKey: [...PLACES_KEY, 'search', query],
    queryFn: async ({ signal }) =>
      (await readJson(api.places.$get({ query }, { init: { signal } }))).items,
    placeholderData: keepPreviousData,
    retry: false,
    meta: { isTransient: true },
  });
}

export function useSavedPlacesQuery(): UseQueryResult<SavedPlaceView[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...PLACES_KEY, 'saved'],
    queryFn: () =>
      fetchAllPages((cursor) => readJson(api['saved-places'].$get({ query: { cursor } }))),
  });
}

export function useSavePlaceMutation(
  id: string,
): UseMutationResult<SavedPlaceView, Error, SavedPlaceInput> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (json) => readJson(api['saved-places'][':id'].$put({ param: { id }, json })),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: PLACES_KEY }),
    meta: { showsOwnError: true },
  });
}

export function useDeletePlaceMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => ignoreNotFound(api['saved-places'][':id'].$delete({ param: { id } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PLACES_KEY }),
  });
}
