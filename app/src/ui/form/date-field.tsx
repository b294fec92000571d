import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DateChips, type DateChoices } from './date-chips.tsx';
import { Field, type FieldProps } from './field.tsx';

/** Edits a `Day`; `clearable` adds a button that sets it to `null`. */
export function DateField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output> & DateChoices & { clearable?: boolean },
): ReactNode {
  const { control, name, label, hint, clearable, ...choices } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <Field ref={ref} label={label} hint={hint} error={fieldState.error?.message}>
      <DateChips
        {...choices}
        label={label}
        value={value}
        onChange={onChange}
        onClear={clearable ? () => onChange(null) : undefined}
      />
    </Field>
  );
}
