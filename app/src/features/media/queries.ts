import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryClient, UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useDevice } from '@/device/device-context.ts';
import type { Device } from '@/device/device.ts';
import { DOGS_KEY } from '@/features/dogs/queries.ts';
import { OUTINGS_KEY } from '@/features/outings/query-cache.ts';
import { ignoreNotFound } from '@/lib/api-error.ts';
import { readJson, type ApiClient } from '@/lib/api.ts';
import { useApi } from '@/lib/session-context.ts';
import type { UploadParent } from './uploads/pending-upload.ts';

const PARENT_QUERY_KEYS = { outing: OUTINGS_KEY, dog: DOGS_KEY };

export function refreshParentQueries(
  queryClient: QueryClient,
  parentType: UploadParent['type'],
): Promise<void> {
  // Feeds and teams show these images too, and are refetched at the next navigation.
  void queryClient.invalidateQueries({ refetchType: 'none' });
  return queryClient.invalidateQueries({ queryKey: PARENT_QUERY_KEYS[parentType] });
}

/** Resolves to an absolute URL that stays valid for at least a quarter of an hour. */
export async function fetchFreshUrl(api: ApiClient, device: Device, id: string): Promise<string> {
  const { url } = await readJson(api.media[':id'].$get({ param: { id } }));
  return device.getServerUrl() + url;
}

/** Fetched once per mount, since a new URL would restart playback. */
export function useVideoUrlQuery(mediaId: string): UseQueryResult<string> {
  const api = useApi();
  const device = useDevice();
  return useQuery({
    queryKey: ['media', mediaId, 'url'],
    queryFn: () => fetchFreshUrl(api, device, mediaId),
    meta: { isTransient: true },
    gcTime: 0,
    staleTime: 'static',
  });
}

export function useDeleteMediaMutation(
  parentType: UploadParent['type'],
): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => ignoreNotFound(api.media[':id'].$delete({ param: { id } })),
    onSuccess: () => refreshParentQueries(queryClient, parentType),
  });
}

interface SaveMediaInput {
  mediaId: string;
  fileName: string;
  mimeType: string;
}

/** Hands a stored file to the user: a share sheet or a browser download. */
export function useSaveMediaMutation(): UseMutationResult<void, Error, SaveMediaInput> {
  const api = useApi();
  const device = useDevice();
  return useMutation({
    mutationFn: async ({ mediaId, ...file }) =>
      device.saveFile({ ...file, url: await fetchFreshUrl(api, device, mediaId), headers: {} }),
  });
}
