import { dogInputSchema, type DogInput } from '@kennel/domain/dogs/schemas';
import type { OwnDogView } from '@kennel/domain/dogs/views';
import { mdiCheckAll } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button.tsx';
import { FormSheet } from '@/ui/form/form-sheet.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { DogPicker } from './dog-picker.tsx';
import { isGone } from './pack-filters.ts';
import { useChangeStatusMutation, usePackQuery } from './queries.ts';
import { StatusFields } from './status-fields.tsx';

/** Changes the status of `dog`, and of any other dogs that the user adds. */
export function StatusSheet({ dog, onClose }: { dog: OwnDogView; onClose: () => void }): ReactNode {
  const { name, sex, status, restingUntil } = dog;
  const { t } = useTranslation();
  const form = useSchemaForm(dogInputSchema, { name, sex, status, restingUntil });
  const statusMutation = useChangeStatusMutation();
  const [isPickerShown, setIsPickerShown] = useState(false);
  const [addedIds, setAddedIds] = useState<string[]>([]);
  const pack = usePackQuery().data ?? [];
  const hasOtherDogs = pack.some((other) => other.isOwn && !isGone(other) && other.id !== dog.id);
  const dogs = [dog, ...pack.filter(({ id }) => addedIds.includes(id))];

  return (
    <FormSheet
      title={name}
      form={form}
      submitLabel={t('dogs.profile.saveStatus', { count: dogs.length })}
      onSubmit={(input: DogInput) => statusMutation.mutateAsync({ ...input, dogs })}
      onClose={onClose}
    >
      <StatusFields control={form.control} />
      {isPickerShown && (
        <DogPicker
          label={t('dogs.profile.sameStatusFor')}
          filter={({ id }) => id !== dog.id}
          value={addedIds}
          onChange={setAddedIds}
        />
      )}
      {!isPickerShown && hasOtherDogs && (
        <Button
          variant="tonal"
          icon={mdiCheckAll}
          label={t('dogs.profile.applyToOthers')}
          onPress={() => setIsPickerShown(true)}
        />
      )}
    </FormSheet>
  );
}
