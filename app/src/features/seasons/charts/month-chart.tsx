import { compareMonths } from '@kennel/domain/seasons/comparison';
import type { PeriodTotals, SeasonReview } from '@kennel/domain/seasons/views';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/use-format.ts';
import { Column, Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { useAppTheme, type ColorName } from '@/ui/theme.ts';
import { Legend } from './legend.tsx';

const MAX_BAR_HEIGHT = 108;
const VALUE_LABEL_HEIGHT = 22;
const MAX_FONT_SCALE = 1.2;
/** With more months than this, a phone has room for initials only. */
const MAX_NAMED_MONTH_COUNT = 8;

interface Props {
  review: SeasonReview;
  /** Names the value in the text alternative. */
  label: string;
  getValue: (month: PeriodTotals) => number;
}

function Bar(props: {
  value: number;
  maxValue: number;
  color: ColorName;
  hasLabel: boolean;
}): ReactNode {
  const { value, maxValue, color, hasLabel } = props;
  const { colors } = useAppTheme();
  const height = (MAX_BAR_HEIGHT * value) / maxValue;
  return (
    <View style={styles.barColumn}>
      {hasLabel && value > 0 && (
        <Text
          variant="small"
          color={color === 'primary' ? 'onSurface' : undefined}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.value, color === 'primary' && styles.currentValue]}
        >
          {value}
        </Text>
      )}
      <View style={[styles.bar, { height, backgroundColor: colors[color] }]} />
    </View>
  );
}

/** One bar a month, beside that of the season before. */
export function MonthChart({ review, label, getValue }: Props): ReactNode {
  const { colors } = useAppTheme();
  const { formatDay, formatSeason } = useFormat();
  const months = compareMonths(review, getValue).map((month) => ({
    ...month,
    name: formatDay(month.firstDay, 'month'),
  }));
  const maxValue = Math.max(1, ...months.flatMap((month) => [month.value, month.previousValue]));
  const isNarrow = months.length > MAX_NAMED_MONTH_COUNT;
  const hasPrevious = review.previous.outingCount > 0;
  const currentName = formatSeason(review.current.season);
  const previousName = formatSeason(review.previous.season);

  function describeSeries(seasonName: string, key: 'value' | 'previousValue'): string {
    const values = months.map((month) => `${month.name} ${month[key]}`);
    return `${label}, ${seasonName}: ${values.join(', ')}.`;
  }
  const descriptions = [describeSeries(currentName, 'value')];
  if (hasPrevious) descriptions.push(describeSeries(previousName, 'previousValue'));

  return (
    <Column gap="sm" accessible role="img" aria-label={descriptions.join(' ')}>
      <Row style={styles.plot}>
        {months.map(({ name, value, previousValue }) => (
          <Column key={name} fill gap="xs">
            <Row style={[styles.month, { borderColor: colors.outlineSoft }]}>
              {hasPrevious && (
                <Bar
                  value={previousValue}
                  maxValue={maxValue}
                  color="outlineSoft"
                  hasLabel={!isNarrow}
                />
              )}
              <Bar value={value} maxValue={maxValue} color="primary" hasLabel />
            </Row>
            <Text variant="small" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.monthName}>
              {isNarrow ? name.charAt(0).toUpperCase() : name}
            </Text>
          </Column>
        ))}
      </Row>
      {hasPrevious && (
        <Legend
          entries={[
            { label: previousName, color: 'outlineSoft', mark: 'bar' },
            { label: currentName, color: 'primary', mark: 'bar' },
          ]}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { gap: 0, alignItems: 'flex-start' },
  month: {
    height: MAX_BAR_HEIGHT + VALUE_LABEL_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: 3,
    borderBottomWidth: 1,
  },
  barColumn: { flex: 1, maxWidth: 20, alignItems: 'center' },
  bar: { alignSelf: 'stretch', borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  // Wider than its bar, so that three digits stay on one line.
  value: { width: 40, textAlign: 'center' },
  currentValue: { fontWeight: '600' },
  monthName: { textAlign: 'center' },
});
