import type { MediaView } from '@kennel/domain/media/views';
import { mdiChevronLeft, mdiChevronRight, mdiClose, mdiTrashCanOutline } from '@mdi/js';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useModalKeys } from '@/device/use-modal-keys';
import { IconButton } from '@/ui/icon-button.tsx';
import { Row } from '@/ui/layout.tsx';
import { useHideBackground } from '@/ui/overlay-background.tsx';
import { Text } from '@/ui/text.tsx';
import { spacing, useAppTheme } from '@/ui/theme.ts';
import { useDeleteMedia } from '../use-delete-media.ts';
import { Pager, type PagerHandle } from './pager.tsx';
import { PhotoPage } from './photo-page.tsx';
import { VideoPage } from './video-page.tsx';

interface Props {
  media: MediaView[];
  initialIndex: number;
  canDelete: boolean;
  onClose: () => void;
}

export function MediaViewer({ media, initialIndex, canDelete, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { deleteMedia, isDeleting } = useDeleteMedia('outing');
  const panelRef = useRef<View>(null);
  const pagerRef = useRef<PagerHandle>(null);
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const currentIndex = Math.min(scrolledIndex, media.length - 1);
  const currentItem = media[currentIndex];
  useHideBackground();
  useModalKeys(panelRef, onClose);

  function renderPage(item: MediaView, index: number): ReactNode {
    const label = t(`media.itemLabels.${item.kind}`, { position: index + 1, total: media.length });
    // Only the current video plays, and only the adjacent photos are downloaded ahead.
    if (item.kind === 'video')
      return index === currentIndex && <VideoPage mediaId={item.id} label={label} />;
    return Math.abs(index - currentIndex) <= 1 && <PhotoPage url={item.url} label={label} />;
  }

  return (
    <View
      ref={panelRef}
      role="dialog"
      aria-modal
      tabIndex={-1}
      aria-label={t('media.title')}
      onAccessibilityEscape={onClose}
      style={[
        styles.viewer,
        {
          backgroundColor: colors.photoBackground,
          paddingTop: insets.top,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
        },
      ]}
    >
      <StatusBar style="light" />
      <Row style={styles.bar}>
        <IconButton icon={mdiClose} label={t('common.close')} color="onHero" onPress={onClose} />
        {canDelete && currentItem && (
          <IconButton
            icon={mdiTrashCanOutline}
            label={t(`media.remove.${currentItem.kind}`)}
            color="onHero"
            disabled={isDeleting}
            onPress={() => deleteMedia(currentItem)}
          />
        )}
      </Row>
      <Pager
        ref={pagerRef}
        items={media}
        currentIndex={currentIndex}
        onIndexChange={setScrolledIndex}
        renderPage={renderPage}
      />
      {media.length > 1 && (
        <Row style={styles.bar}>
          <IconButton
            icon={mdiChevronLeft}
            label={t('media.viewer.previous')}
            color="onHero"
            disabled={currentIndex === 0}
            onPress={() => pagerRef.current?.showPage(currentIndex - 1)}
          />
          <Text variant="label" color="onHero">{`${currentIndex + 1} / ${media.length}`}</Text>
          <IconButton
            icon={mdiChevronRight}
            label={t('media.viewer.next')}
            color="onHero"
            disabled={currentIndex === media.length - 1}
            onPress={() => pagerRef.current?.showPage(currentIndex + 1)}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  bar: { padding: spacing.sm, justifyContent: 'space-between' },
});
