import type { CareEntryView } from '@kennel/domain/care/views';
import { mdiCloudOffOutline, mdiHomeOutline, mdiMedicalBag } from '@mdi/js';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format.ts';
import { SEED_UPDATED_AT } from '@/lib/seed-query.ts';
import { Banner } from '@/ui/banner.tsx';
import { EmptyState } from '@/ui/empty-state.tsx';
import { IconDisc } from '@/ui/icon-disc.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { LoadingState } from '@/ui/loading-state.tsx';
import { PagedList } from '@/ui/paged-list.tsx';
import { Text } from '@/ui/text.tsx';
import { CARE_ICONS } from './care-icons.ts';
import { useCareLogQuery } from './queries.ts';
import { useCareText } from './use-care-text.ts';
import { useEntryNavigation } from './use-entry-navigation.ts';

const EntryRow = memo(function EntryRow({ entry }: { entry: CareEntryView }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useFormat();
  const { getShortTitle } = useCareText();
  const { editEntry } = useEntryNavigation(entry);
  const { product, batch, cost, restingUntil, notes } = entry;
  const dogCount = entry.dogIds?.length ?? 0;
  const details = [
    formatDay(entry.doneOn),
    dogCount > 1 && t('dogs.dogCount', { count: dogCount }),
    cost !== null && formatMoney(cost),
    batch && t('care.log.batch', { batch }),
    restingUntil && t('care.log.rest', { day: formatDay(restingUntil) }),
  ];
  return (
    <ListRow
      leading={<IconDisc icon={CARE_ICONS[entry.type]} tone="neutral" />}
      title={getShortTitle(entry)}
      subtitle={product}
      onPress={editEntry}
    >
      <Text variant="caption">{details.filter(Boolean).join('\u00a0· ')}</Text>
      {notes ? (
        <Text variant="caption" color="onSurface" numberOfLines={3}>
          {notes}
        </Text>
      ) : null}
    </ListRow>
  );
});

/** The log of a dog, or of the kennel without `dogId`. */
export function CareLog({ dogId, header }: { dogId?: string; header?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const query = useCareLogQuery(dogId);
  const isPartial = query.data !== undefined && query.dataUpdatedAt === SEED_UPDATED_AT;
  const partialStatus = query.isFetching ? (
    <LoadingState />
  ) : (
    <Banner
      icon={mdiCloudOffOutline}
      message={t('care.log.latestOnly')}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
  const logKind = dogId ? 'dog' : 'kennel';
  return (
    <PagedList
      query={query}
      getKey={({ id }) => id}
      renderItem={(entry) => <EntryRow entry={entry} />}
      header={header}
      footer={isPartial && partialStatus}
      empty={
        <EmptyState
          icon={dogId ? mdiMedicalBag : mdiHomeOutline}
          title={t(`care.empty.${logKind}.title`)}
          message={t(`care.empty.${logKind}.message`)}
        />
      }
    />
  );
}
