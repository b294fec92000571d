import { isKnownSpecies } from '@kennel/domain/outings/game';
import type { BagItem } from '@kennel/domain/outings/schemas';
import type { OutingDogView, OutingSummary } from '@kennel/domain/outings/views';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

interface OutingText {
  /** "Wild boar at Les Vans" */
  getTitle: (outing: Pick<OutingSummary, 'game' | 'kind' | 'placeName'>) => string;
  getSpeciesLabel: (species: string) => string;
  /** The noun that follows `count`: "hares". */
  getSpeciesNoun: (item: BagItem) => string;
  /** The dog's name, or "former dog" and the like. */
  getDogLabel: (dog: Pick<OutingDogView, 'display' | 'name'>) => string;
  /** "1 wild boar, 2 hares" */
  formatBag: (bag: readonly BagItem[]) => string;
  /** "08:30 – 13:00" */
  formatTimes: (outing: Pick<OutingSummary, 'start' | 'end'>) => string | null;
}

function createOutingText(t: TFunction): OutingText {
  const getSpeciesLabel = (species: string): string =>
    isKnownSpecies(species) ? t(`outings.species.${species}`) : species;
  const getSpeciesNoun = ({ species, count }: BagItem): string =>
    isKnownSpecies(species) ? t(`outings.speciesNouns.${species}`, { count }) : species;

  return {
    getSpeciesLabel,
    getSpeciesNoun,
    getTitle({ game, kind, placeName }) {
      const subject = game ? getSpeciesLabel(game) : t(`outings.kinds.${kind}`);
      return placeName ? t('outings.titleAtPlace', { subject, place: placeName }) : subject;
    },
    getDogLabel: ({ display, name }) =>
      display === 'named' ? (name ?? '') : t(`outings.unnamedDogs.${display}`),
    formatBag: (bag) =>
      bag
        .filter((item) => item.count > 0)
        .map((item) => `${item.count} ${getSpeciesNoun(item)}`)
        .join(', '),
    formatTimes({ start, end }) {
      if (start && end) return `${start} – ${end}`;
      if (start) return t('outings.times.from', { time: start });
      return end && t('outings.times.until', { time: end });
    },
  };
}

export function useOutingText(): OutingText {
  const { t } = useTranslation();
  return useMemo(() => createOutingText(t), [t]);
}
