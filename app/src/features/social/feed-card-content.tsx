import type { FeedCardView } from '@kennel/domain/outings/views';
import { mdiAccountGroup, mdiBugle, mdiPaw, mdiTrophy } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/ui/badge.tsx';
import { Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { MediaPreview } from '../media/media-preview.tsx';
import { useOutingText } from '../outings/use-outing-text.ts';

export function FeedCardContent({ outing }: { outing: FeedCardView }): ReactNode {
  const { t } = useTranslation();
  const { getTitle, getDogLabel, formatBag } = useOutingText();
  const { bestDog, dogCount, storyExcerpt, teamName } = outing;
  const bag = formatBag(outing.bag ?? []);
  const hasBadges = dogCount > 0 || bag !== '' || teamName !== null;

  return (
    <>
      <Text variant="title">{getTitle(outing)}</Text>
      <MediaPreview media={outing.media} />
      {/* A paragraph break would spend one of the three lines. */}
      {storyExcerpt !== null && <Text numberOfLines={3}>{storyExcerpt.replace(/\n+/g, ' ')}</Text>}
      {hasBadges && (
        <Row wrap gap="xs">
          {bestDog && (
            <Badge singleLine tone="gold" icon={mdiTrophy} label={getDogLabel(bestDog)} />
          )}
          {bag !== '' && <Badge tone="primary" icon={mdiBugle} label={bag} />}
          {dogCount > 0 && <Badge icon={mdiPaw} label={t('dogs.dogCount', { count: dogCount })} />}
          {teamName !== null && <Badge singleLine icon={mdiAccountGroup} label={teamName} />}
        </Row>
      )}
    </>
  );
}
