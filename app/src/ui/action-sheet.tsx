import type { ReactNode } from 'react';
import { BottomSheet } from './bottom-sheet.tsx';
import { Icon } from './icon.tsx';
import { ListRow } from './list-row.tsx';
import { RowGroup } from './row-group.tsx';

export interface Action {
  label: string;
  icon: string;
  onPress: () => unknown;
  destructive?: boolean;
}

interface Props {
  visible: boolean;
  title: string;
  actions: Action[];
  onClose: () => void;
}

export function ActionSheet({ visible, title, actions, onClose }: Props): ReactNode {
  return (
    <BottomSheet visible={visible} title={title} onClose={onClose}>
      <RowGroup>
        {actions.map(({ label, icon, onPress, destructive }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={destructive ? 'error' : 'onSurface'}
            leading={<Icon path={icon} color={destructive ? 'error' : 'primary'} />}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
