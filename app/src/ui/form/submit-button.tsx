import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../banner.tsx';
import { Button } from '../button.tsx';
import { submitForm, type SchemaForm } from './use-schema-form.ts';

interface Props<Input extends FieldValues, Output> {
  form: SchemaForm<Input, Output>;
  label?: string;
  onSubmit: (values: Output) => unknown;
}

/** A form's main action, with the reason for a failed attempt above it. */
export function SubmitButton<Input extends FieldValues, Output>(
  props: Props<Input, Output>,
): ReactNode {
  const { form, label, onSubmit } = props;
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      {Object.keys(errors).length > 0 && (
        <Banner tone="danger" message={errors.root?.message ?? t('errors.validation_failed')} />
      )}
      <Button
        variant="main"
        label={label ?? t('common.save')}
        loading={isSubmitting}
        onPress={() => submitForm(form, onSubmit)}
      />
    </>
  );
}
