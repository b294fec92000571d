import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { radius, spacing, useAppTheme } from '../theme.ts';
import { Field } from './field.tsx';

export interface TextBoxProps extends Omit<
  ComponentProps<typeof TextInput>,
  'label' | 'error' | 'style'
> {
  label: string;
  hint?: string;
  error?: string;
}

/** A labelled text input that is not bound to a form. */
export function TextBox({ label, hint, error, ...inputProps }: TextBoxProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        mode="outlined"
        aria-label={label}
        aria-invalid={error !== undefined}
        error={error !== undefined}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.surface }}
        // On iOS, a growing input then scrolls its parent to keep the caret in view.
        scrollEnabled={false}
        contentStyle={inputProps.multiline && styles.multiline}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.md },
  multiline: { minHeight: 112, paddingTop: spacing.md, paddingBottom: spacing.md },
});
