import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { spacing } from './theme.ts';

/** A label and its read-only value, as a row of a `RowGroup`. */
export function DetailRow({ label, value }: { label: string; value: string | null }): ReactNode {
  return (
    <Row wrap style={styles.row}>
      <Text color="onSurfaceVariant">{label}</Text>
      <Text variant="strong" selectable style={styles.value}>
        {value ?? '–'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'space-between',
    rowGap: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  value: { flexShrink: 1 },
});
