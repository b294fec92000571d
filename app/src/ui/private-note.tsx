import { mdiLockOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { Icon } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';

/** Says, under a lock, what only the owner sees. */
export function PrivateNote({ message }: { message: string }): ReactNode {
  return (
    <Row>
      <Icon path={mdiLockOutline} size={16} color="onSurfaceVariant" />
      <Column fill>
        <Text variant="caption">{message}</Text>
      </Column>
    </Row>
  );
}
