import { getSeason } from '@kennel/domain/season';
import { BEST_MEAN_FIRST, sortPack } from '@kennel/domain/seasons/pack-order';
import type { SeasonScope } from '@kennel/domain/seasons/schemas';
import { mdiDog } from '@mdi/js';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDogsById } from '@/features/outings/dogs-by-id.ts';
import { useToday } from '@/lib/use-today.ts';
import { EmptyState } from '@/ui/empty-state.tsx';
import { List } from '@/ui/list.tsx';
import { QueryView } from '@/ui/query-view.tsx';
import { Text } from '@/ui/text.tsx';
import { usePackFiguresQuery } from '../queries.ts';
import { TableHeadings } from './table-headings.tsx';
import { TableRow } from './table-row.tsx';

export function PackTab({ scope }: { scope: SeasonScope }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const query = usePackFiguresQuery(scope);
  const dogsById = useDogsById();
  const [order, setOrder] = useState(BEST_MEAN_FIRST);
  // Deferred so that the heading updates before the rows render.
  const listOrder = useDeferredValue(order);
  const dogs = useMemo(() => sortPack(query.data ?? [], listOrder), [query.data, listOrder]);
  const isCurrentSeason = scope.season === getSeason(today);

  return (
    <QueryView query={query}>
      {() => (
        <>
          {dogs.length > 0 && <TableHeadings order={order} onChange={setOrder} />}
          <List
            // A new order starts at its first row.
            key={JSON.stringify(listOrder)}
            variant="plain"
            items={dogs}
            getKey={(dog) => dog.dogId}
            renderItem={(dog, index) => (
              <TableRow
                dog={dog}
                today={isCurrentSeason ? today : null}
                sortedColumn={listOrder.column}
                isStriped={index % 2 === 0}
                isLink={dogsById.has(dog.dogId)}
              />
            )}
            onRefresh={query.refetch}
            footer={dogs.length > 0 && <Text variant="caption">{t('seasons.packNote')}</Text>}
            empty={
              <EmptyState
                icon={mdiDog}
                title={t('seasons.table.emptyTitle')}
                message={t('seasons.table.emptyMessage')}
              />
            }
          />
        </>
      )}
    </QueryView>
  );
}
