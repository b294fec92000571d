import type { SavedPlaceView } from '@kennel/domain/places/views';
import { mdiMapMarkerStarOutline, mdiTrashCanOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/ui/empty-state.tsx';
import { FloatingAction } from '@/ui/floating-action.tsx';
import { Header } from '@/ui/header.tsx';
import { IconButton } from '@/ui/icon-button.tsx';
import { List } from '@/ui/list.tsx';
import { QueryView } from '@/ui/query-view.tsx';
import { Screen } from '@/ui/screen.tsx';
import { useConfirm } from '@/ui/use-confirm.tsx';
import { PlaceRow } from './place-row.tsx';
import { useDeletePlaceMutation, useSavedPlacesQuery } from './queries.ts';
import { SavedPlaceSheet } from './saved-place-sheet.tsx';

export function SavedPlacesScreen(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const placesQuery = useSavedPlacesQuery();
  const deleteMutation = useDeletePlaceMutation();
  const [editedPlace, setEditedPlace] = useState<Partial<SavedPlaceView> | null>(null);

  async function confirmDeletion({ id, name }: SavedPlaceView): Promise<void> {
    const isConfirmed = await confirm({
      title: t('places.deleteTitle', { name }),
      message: t('places.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(id);
  }

  return (
    <Screen header={<Header title={t('places.saved')} />}>
      <QueryView query={placesQuery}>
        {(places) => (
          <List
            items={places}
            getKey={(place) => place.id}
            onRefresh={placesQuery.refetch}
            empty={
              <EmptyState
                icon={mdiMapMarkerStarOutline}
                title={t('places.emptyTitle')}
                message={t('places.emptyMessage')}
              />
            }
            renderItem={(place) => (
              <PlaceRow
                isOwn
                place={place}
                onPress={() => setEditedPlace(place)}
                action={
                  <IconButton
                    icon={mdiTrashCanOutline}
                    label={t('places.delete', { name: place.name })}
                    onPress={() => void confirmDeletion(place)}
                  />
                }
              />
            )}
          />
        )}
      </QueryView>
      <FloatingAction label={t('places.add')} onPress={() => setEditedPlace({})} />
      {editedPlace && <SavedPlaceSheet place={editedPlace} onClose={() => setEditedPlace(null)} />}
    </Screen>
  );
}
