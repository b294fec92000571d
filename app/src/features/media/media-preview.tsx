import type { MediaView } from '@kennel/domain/media/views';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/text.tsx';
import { radius, spacing, useAppTheme } from '@/ui/theme.ts';
import { MediaThumbnail } from './media-thumbnail.tsx';
import { tileContentStyle, TileGrid } from './tile-grid.tsx';

const MAX_TILES = 3;

/** An outing's first pictures. They are not buttons, since the card around them is one. */
export function MediaPreview({ media }: { media: MediaView[] }): ReactNode {
  const { colors } = useAppTheme();
  if (media.length === 0) return null;
  const hiddenCount = media.length - MAX_TILES;
  return (
    <TileGrid>
      {media.slice(0, MAX_TILES).map((item, index) => (
        <View key={item.id} aria-hidden style={tileContentStyle}>
          <MediaThumbnail media={item} size={media.length === 1 ? 'display' : 'thumbnail'} />
          {index === MAX_TILES - 1 && hiddenCount > 0 && (
            <View style={[styles.counter, { backgroundColor: colors.photoScrim }]}>
              <Text variant="strong" color="onHero">{`+${hiddenCount}`}</Text>
            </View>
          )}
        </View>
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderTopLeftRadius: radius.md,
  },
});
