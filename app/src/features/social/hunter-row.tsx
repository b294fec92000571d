import type { UserSummary } from '@kennel/domain/accounts/views';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar } from '@/ui/avatar.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { Text } from '@/ui/text.tsx';

interface Props {
  hunter: UserSummary;
  badge?: ReactNode;
  action?: ReactNode;
  opensProfile?: boolean;
}

export function HunterRow({ hunter, badge, action, opensProfile = true }: Props): ReactNode {
  return (
    <ListRow
      // A recycled row must not inherit the pending state of another hunter's action.
      key={hunter.id}
      title={hunter.displayName}
      leading={<Avatar name={hunter.displayName} size={40} />}
      action={action}
      onPress={opensProfile ? () => router.navigate(`/hunters/${hunter.id}`) : undefined}
    >
      <Text variant="caption" numberOfLines={1}>{`@${hunter.handle}`}</Text>
      {badge}
    </ListRow>
  );
}
