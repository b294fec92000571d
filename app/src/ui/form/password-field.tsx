import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';
import { TextField, type TextFieldProps } from './text-field.tsx';

export function PasswordField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output> & { autoComplete: 'current-password' | 'new-password' },
): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      right={
        <TextInput.Icon
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={t(
            isVisible ? 'common.form.hidePassword' : 'common.form.showPassword',
          )}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
