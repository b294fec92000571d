import { CARE_TYPES, type CareType } from '@kennel/domain/care/care-types';
import { mdiDog, mdiHomeOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DogPicker } from '@/features/dogs/dog-picker.tsx';
import { ChipGroup } from '@/ui/chip-group.tsx';
import { Field } from '@/ui/form/field.tsx';
import { isKennelType, type CareForm } from './care-form.ts';
import { CARE_ICONS } from './care-icons.ts';

/** The type of care, and the dogs or the kennel that it is for. */
export function SubjectFields({ form: { control } }: { form: CareForm }): ReactNode {
  const { t } = useTranslation();
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: dogsField, fieldState: dogsState } = useController({ control, name: 'dogIds' });
  const dogIds = dogsField.value;

  function changeTarget(target: 'dogs' | 'kennel'): void {
    dogsField.onChange(target === 'kennel' ? null : (dogIds ?? []));
  }

  function changeType(type: CareType): void {
    if (isKennelType(type) !== isKennelType(typeField.value)) {
      changeTarget(isKennelType(type) ? 'kennel' : 'dogs');
    }
    typeField.onChange(type);
  }

  return (
    <>
      <ChipGroup
        label={t('care.fields.type')}
        options={CARE_TYPES.map((value) => ({
          value,
          label: t(`care.types.${value}`),
          icon: CARE_ICONS[value],
        }))}
        value={typeField.value}
        onChange={changeType}
      />
      <Field label={t('care.fields.target')}>
        <ChipGroup
          label={t('care.fields.target')}
          options={[
            { value: 'dogs', label: t('care.fields.dogs'), icon: mdiDog },
            { value: 'kennel', label: t('care.kennel'), icon: mdiHomeOutline },
          ]}
          value={dogIds ? 'dogs' : 'kennel'}
          onChange={changeTarget}
        />
      </Field>
      {dogIds && (
        <DogPicker
          label={t('care.fields.dogIds')}
          value={dogIds}
          onChange={dogsField.onChange}
          error={dogsState.error && t('care.editor.dogRequired')}
        />
      )}
    </>
  );
}
