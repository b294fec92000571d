import { countAnimals, countSpecies } from '@kennel/domain/seasons/totals';
import type { SeasonReview } from '@kennel/domain/seasons/views';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutingText } from '@/features/outings/use-outing-text.ts';
import { useFormat } from '@/i18n/use-format.ts';
import { ChipGroup } from '@/ui/chip-group.tsx';
import { BarList } from '../charts/bar-list.tsx';
import { ChartCard } from '../charts/chart-card.tsx';
import { MonthChart } from '../charts/month-chart.tsx';

/** No species has an empty name. */
const ALL_SPECIES = '';

export function BagCards({ review }: { review: SeasonReview }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatSeason } = useFormat();
  const { getSpeciesLabel } = useOutingText();
  const [selectedSpecies, setSelectedSpecies] = useState(ALL_SPECIES);
  const { current, previous } = review;
  // The species chosen in another season may be missing from this one.
  const shownSpecies =
    countSpecies(current.bag, selectedSpecies) > 0 ? selectedSpecies : ALL_SPECIES;

  const options = [
    { value: ALL_SPECIES, label: t('common.all') },
    ...current.bag.map(({ species }) => ({ value: species, label: getSpeciesLabel(species) })),
  ];
  const bars = current.bag.map(({ species, count }) => {
    const comparison = t('seasons.valueInSeason', {
      value: countSpecies(previous.bag, species),
      season: formatSeason(previous.season),
    });
    return {
      label: getSpeciesLabel(species),
      detail: previous.outingCount > 0 ? comparison : '',
      value: count,
      valueText: formatNumber(count),
    };
  });

  return (
    <>
      <ChartCard title={t('seasons.charts.bySpecies')}>
        <BarList bars={bars} />
      </ChartCard>
      <ChartCard title={t('seasons.charts.bagByMonth')}>
        {current.bag.length > 1 && (
          <ChipGroup
            scroll
            label={t('seasons.charts.species')}
            options={options}
            value={shownSpecies}
            onChange={setSelectedSpecies}
          />
        )}
        <MonthChart
          review={review}
          label={getSpeciesLabel(shownSpecies) || t('seasons.metrics.bag')}
          getValue={({ bag }) =>
            shownSpecies === ALL_SPECIES ? countAnimals(bag) : countSpecies(bag, shownSpecies)
          }
        />
      </ChartCard>
    </>
  );
}
