import { parseDecimal } from '@kennel/domain/numbers';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextBox } from './text-box.tsx';
import type { TextFieldProps } from './text-field.tsx';

/**
 * Edits a `number | null`, typed as `12,5` or `12.5`. Pass `inputMode="numeric"` for whole numbers,
 * and `inputMode="text"` for negative ones, since the iOS keypads have no minus key.
 */
export function DecimalField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
): ReactNode {
  const { control, name, ...boxProps } = props;
  const { i18n } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value = null, onChange, onBlur } = field;
  const [typedText, setTypedText] = useState('');
  // The typed text ("12,") is kept for as long as it stands for the form's value.
  const text = Object.is(parseDecimal(typedText), value)
    ? typedText
    : String(value ?? '').replace('.', i18n.language === 'fr' ? ',' : '.');

  function changeText(nextText: string): void {
    setTypedText(nextText);
    onChange(parseDecimal(nextText));
  }

  return (
    <TextBox
      inputMode="decimal"
      {...boxProps}
      ref={ref}
      value={text}
      onChangeText={changeText}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
