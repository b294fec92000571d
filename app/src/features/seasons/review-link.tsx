import { mdiChartBar } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/ui/icon-disc.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { RowGroup } from '@/ui/row-group.tsx';

/** Opens the user's own review, of the current season unless `season` is set. */
export function ReviewLink({ season }: { season?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconDisc icon={mdiChartBar} tone="gold" />}
        title={t('seasons.review')}
        subtitle={t('seasons.reviewHint')}
        onPress={() => router.navigate(season ? `/seasons?season=${season}` : '/seasons')}
      />
    </RowGroup>
  );
}
