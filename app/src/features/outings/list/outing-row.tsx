import type { OutingCardView } from '@kennel/domain/outings/views';
import { mdiAccountGroup, mdiPencilOutline, mdiTrophy } from '@mdi/js';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadBadge } from '@/features/media/upload-badge.tsx';
import { Badge } from '@/ui/badge.tsx';
import { DateTile } from '@/ui/date-tile.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Row } from '@/ui/layout.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { AUDIENCE_ICONS, getAudience } from '../audience.ts';
import { useOutingText } from '../use-outing-text.ts';

interface Props {
  outing: OutingCardView;
  showsTeam: boolean;
}

export const OutingRow = memo(function OutingRow({ outing, showsTeam }: Props): ReactNode {
  const { t } = useTranslation();
  const { getTitle, getDogLabel, formatBag, formatKind } = useOutingText();
  const audience = getAudience(outing);
  const isMeetReport = outing.status === 'draft';
  const details = [
    !outing.isAuthor && t('outings.list.byAuthor', { name: outing.author.displayName }),
    outing.huntName ?? formatKind(outing),
    outing.dogCount > 0 && t('dogs.dogCount', { count: outing.dogCount }),
    formatBag(outing.bag ?? []),
  ];

  return (
    <ListRow
      leading={<DateTile day={outing.date} />}
      title={getTitle(outing)}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <Icon
          path={AUDIENCE_ICONS[audience]}
          size={18}
          color="onSurfaceVariant"
          label={t(`outings.audiences.${audience}`)}
        />
      }
      onPress={() => router.navigate(`/outings/${outing.id}${isMeetReport ? '/edit' : ''}`)}
    >
      <Row wrap gap="xs">
        {isMeetReport && (
          <Badge
            tone="info"
            icon={mdiPencilOutline}
            label={t('outings.detail.unfinishedReport.action')}
          />
        )}
        {outing.bestDog && (
          <Badge singleLine tone="gold" icon={mdiTrophy} label={getDogLabel(outing.bestDog)} />
        )}
        {showsTeam && outing.teamName !== null && (
          <Badge singleLine icon={mdiAccountGroup} label={outing.teamName} />
        )}
        <UploadBadge parentId={outing.id} />
      </Row>
    </ListRow>
  );
});
