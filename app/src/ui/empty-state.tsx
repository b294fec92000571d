import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './button.tsx';
import { IconDisc } from './icon-disc.tsx';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { spacing, type Tone } from './theme.ts';

interface Props {
  icon: string;
  title: string;
  /** Says what to do next. */
  message?: string;
  tone?: Tone;
  /** Omit it where the screen's floating action already does the same. */
  action?: { label: string; onPress: () => unknown; icon?: string };
}

export function EmptyState({ icon, title, message, tone, action }: Props): ReactNode {
  return (
    <Column gap="lg" style={styles.state}>
      <IconDisc icon={icon} tone={tone} size={88} />
      <Column gap="sm" style={styles.lines}>
        <Text variant="title" role="heading" aria-level={2} style={styles.centered}>
          {title}
        </Text>
        {message ? (
          <Text color="onSurfaceVariant" style={styles.centered}>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button variant="tonal" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 48,
  },
  lines: { width: '100%', maxWidth: 340 },
  centered: { textAlign: 'center' },
});
