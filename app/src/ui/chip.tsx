import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon.tsx';
import { memoizeControl } from './memoize-control.tsx';
import { Text } from './text.tsx';
import { radius, spacing, TOUCH_TARGET, useAppTheme } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface Props {
  /** Without one, the chip shows only its `icon` and needs an `aria-label`. */
  label?: string;
  onPress: () => void;
  selected?: boolean;
  /** `radio` for one choice of several, `checkbox` for a toggle, `button` to run or open something. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: string;
  disabled?: boolean;
  'aria-label'?: string;
}

export const Chip = memoizeControl(function Chip({
  label,
  selected = false,
  role = 'button',
  icon,
  ...props
}: Props): ReactNode {
  const { colors } = useAppTheme();
  const foreground = selected ? 'onPrimary' : 'onSurface';
  const chipColors = selected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineSoft };
  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, chipColors]}
    >
      {icon !== undefined && (
        <Icon path={icon} size={label === undefined ? 22 : 18} color={foreground} />
      )}
      {label !== undefined && (
        <Text color={foreground} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  // One weight for both states, so that selecting a chip never moves its neighbours.
  label: { flexShrink: 1, fontSize: 15, fontWeight: '500' },
});
