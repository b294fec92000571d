import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';

export interface PressableViewProps extends ViewProps {
  onPress: () => void;
  disabled?: boolean;
}

/** A view that is dimmed while it is pressed. */
export function PressableView({ style, ...props }: PressableViewProps): ReactNode {
  return <Pressable {...props} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
