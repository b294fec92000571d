import { memo, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { getColorStyle } from './color-style.ts';
import { TITLE_FONT, useAppTheme, type ColorName } from './theme.ts';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  /** Defaults to `onSurfaceVariant` for `caption` and `small`, and to `onSurface` otherwise. */
  color?: ColorName;
}

export const Text = memo(function Text({
  variant = 'body',
  color,
  style,
  ...props
}: Props): ReactNode {
  const { colors } = useAppTheme();
  const isMuted = variant === 'caption' || variant === 'small';
  const colorName = color ?? (isMuted ? 'onSurfaceVariant' : 'onSurface');
  const colorStyle = getColorStyle('color', colors[colorName]);
  return <NativeText {...props} style={[variants[variant], colorStyle, style]} />;
});

const variants = StyleSheet.create({
  display: { fontFamily: TITLE_FONT, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: TITLE_FONT, fontSize: 21, lineHeight: 27 },
  heading: { fontFamily: TITLE_FONT, fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 19 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  small: { fontSize: 12, lineHeight: 16 },
});
