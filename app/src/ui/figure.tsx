import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';

/** A number above its label. Several in a `Row` share its width. */
export function Figure({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <Column fill accessible style={styles.figure}>
      <Text variant="title" style={styles.centered}>
        {value}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.centered}>
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { alignSelf: 'flex-start' },
  centered: { textAlign: 'center' },
});
