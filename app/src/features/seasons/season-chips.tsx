import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format.ts';
import { ChipGroup } from '@/ui/chip-group.tsx';

interface Props {
  seasons: number[];
  value: number;
  onChange: (season: number) => void;
}

export function SeasonChips({ seasons, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatSeason } = useFormat();
  if (seasons.length < 2) return null;
  return (
    <ChipGroup
      scroll
      label={t('seasons.season')}
      options={seasons.map((season) => ({ value: season, label: formatSeason(season) }))}
      value={value}
      onChange={onChange}
    />
  );
}
