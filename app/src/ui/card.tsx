import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing, tones, useAppTheme, type Tone } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface Props {
  children: ReactNode;
  /** Tints the card; it is white by default. */
  tone?: Tone;
  /** Makes the whole card a button, which must then contain no other. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ tone, onPress, style, ...props }: Props): ReactNode {
  const { colors } = useAppTheme();
  const backgroundColor = colors[tone ? tones[tone].background : 'surface'];
  const borderColor = tone ? backgroundColor : colors.outlineVariant;
  const cardStyle = [styles.card, { backgroundColor, borderColor }, style];
  if (onPress) return <Touchable {...props} onPress={onPress} style={cardStyle} />;
  return <View {...props} role={props['aria-label'] ? 'group' : undefined} style={cardStyle} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.lg, padding: spacing.lg, gap: spacing.sm },
});
