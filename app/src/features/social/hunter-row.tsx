import type { UserSummary } from '@kennel/domain/accounts/views';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Avatar } from '@/ui/avatar.tsx';
import { Column } from '@/ui/layout.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { Text } from '@/ui/text.tsx';
import { spacing } from '@/ui/theme.ts';

/** Above this font scale, a button beside the name would break its words. */
const MAX_INLINE_FONT_SCALE = 1.2;

interface Props {
  hunter: UserSummary;
  badge?: ReactNode;
  action?: ReactNode;
  /** Puts `action` below the name at any font scale. */
  isActionWide?: boolean;
  opensProfile?: boolean;
}

export function HunterRow({
  hunter,
  badge,
  action,
  isActionWide = false,
  opensProfile = true,
}: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isActionBelow = isActionWide || fontScale > MAX_INLINE_FONT_SCALE;
  return (
    // A recycled row must not inherit the pending state of another hunter's action.
    <Column key={hunter.id}>
      <ListRow
        title={hunter.displayName}
        leading={<Avatar name={hunter.displayName} size={40} />}
        action={!isActionBelow && action}
        onPress={opensProfile ? () => router.navigate(`/hunters/${hunter.id}`) : undefined}
      >
        <Text variant="caption" numberOfLines={1}>{`@${hunter.handle}`}</Text>
        {badge}
      </ListRow>
      {isActionBelow && action ? <Column style={styles.actionBelow}>{action}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  actionBelow: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
