import { getBirthInitial } from '@kennel/domain/dogs/birth-initial';
import { formatChip } from '@kennel/domain/dogs/chip';
import { dogInputSchema, type DogInput } from '@kennel/domain/dogs/schemas';
import type { OwnDogView } from '@kennel/domain/dogs/views';
import { mdiGenderFemale, mdiGenderMale } from '@mdi/js';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { DogPhotoField } from '@/features/media/dog-photo-field.tsx';
import { useDogPhotoEdit } from '@/features/media/use-dog-photo-edit.ts';
import { useRecordId } from '@/lib/use-record-id.ts';
import { useToday } from '@/lib/use-today.ts';
import { ChoiceField } from '@/ui/form/choice-field.tsx';
import { DateField } from '@/ui/form/date-field.tsx';
import { FormScreen } from '@/ui/form/form-screen.tsx';
import { SuggestionField } from '@/ui/form/suggestion-field.tsx';
import { TextField } from '@/ui/form/text-field.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { SectionTitle } from '@/ui/section-title.tsx';
import { useGoBack } from '@/ui/use-go-back.ts';
import { SUGGESTED_BREEDS } from './breeds.ts';
import { usePackQuery, useSaveDogMutation } from './queries.ts';
import { StatusFields } from './status-fields.tsx';

/** Edits `dog`, or creates a dog without it. */
export function DogEditor({ dog }: { dog?: OwnDogView }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showToast } = useDevice();
  const today = useToday();
  const pack = usePackQuery().data ?? [];
  const dogId = useRecordId(dog?.id);
  const saveMutation = useSaveDogMutation(dogId);
  const photoEdit = useDogPhotoEdit(dogId, dog?.photoUrl);
  const form = useSchemaForm(dogInputSchema, {
    name: dog?.name ?? '',
    sex: dog?.sex,
    breed: dog?.breed ?? '',
    birthDate: dog?.birthDate ?? null,
    specialty: dog?.specialty ?? '',
    studbookNo: dog?.studbookNo ?? '',
    chip: dog?.chip ? formatChip(dog.chip) : '',
    tattoo: dog?.tattoo ?? '',
    status: dog?.status ?? 'hunting',
    restingUntil: dog?.restingUntil ?? null,
  });
  const { control } = form;
  const birthYear = Number((useWatch({ control, name: 'birthDate' }) ?? today).slice(0, 4));

  async function saveDog(input: DogInput): Promise<void> {
    await saveMutation.mutateAsync(input);
    await photoEdit.applyChange();
  }

  function showProfile(): void {
    showToast(t('common.saved'));
    if (dog) goBack();
    else router.replace(`/dogs/${dogId}`);
  }

  return (
    <FormScreen
      title={t(dog ? 'dogs.editor.editTitle' : 'dogs.editor.newTitle')}
      form={form}
      hasOtherChanges={photoEdit.isDirty}
      onSubmit={saveDog}
      onSaved={showProfile}
    >
      <TextField
        control={control}
        name="name"
        label={t('dogs.fields.name')}
        hint={t('dogs.editor.initialHint', {
          year: birthYear,
          initial: getBirthInitial(birthYear),
        })}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <ChoiceField
        control={control}
        name="sex"
        label={t('dogs.fields.sex')}
        options={[
          { value: 'm', label: t('dogs.sexes.m'), icon: mdiGenderMale },
          { value: 'f', label: t('dogs.sexes.f'), icon: mdiGenderFemale },
        ]}
      />
      <DogPhotoField edit={photoEdit} />
      <SuggestionField
        control={control}
        name="breed"
        label={t('dogs.fields.breed')}
        suggestions={[
          ...pack.flatMap(({ breed }) => breed ?? []),
          ...SUGGESTED_BREEDS,
          t('dogs.editor.crossbreed'),
        ]}
      />
      <DateField
        clearable
        control={control}
        name="birthDate"
        label={t('dogs.fields.birthDate')}
        shortcuts={[]}
        maxDay={today}
      />
      <SuggestionField
        control={control}
        name="specialty"
        label={t('dogs.fields.specialty')}
        suggestions={[
          ...pack.flatMap(({ specialty }) => specialty ?? []),
          ...t('dogs.editor.specialties', { returnObjects: true }),
        ]}
      />
      {dog && <StatusFields control={control} />}
      <SectionTitle title={t('dogs.identification')} />
      <TextField
        control={control}
        name="studbookNo"
        label={t('dogs.fields.studbookNo')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="chip"
        label={t('dogs.fields.chip')}
        hint={t('dogs.editor.chipHint')}
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="tattoo"
        label={t('dogs.fields.tattoo')}
        hint={t('dogs.editor.tattooHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
