import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useAppTheme } from './theme.ts';

export function ProgressBar({ percent, label }: { percent: number; label: string }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={{ width: `${percent}%`, backgroundColor: colors.primary }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    marginTop: spacing.xs,
    flexDirection: 'row',
    borderRadius: radius.full,
    overflow: 'hidden',
  },
});
