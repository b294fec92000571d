import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { mdiPlus } from '@mdi/js';
import { Button } from './button.tsx';
import { readableColumn, spacing } from './theme.ts';

/** Bottom padding that lets scrolling content clear a floating action. */
export const FLOATING_ACTION_CLEARANCE = 88;

interface Props {
  label: string;
  onPress: () => unknown;
  icon?: string;
}

/** The main action of a list screen. Render it as the last child of `Screen`. */
export function FloatingAction({ label, onPress, icon = mdiPlus }: Props): ReactNode {
  return (
    <View style={styles.column}>
      <Button variant="main" icon={icon} label={label} onPress={onPress} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    ...readableColumn,
    position: 'absolute',
    bottom: 0,
    padding: spacing.lg,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  action: { maxWidth: '100%', boxShadow: '0 3px 10px rgba(0, 0, 0, 0.28)' },
});
