import type { DogView } from '@kennel/domain/dogs/views';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format.ts';

// U+FE0E asks for the text glyph; phones would otherwise draw an emoji.
export const SEX_SYMBOLS = { m: '♂\uFE0E', f: '♀\uFE0E' };

/** "Resting until 20 Jan" for an own dog; only "Available" or not for a teammate's. */
export function useStatusLabel(dog: DogView): string {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  if (!dog.isOwn) return t(dog.isAvailable ? 'dogs.available' : 'dogs.unavailable');
  if (dog.restingUntil)
    return t('dogs.restingUntil', { day: formatDay(dog.restingUntil, 'short') });
  return t(`dogs.statuses.${dog.sex}.${dog.status}`);
}
