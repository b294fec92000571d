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

/** The type of care, and whether it is for dogs or for the kennel. */
export function TypeFields({ form }: { form: CareForm }): ReactNode {
  const { control } = form;
  const { t } = useTranslation();
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: dogsField } = useController({ control, name: 'dogIds' });
  const dogIds = dogsField.value;

  function changeTarget(target: 'dogs' | 'kennel'): void {
    dogsField.onChange(target === 'kennel' ? null : (dogIds ?? []));
  }

  function changeType(type: CareType): void {
    if (isKennelType(type) !== isKennelType(typeField.value)) {
      changeTarget(isKennelType(type) ? 'kennel' : 'dogs');
    }
    // Once hidden, an invalid quantity would block the form with no visible error.
    if (type !== 'food') form.resetField('quantityKg');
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
    </>
  );
}

export function DogsField({ form: { control } }: { form: CareForm }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'dogIds' });
  const { ref, value, onChange } = field;
  if (!value) return null;
  return (
    <DogPicker
      ref={ref}
      label={t('care.fields.dogIds')}
      value={value}
      onChange={onChange}
      error={fieldState.error && t('care.editor.dogRequired')}
    />
  );
}
