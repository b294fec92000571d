import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon.tsx';
import { memoizeControl } from './memoize-control.tsx';
import { Text } from './text.tsx';
import { radius, spacing, TOUCH_TARGET, useAppTheme, type ColorName } from './theme.ts';
import { Touchable } from './touchable.tsx';

type Variant = 'main' | 'primary' | 'tonal' | 'outlined' | 'text' | 'danger';
type VariantColors = { foreground: ColorName; background?: ColorName; border?: ColorName };

const VARIANT_COLORS: Record<Variant, VariantColors> = {
  main: { foreground: 'onAction', background: 'action' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  outlined: { foreground: 'onSurface', background: 'surface', border: 'outlineSoft' },
  text: { foreground: 'primary' },
  danger: { foreground: 'onErrorContainer', background: 'errorContainer' },
};

interface Props {
  label: string;
  onPress: () => unknown;
  /** `main` is the orange action: one per screen. */
  variant?: Variant;
  icon?: string;
  loading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export const Button = memoizeControl(function Button(props: Props): ReactNode {
  const { label, onPress, variant = 'outlined', icon, loading = false, disabled, style } = props;
  const { colors } = useAppTheme();
  const { foreground, background, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={props['aria-label'] ?? label}
      aria-busy={loading}
      disabled={loading || disabled}
      onPress={() => void onPress()}
      style={[
        styles.button,
        variant === 'main' && styles.main,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!loading && icon !== undefined && <Icon path={icon} size={20} color={foreground} />}
      <Text variant="strong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  main: { minHeight: 56, paddingHorizontal: 20, borderRadius: radius.lg },
  label: { flexShrink: 1, textAlign: 'center' },
});
