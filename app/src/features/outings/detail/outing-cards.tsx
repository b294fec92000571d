import type { OutingView } from '@kennel/domain/outings/views';
import { mdiLockOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddMediaButton } from '@/features/media/add-media-button.tsx';
import { UploadList } from '@/features/media/upload-list.tsx';
import { Card } from '@/ui/card.tsx';
import { DetailRow } from '@/ui/detail-row.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Row } from '@/ui/layout.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import { Text } from '@/ui/text.tsx';
import { BestDogCard } from './best-dog-card.tsx';
import { ReportCard } from './report-card.tsx';
import { ScoresCard } from './scores-card.tsx';
import { WeatherCard } from './weather-card.tsx';

interface Props {
  outing: OutingView;
  isPreview?: boolean;
}

function formatPlace({ placeName, commune, department }: OutingView): string {
  const names = [placeName, commune].filter(Boolean).join(', ');
  return department ? `${names} (${department})` : names;
}

export function OutingCards({ outing, isPreview = false }: Props): ReactNode {
  const { t } = useTranslation();
  const bestDog = outing.dogs.find((dog) => dog.isBest);
  // Only the author's copy from the server has a revision.
  const canAddMedia = !isPreview && outing.revision !== undefined;
  return (
    <>
      {bestDog && <BestDogCard dog={bestDog} />}
      <WeatherCard outing={outing} />
      <ReportCard outing={outing} canDeleteMedia={outing.isAuthor && !isPreview} />
      {!isPreview && <UploadList parentId={outing.id} />}
      {canAddMedia && (
        <AddMediaButton placement="detail" outingId={outing.id} media={outing.media} />
      )}
      {outing.dogs.length > 0 && <ScoresCard dogs={outing.dogs} hasLinks={!isPreview} />}
      {outing.placeName ? (
        <RowGroup>
          <DetailRow label={t('outings.fields.place')} value={formatPlace(outing)} />
        </RowGroup>
      ) : null}
      {outing.privateNotes ? (
        <Card tone="neutral">
          <Row>
            <Icon path={mdiLockOutline} size={18} color="onSurfaceVariant" />
            <Text variant="label" color="onSurfaceVariant">
              {t('outings.fields.privateNotes')}
            </Text>
          </Row>
          <Text selectable>{outing.privateNotes}</Text>
        </Card>
      ) : null}
    </>
  );
}
