import { getOutingDaylight } from '@kennel/domain/outings/daylight';
import type { OutingCardView, OutingView } from '@kennel/domain/outings/views';
import { mdiCloudOffOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui/banner.tsx';
import { OutingCards } from './outing-cards.tsx';
import { OutingLayout } from './outing-layout.tsx';

interface Props {
  card: OutingCardView;
  onRetry: () => unknown;
}

/** What the list knows of an outing whose details are not on the phone. */
export function OfflineSummary({ card, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const outing: OutingView = {
    ...card,
    daylight: getOutingDaylight(card),
    story: card.storyExcerpt,
    dogs: card.bestDog ? [card.bestDog] : [],
    bestDogId: card.bestDog?.dogId ?? null,
  };
  return (
    <OutingLayout outing={outing}>
      <Banner
        icon={mdiCloudOffOutline}
        message={t('outings.detail.summaryOnly')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
      <OutingCards isPreview outing={outing} />
    </OutingLayout>
  );
}
