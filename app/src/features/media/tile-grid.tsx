import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useAppTheme } from '@/ui/theme.ts';

const HALF_GAP = spacing.xs / 2;

/** Lays its children out as rounded tiles: one wide, two or four in pairs, otherwise in threes. */
export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useAppTheme();
  const tiles = Children.toArray(children).filter(isValidElement);
  const columnCount = tiles.length === 4 ? 2 : Math.min(tiles.length, 3);
  const aspectRatio = columnCount === 3 ? 1 : 4 / 3;
  return (
    <View style={styles.grid}>
      {tiles.map((tile) => (
        <View
          key={tile.key}
          style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
        >
          <View style={[styles.tile, { aspectRatio, backgroundColor: colors.surfaceVariant }]}>
            {tile}
          </View>
        </View>
      ))}
    </View>
  );
}

/** The style of a direct child of `TileGrid`. */
export const tileContentStyle = {
  flex: 1,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
  tile: { borderRadius: radius.md, overflow: 'hidden' },
});
