import type { ReactNode } from 'react';
import { Icon } from './icon.tsx';
import { ListRow, type ListRowProps } from './list-row.tsx';

export function SettingsRow({ icon, ...rowProps }: ListRowProps & { icon: string }): ReactNode {
  return (
    <ListRow
      {...rowProps}
      leading={<Icon path={icon} color={rowProps.titleColor ?? 'primary'} />}
    />
  );
}
