import { getPlaceKey, toPlace, toPlaceFields } from '@kennel/domain/outings/recent-values';
import type { Place } from '@kennel/domain/places/views';
import { mdiMagnify, mdiMapMarker } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlacePicker } from '@/features/places/place-picker.tsx';
import { ChipRow } from '@/ui/chip-row.tsx';
import { Chip } from '@/ui/chip.tsx';
import { updateContent, useEditorState, type EditorProps } from './editor-store.ts';
import { useSuggestions } from './use-suggestions.ts';

export function PlaceChips({ editor }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const recentPlaces = useSuggestions().places;
  const selectedPlace = useEditorState(editor, ({ draft }) => toPlace(draft.content));
  // The initial or searched place comes first, where it is seen without scrolling.
  const [leadingPlace, setLeadingPlace] = useState(selectedPlace);
  const [isSearching, setIsSearching] = useState(false);

  const places = [leadingPlace, ...recentPlaces, selectedPlace].filter((place) => place !== null);
  const placesByKey = new Map(places.map((place) => [getPlaceKey(place), place]));
  const selectedKey = selectedPlace && getPlaceKey(selectedPlace);

  function selectSearchResult(place: Place): void {
    setLeadingPlace(place);
    updateContent(editor, toPlaceFields(place));
  }

  return (
    <>
      <ChipRow scroll role="group" aria-label={t('outings.fields.place')}>
        <Chip
          icon={mdiMagnify}
          label={t(places.length > 0 ? 'outings.fields.place' : 'outings.editor.searchPlace')}
          aria-label={t('outings.editor.searchPlace')}
          onPress={() => setIsSearching(true)}
        />
        {[...placesByKey].map(([key, place]) => (
          <Chip
            key={key}
            role="radio"
            icon={mdiMapMarker}
            label={place.name}
            selected={key === selectedKey}
            onPress={() => updateContent(editor, toPlaceFields(key === selectedKey ? null : place))}
          />
        ))}
      </ChipRow>
      {isSearching && (
        <PlacePicker onSelect={selectSearchResult} onClose={() => setIsSearching(false)} />
      )}
    </>
  );
}
