import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PressableView, type PressableViewProps } from '@/device/pressable-view';

/** The base of everything tappable: a button by default, dimmed while pressed or disabled. */
export function Touchable({ style, ...props }: PressableViewProps): ReactNode {
  return (
    <PressableView role="button" {...props} style={[style, props.disabled && styles.disabled]} />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.4 } });
