import { formatMeanScore } from '@kennel/domain/seasons/format';
import type { DogSeasonFigures } from '@kennel/domain/seasons/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/use-format.ts';
import { Figure } from '@/ui/figure.tsx';
import { Row } from '@/ui/layout.tsx';
import { ChartCard } from '../charts/chart-card.tsx';

export function DogFiguresCard({ figures }: { figures: DogSeasonFigures }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { season, outingCount, meanScore, bestDogCount } = figures;
  return (
    <ChartCard title={t('seasons.title', { season: format.formatSeason(season) })}>
      <Row style={styles.figures}>
        <Figure value={format.formatNumber(outingCount)} label={t('seasons.columns.outings')} />
        <Figure value={formatMeanScore(format, meanScore)} label={t('seasons.columns.mean')} />
        <Figure
          value={bestDogCount > 0 ? `×\u00a0${bestDogCount}` : '–'}
          label={t('seasons.columns.bestDog')}
        />
      </Row>
    </ChartCard>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-start' } });
