import type { PhotoSize } from '@kennel/domain/media/photo-sizes';
import type { MediaView } from '@kennel/domain/media/views';
import { mdiImageOffOutline } from '@mdi/js';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/icon.tsx';
import { usePhotoQuery } from './use-photo.ts';
import { VideoPoster } from './video-poster.tsx';

/** Fills a tile. With `size` set to `display`, the thumbnail shows until the sharper photo is there. */
export function MediaThumbnail({ media, size }: { media: MediaView; size: PhotoSize }): ReactNode {
  const photoUrl = media.kind === 'photo' ? media.url : null;
  const thumbnailQuery = usePhotoQuery(photoUrl, 'thumbnail');
  const sizedQuery = usePhotoQuery(thumbnailQuery.data ? photoUrl : null, size);
  const uri = sizedQuery.data ?? thumbnailQuery.data;

  if (media.kind === 'video') return <VideoPoster video={media} />;
  if (uri)
    return (
      <Image
        source={{ uri }}
        accessibilityLabel=""
        recyclingKey={media.id}
        style={StyleSheet.absoluteFill}
      />
    );
  return thumbnailQuery.isError && <Icon path={mdiImageOffOutline} color="onSurfaceVariant" />;
}
