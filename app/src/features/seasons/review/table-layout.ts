import { FIGURE_COLUMNS } from '@kennel/domain/seasons/pack-order';
import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';

/** Five figures share one line, so their text grows less than the rest. */
export const MAX_FIGURE_FONT_SCALE = 1.35;

/** The narrowest window, at the default text size, where a name fits beside the figures. */
const MIN_INLINE_WIDTH = 340;

type TableLayout = Record<'row' | 'name' | 'figures', ViewStyle>;

const inlineLayout = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 2 },
  figures: { flexDirection: 'row', flex: FIGURE_COLUMNS.length },
});

const stackedLayout = StyleSheet.create({ row: {}, name: {}, figures: { flexDirection: 'row' } });

/** Shared by the headings and the rows. With large text, the figures go under the name. */
export function useTableLayout(): TableLayout {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_INLINE_WIDTH ? stackedLayout : inlineLayout;
}
