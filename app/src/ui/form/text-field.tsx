import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldProps } from './field.tsx';
import { TextBox, type TextBoxProps } from './text-box.tsx';

export type TextFieldProps<Input extends FieldValues, Output> = FieldProps<Input, Output> &
  Omit<TextBoxProps, 'value' | 'onChangeText' | 'error'>;

export function TextField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
): ReactNode {
  const { control, name, ...boxProps } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextBox
      {...boxProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
