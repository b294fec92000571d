import type { MediaView } from '@kennel/domain/media/views';
import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';
import { Touchable } from '@/ui/touchable.tsx';
import { MediaThumbnail } from './media-thumbnail.tsx';
import { tileContentStyle, TileGrid } from './tile-grid.tsx';
import { MediaViewer } from './viewer/media-viewer.tsx';

interface Props {
  media: MediaView[];
  canDelete: boolean;
}

/** An outing's photos and videos, each of which opens full screen. */
export function MediaGallery({ media, canDelete }: Props): ReactNode {
  return media.length > 0 && <GalleryContent media={media} canDelete={canDelete} />;
}

// Unmounted with the last item, so that the viewer does not reopen when another is added.
function GalleryContent({ media, canDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const [openedIndex, setOpenedIndex] = useState<number | null>(null);
  // The viewer's portal would otherwise cover a screen that a notification opens.
  const isScreenFocused = useIsFocused();
  return (
    <>
      <TileGrid>
        {media.map((item, index) => (
          <Touchable
            key={item.id}
            aria-label={t(`media.itemLabels.${item.kind}`, {
              position: index + 1,
              total: media.length,
            })}
            onPress={() => setOpenedIndex(index)}
            style={tileContentStyle}
          >
            <MediaThumbnail media={item} size={media.length === 1 ? 'display' : 'thumbnail'} />
          </Touchable>
        ))}
      </TileGrid>
      {openedIndex !== null && isScreenFocused && (
        <Portal>
          <MediaViewer
            media={media}
            initialIndex={openedIndex}
            canDelete={canDelete}
            onClose={() => setOpenedIndex(null)}
          />
        </Portal>
      )}
    </>
  );
}
