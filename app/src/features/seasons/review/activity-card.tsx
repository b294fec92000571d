import { countHours, countOutings } from '@kennel/domain/seasons/comparison';
import type { SeasonReview } from '@kennel/domain/seasons/views';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/ui/chip-group.tsx';
import { ChartCard } from '../charts/chart-card.tsx';
import { MonthChart } from '../charts/month-chart.tsx';

const METRICS = ['outings', 'hours'] as const;

export function ActivityCard({ review }: { review: SeasonReview }): ReactNode {
  const { t } = useTranslation();
  const [metric, setMetric] = useState<(typeof METRICS)[number]>('outings');
  return (
    <ChartCard title={t('seasons.byMonth')}>
      <ChipGroup
        label={t('seasons.charts.metric')}
        options={METRICS.map((value) => ({ value, label: t(`seasons.metrics.${value}`) }))}
        value={metric}
        onChange={setMetric}
      />
      <MonthChart
        review={review}
        label={t(`seasons.metrics.${metric}`)}
        getValue={metric === 'outings' ? countOutings : countHours}
      />
    </ChartCard>
  );
}
