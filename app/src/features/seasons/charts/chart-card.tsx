import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/ui/card.tsx';
import { Text } from '@/ui/text.tsx';
import { spacing } from '@/ui/theme.ts';

export function ChartCard({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Card aria-label={title} style={styles.card}>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
