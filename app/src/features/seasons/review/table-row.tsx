import { countDaysBetween, type Day } from '@kennel/domain/calendar';
import { formatDayInStyle } from '@kennel/domain/day-styles';
import { formatMeanScore } from '@kennel/domain/seasons/format';
import {
  FIGURE_COLUMNS,
  type FigureColumn,
  type PackOrder,
} from '@kennel/domain/seasons/pack-order';
import { computeMeanScore } from '@kennel/domain/seasons/scores';
import type { PackDogFigures } from '@kennel/domain/seasons/views';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/use-format.ts';
import { Text } from '@/ui/text.tsx';
import { radius, spacing, useAppTheme } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { FormBars } from '../charts/form-bars.tsx';
import { MAX_FIGURE_FONT_SCALE, useTableLayout } from './table-layout.ts';

interface Props {
  dog: PackDogFigures;
  /** Null for a past season, whose last outings are shown as dates. */
  today: Day | null;
  sortedColumn: PackOrder['column'];
  isStriped: boolean;
  /** False for a teammate's dog that is not shared, whose profile is not available. */
  isLink: boolean;
}

function useLastOutTexts(
  lastOutOn: Day | null,
  today: Day | null,
): { cell: string; spoken: string } {
  const { t } = useTranslation();
  const { locale, formatDay } = useFormat();
  if (lastOutOn === null) return { cell: '–', spoken: '–' };
  if (today === null) {
    return { cell: formatDayInStyle(locale, lastOutOn, 'short'), spoken: formatDay(lastOutOn) };
  }
  // A teammate in an earlier time zone can log an outing dated tomorrow.
  const dayCount = Math.max(0, countDaysBetween(lastOutOn, today));
  return {
    cell: t('seasons.table.shortDays', { days: dayCount }),
    spoken: t('seasons.table.daysAgo', { count: dayCount }),
  };
}

export const TableRow = memo(function TableRow({
  dog,
  today,
  sortedColumn,
  isStriped,
  isLink,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const format = useFormat();
  const layout = useTableLayout();
  const lastOut = useLastOutTexts(dog.lastOutOn, today);
  const cells: Record<FigureColumn, string> = {
    outings: String(dog.outingCount),
    mean: formatMeanScore(format, dog.meanScore),
    bestDog: String(dog.bestDogCount),
    form: formatMeanScore(format, computeMeanScore(dog.recentScores)),
    lastOut: lastOut.cell,
  };
  const spokenCells = FIGURE_COLUMNS.map((column) =>
    t('common.form.fieldValue', {
      label: t(`seasons.columns.${column}`),
      value: column === 'lastOut' ? lastOut.spoken : cells[column],
    }),
  );

  const rowProps = {
    'aria-label': [dog.name, ...spokenCells].join('. '),
    style: [layout.row, styles.row, isStriped && { backgroundColor: colors.surface }],
  };
  const content = (
    <>
      <View style={layout.name}>
        <Text variant="label" numberOfLines={2}>
          {dog.name}
        </Text>
      </View>
      <View style={layout.figures}>
        {FIGURE_COLUMNS.map((column) => (
          <View key={column} style={styles.cell}>
            <Text
              variant={column === sortedColumn ? 'label' : 'caption'}
              color="onSurface"
              maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
              style={styles.figure}
            >
              {cells[column]}
            </Text>
            {column === 'form' && <FormBars scores={dog.recentScores} />}
          </View>
        ))}
      </View>
    </>
  );

  return isLink ? (
    <Touchable
      {...rowProps}
      role="link"
      onPress={() => router.navigate(`/dogs/${dog.dogId}?tab=outings`)}
    >
      {content}
    </Touchable>
  ) : (
    <View {...rowProps} accessible role="group">
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  // Reaches into the list's padding, so that the name has room at 360 px.
  row: {
    minHeight: 52,
    marginHorizontal: -spacing.sm,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  figure: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
