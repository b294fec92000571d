import type { PhotoSize } from '@kennel/domain/media/photo-sizes';
import { getMediaId } from '@kennel/domain/media/urls';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice } from '@/device/device-context.ts';
import type { Device } from '@/device/device.ts';
import type { ApiClient } from '@/lib/api.ts';
import { useApi } from '@/lib/session-context.ts';
import { useIsOnline } from '@/lib/use-is-online.ts';
import { fetchFreshUrl } from './queries.ts';

async function loadPhoto(
  api: ApiClient,
  device: Device,
  signedUrl: string,
  size: PhotoSize,
): Promise<string> {
  const key = { mediaId: getMediaId(signedUrl), size };
  const cachedUri = await device.getCachedPhotoUri(key);
  if (cachedUri) return cachedUri;

  const download = (url: string): Promise<string> =>
    device.downloadPhoto(key, `${url}&size=${size}`);
  try {
    return await download(device.getServerUrl() + signedUrl);
  } catch {
    // The URL in a cached record may have expired.
    return download(await fetchFreshUrl(api, device, key.mediaId));
  }
}

function createPhotoQueryOptions(
  api: ApiClient,
  device: Device,
  signedUrl: string | null | undefined,
  size: PhotoSize,
): UseQueryOptions<string> {
  return {
    queryKey: ['media', signedUrl && getMediaId(signedUrl), size],
    queryFn: signedUrl ? () => loadPhoto(api, device, signedUrl, size) : skipToken,
    meta: { isTransient: true },
    // A media id always names the same image, so only a failed load is repeated.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    retry: false,
  };
}

/** Loads a photo through the device's cache. `data` is a local URI. */
export function usePhotoQuery(
  signedUrl: string | null | undefined,
  size: PhotoSize,
): UseQueryResult<string> {
  return useQuery(createPhotoQueryOptions(useApi(), useDevice(), signedUrl, size));
}

/** Caches the thumbnail of each of `dogs`, so that rows never scrolled to have theirs offline. */
export function usePrefetchDogPhotos(dogs: { photoUrl: string | null }[] | undefined): void {
  const api = useApi();
  const device = useDevice();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    let isCancelled = false;
    async function prefetchInOrder(): Promise<void> {
      for (const { photoUrl } of dogs ?? []) {
        if (isCancelled) return;
        if (photoUrl)
          await queryClient.prefetchQuery(
            createPhotoQueryOptions(api, device, photoUrl, 'thumbnail'),
          );
      }
    }
    void prefetchInOrder();
    return () => {
      isCancelled = true;
    };
  }, [api, device, queryClient, dogs, isOnline]);
}
