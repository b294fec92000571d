import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { spacing } from './theme.ts';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A row of a `RowGroup` with a switch; a tap on its text toggles it too. */
export function SwitchRow({ label, hint, value, onChange, disabled }: Props): ReactNode {
  return (
    <Row style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.text}
      >
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Pressable>
      <Switch aria-label={label} value={value} onValueChange={onChange} disabled={disabled} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  text: { flex: 1, minHeight: 56, justifyContent: 'center', paddingVertical: spacing.md },
});
