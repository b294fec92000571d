import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from '../error-text.tsx';
import { Text } from '../text.tsx';

/** The props that bind a field to its form. */
export interface FieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  label: string;
  hint?: string;
}

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: Props): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="label" color={error ? 'error' : 'onSurfaceVariant'}>
        {label}
      </Text>
      {children}
      {error ? <ErrorText message={error} /> : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
