import { countDaysBetween, type Day } from '@kennel/domain/calendar';
import type { Interval } from '@kennel/domain/care/intervals';
import { getUrgency } from '@kennel/domain/care/urgency';
import type { CareEntryView } from '@kennel/domain/care/views';
import { capitalizeFirstLetter } from '@kennel/domain/text';
import { useTranslation } from 'react-i18next';
import { isGone } from '@/features/dogs/pack-filters.ts';
import { usePackQuery } from '@/features/dogs/queries.ts';
import { useFormat } from '@/i18n/use-format.ts';
import { useToday } from '@/lib/use-today.ts';

const MAX_NAMED_DOGS = 3;

interface CareText {
  /** "Vaccine", "Food · 120 kg" */
  getShortTitle: (entry: CareEntryView) => string;
  /** "Vaccine · CHPPiL" */
  getTitle: (entry: CareEntryView) => string;
  listDogNames: (dogIds: string[] | null) => string[];
  /** "Kennel", "Sonate, Vénus", "All 12 dogs" */
  describeTargets: (dogIds: string[] | null) => string;
  /** "3 days late", "Today", "Saturday 9 January" */
  describeDueDay: (dueOn: Day) => string;
  /** "+3 months" */
  describeInterval: (interval: Interval) => string;
}

export function useCareText(): CareText {
  const { t } = useTranslation();
  const { formatDay, formatNumber } = useFormat();
  const today = useToday();
  const pack = usePackQuery().data ?? [];

  function getShortTitle({ type, quantityKg }: CareEntryView): string {
    const quantity = quantityKg === null ? null : `${formatNumber(quantityKg)}\u00a0kg`;
    return [t(`care.types.${type}`), quantity].filter(Boolean).join('\u00a0· ');
  }

  function getTitle(entry: CareEntryView): string {
    return [getShortTitle(entry), entry.product].filter(Boolean).join('\u00a0· ');
  }

  function listDogNames(dogIds: string[] | null): string[] {
    const targetIds = new Set(dogIds);
    return pack.filter(({ id }) => targetIds.has(id)).map(({ name }) => name);
  }

  function describeTargets(dogIds: string[] | null): string {
    if (!dogIds) return t('care.kennel');
    const count = dogIds.length;
    const targetIds = new Set(dogIds);
    const names = listDogNames(dogIds);
    if (names.length < count) return t('dogs.dogCount', { count });
    if (count <= MAX_NAMED_DOGS) return names.join(', ');
    const isWholePack = pack.every((dog) => targetIds.has(dog.id) || !dog.isOwn || isGone(dog));
    return isWholePack ? t('care.allDogs', { count }) : t('dogs.dogCount', { count });
  }

  function describeDueDay(dueOn: Day): string {
    const dayCount = countDaysBetween(today, dueOn);
    if (dayCount < 0) return t('care.daysLate', { count: -dayCount });
    if (dayCount === 0) return t('common.today');
    if (dayCount === 1) return t('common.tomorrow');
    const text = formatDay(dueOn, getUrgency(dueOn, today) === 'thisWeek' ? 'weekday' : 'long');
    return capitalizeFirstLetter(text);
  }

  return {
    getShortTitle,
    getTitle,
    listDogNames,
    describeTargets,
    describeDueDay,
    describeInterval: ({ count, unit }) => `+${t(`common.units.${unit}`, { count })}`,
  };
}
