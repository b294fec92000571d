import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon.tsx';
import { memoizeControl } from './memoize-control.tsx';
import { radius, TOUCH_TARGET, useAppTheme, type ColorName } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface Props {
  icon: string;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  variant?: 'plain' | 'tonal';
  color?: ColorName;
  disabled?: boolean;
}

export const IconButton = memoizeControl(function IconButton({
  icon,
  label,
  onPress,
  variant,
  color,
  disabled,
}: Props): ReactNode {
  const { colors } = useAppTheme();
  const isTonal = variant === 'tonal';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={[styles.button, isTonal && { backgroundColor: colors.primaryContainer }]}
    >
      <Icon path={icon} color={color ?? (isTonal ? 'onPrimaryContainer' : 'onSurface')} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
