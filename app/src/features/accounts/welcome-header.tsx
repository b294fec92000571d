import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Column } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { readableColumn, spacing, useAppTheme } from '@/ui/theme.ts';
import { PackDrawing } from './pack-drawing.tsx';

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Collapses while the keyboard is open, so that both fields stay visible on a small phone. */
export function WelcomeHeader(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isFocused = useIsFocused();
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  return (
    <View style={{ backgroundColor: colors.hero }}>
      {isFocused && <StatusBar style="light" />}
      {!isKeyboardVisible && (
        <>
          <Column gap="xs" style={styles.titles}>
            <Text variant="display" color="onHero" role="heading" style={styles.appName}>
              {t('accounts.appName')}
            </Text>
            <Text color="onHeroVariant">{t('accounts.tagline')}</Text>
          </Column>
          <PackDrawing />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { ...readableColumn, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
  appName: { fontSize: 34, lineHeight: 42 },
});
