import { formatPlace } from '@kennel/domain/seasons/format';
import type { PlaceTotals } from '@kennel/domain/seasons/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutingText } from '@/features/outings/use-outing-text.ts';
import { useFormat } from '@/i18n/use-format.ts';
import { BarList } from '../charts/bar-list.tsx';
import { ChartCard } from '../charts/chart-card.tsx';

export function PlacesCard({ places }: { places: PlaceTotals[] }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { formatBag } = useOutingText();
  const bars = places.map((place) => ({
    label: formatPlace(place),
    detail: formatBag(place.bag),
    value: place.outingCount,
    valueText: formatNumber(place.outingCount),
  }));
  return (
    <ChartCard title={t('seasons.charts.byPlace')}>
      <BarList bars={bars} />
    </ChartCard>
  );
}
