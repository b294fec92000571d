import type { MeetSummary } from '@kennel/domain/meets/views';
import { capitalizeFirstLetter } from '@kennel/domain/text';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format.ts';
import { useToday } from '@/lib/use-today.ts';

/** `schedule` reads "Saturday 9 January · 08:30". */
export function useMeetLabels(meet: MeetSummary): { title: string; schedule: string } {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const day = meet.date === useToday() ? t('common.today') : formatDay(meet.date, 'weekday');
  return {
    title: meet.placeName ?? t('meets.hiddenPlace'),
    schedule: [capitalizeFirstLetter(day), meet.time].filter(Boolean).join(' · '),
  };
}
