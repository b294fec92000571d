import type { PhotoSize } from '@kennel/domain/media/photo-sizes';
import type { MediaView } from '@kennel/domain/media/views';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { radius, spacing, useAppTheme } from '@/ui/theme.ts';
import { MediaThumbnail } from './media-thumbnail.tsx';
import { tileContentStyle } from './tile-grid.tsx';

const WIDE_WINDOW_WIDTH = 600;

interface TileProps {
  media: MediaView;
  size?: PhotoSize;
}

function Tile({ media, size = 'thumbnail' }: TileProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[tileContentStyle, { backgroundColor: colors.surfaceVariant }]}>
      <MediaThumbnail key={media.id} media={media} size={size} />
    </View>
  );
}

/** An outing's first images. They are not buttons, since the card around them is one. */
export function MediaPreview({ media }: { media: MediaView[] }): ReactNode {
  const { colors } = useAppTheme();
  // Flatter in a wide window, where a card would otherwise be taller than the screen.
  const aspectRatio = useWindowDimensions().width < WIDE_WINDOW_WIDTH ? 3 / 2 : 9 / 4;
  const [first, second, third, ...others] = media;
  if (!first) return null;
  return (
    <View aria-hidden style={[styles.mosaic, { aspectRatio }]}>
      <View style={styles.mainColumn}>
        <Tile media={first} size="display" />
      </View>
      {second && (
        <Column fill gap="xs">
          <Tile media={second} />
          {third && <Tile media={third} />}
        </Column>
      )}
      {others.length > 0 && (
        <View style={[styles.counter, { backgroundColor: colors.photoScrim }]}>
          <Text variant="strong" color="onHero">{`+${others.length}`}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: {
    flexDirection: 'row',
    gap: spacing.xs,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  mainColumn: { flex: 2 },
  counter: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderTopLeftRadius: radius.md,
  },
});
