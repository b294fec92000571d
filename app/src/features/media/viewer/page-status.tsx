import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '@/ui/button.tsx';
import { Column } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { spacing, useAppTheme } from '@/ui/theme.ts';

export function PageSpinner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator
      size="large"
      aria-label={t('common.loading')}
      color={colors.onHero}
      style={styles.page}
    />
  );
}

interface ErrorProps {
  message: string;
  onRetry: () => unknown;
  /** Further actions. */
  children?: ReactNode;
}

export function PageError({ message, onRetry, children }: ErrorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md" style={styles.page}>
      <Text role="alert" color="onHero" style={styles.message}>
        {message}
      </Text>
      <Button variant="tonal" label={t('common.retry')} onPress={onRetry} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  message: { textAlign: 'center' },
});
