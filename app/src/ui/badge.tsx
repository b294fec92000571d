import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getColorStyle } from './color-style.ts';
import { Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { radius, spacing, tones, useAppTheme, type Tone } from './theme.ts';

interface Props {
  label: string;
  tone?: Tone;
  icon?: string;
  /** Truncates the label, for a name in a list row. */
  singleLine?: boolean;
}

export const Badge = memo(function Badge({
  label,
  tone = 'neutral',
  icon,
  singleLine,
}: Props): ReactNode {
  const { colors } = useAppTheme();
  const { background, foreground } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, getColorStyle('backgroundColor', colors[background])]}>
      {icon !== undefined && <Icon path={icon} size={14} color={foreground} />}
      <Text
        variant="label"
        color={foreground}
        numberOfLines={singleLine ? 1 : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radius.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
  label: { flexShrink: 1, fontSize: 13 },
});
