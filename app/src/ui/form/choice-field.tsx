import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipGroup, type Option } from '../chip-group.tsx';
import { Field, type FieldProps } from './field.tsx';

export function ChoiceField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output> & { options: readonly Option<string | number>[] },
): ReactNode {
  const { control, name, label, hint, options } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <Field ref={ref} label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
