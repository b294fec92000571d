import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing, useAppTheme } from './theme.ts';

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.primary}
      style={styles.state}
    />
  );
}

const styles = StyleSheet.create({ state: { flexGrow: 1, padding: spacing.xxl } });
