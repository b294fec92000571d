import type { MeetInput } from '@kennel/domain/meets/schemas';
import type { Place } from '@kennel/domain/places/views';
import { mdiMagnify, mdiMapMarker } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PlacePicker } from '@/features/places/place-picker.tsx';
import { ChipRow } from '@/ui/chip-row.tsx';
import { Chip } from '@/ui/chip.tsx';
import { Field } from '@/ui/form/field.tsx';
import type { SchemaForm } from '@/ui/form/use-schema-form.ts';
import { useRecentMeets } from './queries.ts';

const MAX_RECENT_PLACE_COUNT = 4;

interface Props {
  form: SchemaForm<MeetInput, MeetInput>;
  teamId: string;
}

function useRecentPlaces(teamId: string): Place[] {
  const meets = useRecentMeets(teamId);
  const placesByName = new Map<string, Place>();
  for (const { placeName: name, commune, department, lat, lon } of meets) {
    if (name && !placesByName.has(name))
      placesByName.set(name, { name, commune, department, lat, lon });
  }
  return [...placesByName.values()].slice(0, MAX_RECENT_PLACE_COUNT);
}

/** Offers the places of the team's other meets before the search. */
export function MeetPlaceField({ form, teamId }: Props): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'placeName' });
  const recentPlaces = useRecentPlaces(teamId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('meets.editor.place');
  const isOtherPlace = field.value !== '' && !recentPlaces.some(({ name }) => name === field.value);

  function selectPlace(place: Place): void {
    for (const key of ['commune', 'department', 'lat', 'lon'] as const) {
      form.setValue(key, place[key], { shouldDirty: true });
    }
    field.onChange(place.name);
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipRow role="group" aria-label={label}>
        {recentPlaces.map((place) => (
          <Chip
            key={place.name}
            role="radio"
            label={place.name}
            selected={place.name === field.value}
            onPress={() => selectPlace(place)}
          />
        ))}
        {isOtherPlace && (
          <Chip
            role="radio"
            selected
            icon={mdiMapMarker}
            label={field.value}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        <Chip icon={mdiMagnify} label={t('common.search')} onPress={() => setIsPickerOpen(true)} />
      </ChipRow>
      {isPickerOpen && (
        <PlacePicker onSelect={selectPlace} onClose={() => setIsPickerOpen(false)} />
      )}
    </Field>
  );
}
