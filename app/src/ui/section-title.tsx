import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { spacing } from './theme.ts';

export function SectionTitle({ title, action }: { title: string; action?: ReactNode }): ReactNode {
  return (
    <Row style={styles.row}>
      <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs },
  title: { flex: 1 },
});
