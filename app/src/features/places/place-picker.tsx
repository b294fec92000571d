import type { Place } from '@kennel/domain/places/views';
import { mdiFormTextbox, mdiMapMarkerPlusOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/lib/use-is-online.ts';
import { Icon } from '@/ui/icon.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import { PlaceSearchSheet } from './place-search-sheet.tsx';
import { SavedPlaceSheet } from './saved-place-sheet.tsx';

interface Props {
  initialQuery?: string;
  onSelect: (place: Place) => void;
  /** Called after `onSelect` too. */
  onClose: () => void;
}

/** Picks a commune, one of the user's places, or any name. Mount it to open it. */
export function PlacePicker({ initialQuery, onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [newPlaceName, setNewPlaceName] = useState<string | null>(null);

  function selectPlace(place: Place): void {
    onSelect(place);
    onClose();
  }

  if (newPlaceName !== null) {
    return <SavedPlaceSheet place={{ name: newPlaceName }} onSaved={onSelect} onClose={onClose} />;
  }
  return (
    <PlaceSearchSheet
      title={t('places.title')}
      initialQuery={initialQuery}
      onSelect={selectPlace}
      onClose={onClose}
      renderOtherChoices={(name) => (
        <RowGroup>
          {isOnline && (
            <ListRow
              leading={<Icon path={mdiMapMarkerPlusOutline} />}
              title={t('places.saveAs', { name })}
              subtitle={t('places.saveAsHint')}
              onPress={() => setNewPlaceName(name)}
            />
          )}
          <ListRow
            leading={<Icon path={mdiFormTextbox} />}
            title={t('places.useAsTyped', { name })}
            subtitle={t('places.useAsTypedHint')}
            onPress={() =>
              selectPlace({ name, commune: null, department: null, lat: null, lon: null })
            }
          />
        </RowGroup>
      )}
    />
  );
}
