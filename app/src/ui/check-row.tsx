import {
  mdiCheckboxBlankOutline,
  mdiCheckboxMarked,
  mdiRadioboxBlank,
  mdiRadioboxMarked,
} from '@mdi/js';
import type { ReactNode } from 'react';
import { Icon } from './icon.tsx';
import { ListRow, type ListRowProps } from './list-row.tsx';

const icons = {
  checkbox: { checked: mdiCheckboxMarked, unchecked: mdiCheckboxBlankOutline },
  radio: { checked: mdiRadioboxMarked, unchecked: mdiRadioboxBlank },
};

interface Props extends Omit<ListRowProps, 'role' | 'trailing' | 'aria-checked'> {
  checked: boolean;
  role?: 'checkbox' | 'radio';
}

/** A row that is selected as a whole, alone (`radio`) or among others (`checkbox`). */
export function CheckRow({ checked, role = 'checkbox', ...props }: Props): ReactNode {
  const mark = checked ? (
    <Icon path={icons[role].checked} color="primary" />
  ) : (
    <Icon path={icons[role].unchecked} color="outline" />
  );
  return <ListRow {...props} role={role} aria-checked={checked} trailing={mark} />;
}
