import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getColorStyle } from './color-style.ts';
import { radius, useAppTheme } from './theme.ts';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card outline, so that the rows of a virtualised list form one card. */
export function CardRow({ isFirst, isLast, children }: Props): ReactNode {
  const { colors } = useAppTheme();
  const rowColors = [
    getColorStyle('backgroundColor', colors.surface),
    getColorStyle('borderColor', colors.outlineVariant),
  ];
  return (
    <View style={[styles.row, rowColors, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderLeftWidth: 1, borderRightWidth: 1, borderBottomWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
});
