import { compareSeasons } from '@kennel/domain/seasons/comparison';
import type { SeasonReview } from '@kennel/domain/seasons/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFormat } from '@/i18n/use-format.ts';
import { Card } from '@/ui/card.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';

/** At the default text size: two totals to a line on a phone, and four on a desktop. */
const MIN_TOTAL_WIDTH = 130;

export function TotalsCard({ review }: { review: SeasonReview }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatSeason } = useFormat();
  const flexBasis = MIN_TOTAL_WIDTH * useWindowDimensions().fontScale;
  const previousSeason = formatSeason(review.previous.season);
  return (
    <Card aria-label={t('seasons.summary')}>
      <Row wrap gap="md">
        {compareSeasons(review).map(({ metric, value, previousValue }) => (
          <Column key={metric} accessible style={[styles.total, { flexBasis }]}>
            <Row wrap style={styles.figure}>
              <Text variant="display">{formatNumber(value)}</Text>
              <Text>{t(`seasons.totals.${metric}`, { count: value })}</Text>
            </Row>
            {review.previous.outingCount > 0 && (
              <Text variant="caption">
                {t('seasons.valueInSeason', { value: previousValue, season: previousSeason })}
              </Text>
            )}
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1 },
  figure: { alignItems: 'baseline', rowGap: 0 },
});
