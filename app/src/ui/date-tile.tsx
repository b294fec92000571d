import type { Day } from '@kennel/domain/calendar';
import { getSeason } from '@kennel/domain/season';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/use-format.ts';
import { useToday } from '@/lib/use-today.ts';
import { getColorStyle } from './color-style.ts';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { radius, spacing, tones, useAppTheme, type Tone } from './theme.ts';

export function DateTile({ day, tone = 'primary' }: { day: Day; tone?: Tone }): ReactNode {
  const { colors } = useAppTheme();
  const { formatDay } = useFormat();
  const today = useToday();
  const { background, foreground } = tones[tone];
  return (
    <Column style={[styles.tile, getColorStyle('backgroundColor', colors[background])]}>
      <Text variant="heading" color={foreground}>
        {Number(day.slice(8))}
      </Text>
      <Text variant="small" color={foreground}>
        {formatDay(day, 'month')}
      </Text>
      {getSeason(day) !== getSeason(today) && (
        <Text variant="small" color={foreground}>
          {day.slice(0, 4)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 52, alignItems: 'center', padding: spacing.xs + 2, borderRadius: radius.md },
});
