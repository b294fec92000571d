import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from './theme.ts';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the space that is left in the parent. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: Props): ReactNode {
  return <View {...props} style={[gap && gapStyles[gap], fill && styles.fill, style]} />;
}

export function Row({
  gap = 'sm',
  fill,
  wrap,
  style,
  ...props
}: Props & { wrap?: boolean }): ReactNode {
  const rowStyle = [styles.row, gapStyles[gap], fill && styles.fill, wrap && styles.wrap, style];
  return <View {...props} style={rowStyle} />;
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
