import { mdiBellOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/icon-button.tsx';
import { Text } from '@/ui/text.tsx';
import { radius, spacing, useAppTheme } from '@/ui/theme.ts';
import { useUnreadCountQuery } from './queries.ts';

export function InboxBell(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const count = useUnreadCountQuery().data ?? 0;
  return (
    <View>
      <IconButton
        icon={mdiBellOutline}
        label={count > 0 ? t('notifications.unreadCount', { count }) : t('notifications.title')}
        onPress={() => router.navigate('/inbox')}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.action }]}>
          <Text variant="small" color="onAction" maxFontSizeMultiplier={1.3} style={styles.count}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.full,
    pointerEvents: 'none',
  },
  count: { fontWeight: '700', textAlign: 'center' },
});
