import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/use-format.ts';
import { Icon } from '@/ui/icon.tsx';
import { Text } from '@/ui/text.tsx';
import { radius, spacing, TOUCH_TARGET, useAppTheme, type ColorName } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';

interface Props extends ComponentProps<typeof Touchable> {
  icon: string;
  iconColor?: ColorName;
  count: number;
  outlined?: boolean;
}

export function CountButton({ icon, iconColor, count, outlined, ...props }: Props): ReactNode {
  const { colors } = useAppTheme();
  const { formatNumber } = useFormat();
  const outline = outlined && { borderWidth: 1, borderColor: colors.outline };
  return (
    <Touchable {...props} style={[styles.button, outline]}>
      <Icon path={icon} size={22} color={iconColor} />
      <Text>{formatNumber(count)}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
