import type { Day } from '@kennel/domain/calendar';
import { getSeason } from '@kennel/domain/season';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/use-format.ts';
import { useToday } from '@/lib/use-today.ts';
import { Column } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { radius, spacing, useAppTheme } from '@/ui/theme.ts';

export function DateTile({ day }: { day: Day }): ReactNode {
  const { colors } = useAppTheme();
  const { formatDay } = useFormat();
  const today = useToday();
  return (
    <Column style={[styles.tile, { backgroundColor: colors.primaryContainer }]}>
      <Text variant="heading" color="onPrimaryContainer">
        {Number(day.slice(8))}
      </Text>
      <Text variant="small" color="onPrimaryContainer">
        {formatDay(day, 'month')}
      </Text>
      {getSeason(day) !== getSeason(today) && (
        <Text variant="small" color="onPrimaryContainer">
          {day.slice(0, 4)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 52, alignItems: 'center', padding: spacing.xs + 2, borderRadius: radius.md },
});
