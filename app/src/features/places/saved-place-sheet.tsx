import { savedPlaceInputSchema, type SavedPlaceInput } from '@kennel/domain/places/schemas';
import type { Place, SavedPlaceView } from '@kennel/domain/places/views';
import { mdiMagnify } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecordId } from '@/lib/use-record-id.ts';
import { ChipRow } from '@/ui/chip-row.tsx';
import { Chip } from '@/ui/chip.tsx';
import { Field } from '@/ui/form/field.tsx';
import { FormSheet } from '@/ui/form/form-sheet.tsx';
import { TextField } from '@/ui/form/text-field.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { PlaceSearchSheet } from './place-search-sheet.tsx';
import { useSavePlaceMutation } from './queries.ts';

interface Props {
  /** Without an `id`, the initial values of a new place. */
  place: Partial<SavedPlaceView>;
  onSaved?: (place: Place) => void;
  onClose: () => void;
}

export function SavedPlaceSheet({ place, onSaved, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const placeId = useRecordId(place.id);
  const [isSearching, setIsSearching] = useState(false);
  const saveMutation = useSavePlaceMutation(placeId);
  const form = useSchemaForm(savedPlaceInputSchema, { name: '', ...place });
  const communeName = useWatch({ control: form.control, name: 'commune' });

  function setCommune({ name, commune, ...location }: Place): void {
    form.reset(
      { ...form.getValues(), ...location, commune: commune ?? name },
      { keepDefaultValues: true },
    );
    setIsSearching(false);
  }

  async function savePlace(input: SavedPlaceInput): Promise<void> {
    const { id, ...savedPlace } = await saveMutation.mutateAsync(input);
    onSaved?.(savedPlace);
  }

  if (isSearching) {
    return (
      <PlaceSearchSheet
        title={t('places.commune')}
        onSelect={setCommune}
        onClose={() => setIsSearching(false)}
      />
    );
  }
  return (
    <FormSheet
      title={t(place.id ? 'places.edit' : 'places.add')}
      form={form}
      onSubmit={savePlace}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('places.name')}
        autoCapitalize="words"
        {...(!communeName && { enterKeyHint: 'next', onSubmitEditing: () => setIsSearching(true) })}
      />
      <Field label={t('places.commune')} hint={t('places.communeHint')}>
        <ChipRow>
          <Chip
            icon={mdiMagnify}
            label={communeName ?? t('places.chooseCommune')}
            selected={Boolean(communeName)}
            onPress={() => setIsSearching(true)}
          />
        </ChipRow>
      </Field>
    </FormSheet>
  );
}
