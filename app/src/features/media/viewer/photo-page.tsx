import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '@/i18n/error-message.ts';
import { usePhotoQuery } from '../use-photo.ts';
import { PageError, PageSpinner } from './page-status.tsx';
import { PinchZoom } from './pinch-zoom.tsx';

/** Shows the thumbnail until the full photo has loaded, and instead of it offline. */
export function PhotoPage({ url, label }: { url: string; label: string }): ReactNode {
  const thumbnailQuery = usePhotoQuery(url, 'thumbnail');
  const { data, error, refetch } = usePhotoQuery(url, 'display');
  const uri = data ?? thumbnailQuery.data;

  if (!uri)
    return error ? (
      <PageError message={getErrorMessage(error)} onRetry={refetch} />
    ) : (
      <PageSpinner />
    );
  return (
    <PinchZoom>
      <Image
        source={{ uri }}
        accessible
        accessibilityLabel={label}
        contentFit="contain"
        allowDownscaling={false}
        style={StyleSheet.absoluteFill}
      />
    </PinchZoom>
  );
}
