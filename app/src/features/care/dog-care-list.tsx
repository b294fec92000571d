import type { CareReminderView } from '@kennel/domain/care/views';
import type { DogView } from '@kennel/domain/dogs/views';
import { matchesSearch } from '@kennel/domain/text';
import { mdiDog, mdiMagnify } from '@mdi/js';
import { router } from 'expo-router';
import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DogAvatar } from '@/features/dogs/dog-avatar.tsx';
import { isGone } from '@/features/dogs/pack-filters.ts';
import { usePackQuery } from '@/features/dogs/queries.ts';
import { EmptyState } from '@/ui/empty-state.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { List } from '@/ui/list.tsx';
import { QueryFallback } from '@/ui/query-view.tsx';
import { SearchField } from '@/ui/search-field.tsx';
import { DueDay } from './due-day.tsx';
import { useRemindersQuery } from './queries.ts';
import { useCareText } from './use-care-text.ts';

const MIN_SEARCHABLE_DOG_COUNT = 10;

interface RowProps {
  dog: DogView;
  nextEntry: CareReminderView | undefined;
}

const DogCareRow = memo(function DogCareRow({ dog, nextEntry }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { getTitle } = useCareText();
  return (
    <ListRow
      leading={<DogAvatar dog={dog} />}
      title={dog.name}
      subtitle={nextEntry ? getTitle(nextEntry) : t('care.noReminder')}
      onPress={() => router.navigate(`/dogs/${dog.id}?tab=care`)}
    >
      {nextEntry && <DueDay dueOn={nextEntry.reminder.dueOn} />}
    </ListRow>
  );
});

/** Each dog with its next reminder. A row opens the dog's log. */
export function DogCareList(): ReactNode {
  const { t } = useTranslation();
  const packQuery = usePackQuery();
  const remindersQuery = useRemindersQuery();
  const [searchText, setSearchText] = useState('');
  const search = useDeferredValue(searchText);
  const reminders = remindersQuery.data;
  if (!packQuery.data) return <QueryFallback query={packQuery} />;
  if (!reminders) return <QueryFallback query={remindersQuery} />;

  const ownDogs = packQuery.data.filter((dog) => dog.isOwn && !isGone(dog));
  const emptyState =
    ownDogs.length === 0 ? (
      <EmptyState
        icon={mdiDog}
        title={t('care.empty.pack.title')}
        message={t('care.empty.pack.message')}
        action={{ label: t('dogs.addDog'), onPress: () => router.navigate('/dogs/new') }}
      />
    ) : (
      <EmptyState icon={mdiMagnify} title={t('dogs.empty.search.title')} />
    );

  return (
    <List
      items={ownDogs.filter(({ name }) => matchesSearch(name, search))}
      getKey={({ id }) => id}
      renderItem={(dog) => (
        <DogCareRow
          dog={dog}
          nextEntry={reminders.find(({ reminder }) => reminder.dogIds?.includes(dog.id))}
        />
      )}
      onRefresh={() => Promise.all([packQuery.refetch(), remindersQuery.refetch()])}
      header={
        ownDogs.length >= MIN_SEARCHABLE_DOG_COUNT && (
          <SearchField label={t('dogs.searchByName')} onChangeText={setSearchText} />
        )
      }
      empty={emptyState}
    />
  );
}
