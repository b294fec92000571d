import { MAX_SCORE } from '@kennel/domain/outings/score';
import { formatMeanScore } from '@kennel/domain/seasons/format';
import { computeGameFigures } from '@kennel/domain/seasons/scores';
import type { DogOutingView, DogSeasonFigures } from '@kennel/domain/seasons/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutingText } from '@/features/outings/use-outing-text.ts';
import { useFormat } from '@/i18n/use-format.ts';
import { BarList } from '../charts/bar-list.tsx';
import { ChartCard } from '../charts/chart-card.tsx';

interface Props {
  title: string;
  means: { label: string; outingCount: number; meanScore: number | null }[];
}

function MeansCard({ title, means }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  // A single mean would only repeat the season's.
  if (means.length < 2) return null;
  const bars = means.map(({ label, outingCount, meanScore }) => ({
    label,
    detail: t('seasons.outingCount', { count: outingCount }),
    value: meanScore ?? 0,
    valueText: formatMeanScore(format, meanScore),
  }));
  return (
    <ChartCard title={title}>
      <BarList bars={bars} maxValue={MAX_SCORE} />
    </ChartCard>
  );
}

export function GameMeansCard({ dogOutings }: { dogOutings: DogOutingView[] }): ReactNode {
  const { t } = useTranslation();
  const { getSpeciesLabel } = useOutingText();
  const means = computeGameFigures(dogOutings).map((figures) => ({
    ...figures,
    label: getSpeciesLabel(figures.game),
  }));
  return <MeansCard title={t('seasons.dog.byGame')} means={means} />;
}

export function SeasonMeansCard({ seasons }: { seasons: DogSeasonFigures[] }): ReactNode {
  const { t } = useTranslation();
  const { formatSeason } = useFormat();
  const means = seasons.map((figures) => ({ ...figures, label: formatSeason(figures.season) }));
  return <MeansCard title={t('seasons.bySeason')} means={means} />;
}
