import { MAX_SCORE } from '@kennel/domain/outings/score';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/ui/theme.ts';

/** A score of 0 keeps a visible bar. */
function getBarHeight(score: number): number {
  return 1 + 2.5 * score;
}

/** The latest scores, oldest first. It illustrates the form, which is written beside it. */
export function FormBars({ scores }: { scores: number[] }): ReactNode {
  const { colors } = useAppTheme();
  if (scores.length === 0) return null;
  return (
    <View style={styles.bars}>
      {scores.map((score, index) => (
        <View
          key={index}
          style={[styles.bar, { height: getBarHeight(score), backgroundColor: colors.primary }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { height: getBarHeight(MAX_SCORE), flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 1 },
});
