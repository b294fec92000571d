import type { OutingFilterOptions } from '@kennel/domain/outings/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePackQuery } from '@/features/dogs/queries.ts';
import { useFormat } from '@/i18n/use-format.ts';
import { ChipRow } from '@/ui/chip-row.tsx';
import type { OutingFilters } from '../query-cache.ts';
import { useOutingText } from '../use-outing-text.ts';
import { FilterChip } from './filter-chip.tsx';

interface Props {
  options: OutingFilterOptions;
  filters: OutingFilters;
  onChange: (filters: OutingFilters) => void;
}

export function FilterChips({ options, filters, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatSeason } = useFormat();
  const { getSpeciesLabel } = useOutingText();
  const pack = usePackQuery().data ?? [];
  const dogs = [...pack].sort((first, second) => Number(second.isOwn) - Number(first.isOwn));
  return (
    <ChipRow scroll>
      <FilterChip
        label={t('dogs.dog')}
        allLabel={t('outings.list.allDogs')}
        options={dogs.map((dog) => ({
          value: dog.id,
          label: dog.isOwn ? dog.name : `${dog.name} (${dog.ownerName})`,
        }))}
        value={filters.dogId}
        onChange={(dogId) => onChange({ ...filters, dogId })}
      />
      <FilterChip
        label={t('outings.fields.game')}
        allLabel={t('outings.list.allGame')}
        options={options.games.map((game) => ({ value: game, label: getSpeciesLabel(game) }))}
        value={filters.game}
        onChange={(game) => onChange({ ...filters, game })}
      />
      <FilterChip
        label={t('outings.list.season')}
        allLabel={t('outings.list.allSeasons')}
        options={options.seasons.map(({ season }) => ({
          value: String(season),
          label: formatSeason(season),
        }))}
        value={filters.season}
        onChange={(season) => onChange({ ...filters, season })}
      />
    </ChipRow>
  );
}
