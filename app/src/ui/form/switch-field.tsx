import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow } from '../switch-row.tsx';
import type { FieldProps } from './field.tsx';

/** A row of a `RowGroup`. */
export function SwitchField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output>,
): ReactNode {
  const { control, name, label, hint } = props;
  const { field } = useController({ control, name });
  return (
    <SwitchRow label={label} hint={hint} value={Boolean(field.value)} onChange={field.onChange} />
  );
}
