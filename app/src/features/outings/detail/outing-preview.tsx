import type { OutingView } from '@kennel/domain/outings/views';
import { capitalizeFirstLetter } from '@kennel/domain/text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format.ts';
import { Card } from '@/ui/card.tsx';
import { Text } from '@/ui/text.tsx';
import { getAudience } from '../audience.ts';
import { useOutingText } from '../use-outing-text.ts';
import { OutingCards } from './outing-cards.tsx';

/** An outing as the content of a sheet, with no link out of it. */
export function OutingPreview({ outing }: { outing: OutingView }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { getTitle, formatKind, formatTimes } = useOutingText();
  const details = [
    capitalizeFirstLetter(formatDay(outing.date, 'weekday')),
    formatTimes(outing),
    formatKind(outing),
    t(`outings.audiences.${getAudience(outing)}`),
    outing.teamName,
    outing.hidePlace && t('outings.detail.placeHidden.others'),
    outing.hideBag && t('outings.detail.bagHidden.others'),
  ];
  return (
    <>
      <Card tone="hero">
        <Text variant="title" color="onHero">
          {getTitle(outing)}
        </Text>
        <Text variant="caption" color="onHero">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Card>
      <OutingCards isPreview outing={outing} />
    </>
  );
}
