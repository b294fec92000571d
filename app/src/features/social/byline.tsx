import type { UserSummary } from '@kennel/domain/accounts/views';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/ui/avatar.tsx';
import { Column } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { spacing, TOUCH_TARGET } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';

/** The author of an outing or a comment, as a link to their profile. It fills its `Row`. */
export function Byline({ author, caption }: { author: UserSummary; caption: string }): ReactNode {
  return (
    <Touchable onPress={() => router.navigate(`/hunters/${author.id}`)} style={styles.byline}>
      <Avatar name={author.displayName} size={40} />
      <Column fill>
        <Text variant="strong" numberOfLines={1}>
          {author.displayName}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {caption}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  byline: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
