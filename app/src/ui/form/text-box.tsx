import { useImperativeHandle, useRef, type ComponentProps, type ReactNode, type Ref } from 'react';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';
import { TextInput } from 'react-native-paper';
import { GROWING_INPUT_STYLE } from '@/device/multiline-style';
import { radius, spacing, useAppTheme } from '../theme.ts';
import { Field, type FieldHandle } from './field.tsx';
import { useReturnKey } from './return-key.tsx';

export interface TextBoxProps extends Omit<
  ComponentProps<typeof TextInput>,
  'label' | 'error' | 'style' | 'ref'
> {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<FieldHandle>;
}

/** A labelled text input that is not bound to a form. */
export function TextBox({ label, hint, error, ref, ...inputProps }: TextBoxProps): ReactNode {
  const { colors } = useAppTheme();
  const inputRef = useRef<NativeTextInput>(null);
  const returnKeyProps = useReturnKey(inputRef);
  const fieldRef = useRef<FieldHandle>(null);
  useImperativeHandle(
    ref,
    () => ({
      focus: () => {
        inputRef.current?.focus();
        fieldRef.current?.focus();
      },
    }),
    [],
  );
  return (
    <Field ref={fieldRef} label={label} hint={hint} error={error}>
      <TextInput
        ref={inputRef}
        mode="outlined"
        aria-label={label}
        aria-invalid={error !== undefined}
        error={error !== undefined}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.surface }}
        // On iOS, a growing input then scrolls its parent to keep the caret in view.
        scrollEnabled={false}
        contentStyle={inputProps.multiline && styles.multiline}
        {...(!inputProps.multiline && returnKeyProps)}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.md },
  multiline: {
    ...GROWING_INPUT_STYLE,
    minHeight: 112,
    lineHeight: 22,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
});
