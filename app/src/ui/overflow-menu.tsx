import { mdiDotsVertical } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type Action } from './action-sheet.tsx';
import { IconButton } from './icon-button.tsx';
import type { ColorName } from './theme.ts';

interface Props {
  /** What the actions apply to. */
  title: string;
  actions: Action[];
  /** The button's accessible name, where a screen has several menus. */
  label?: string;
  color?: ColorName;
}

export function OverflowMenu({ title, actions, label, color }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (actions.length === 0) return null;
  return (
    <>
      <IconButton
        icon={mdiDotsVertical}
        label={label ?? t('common.moreActions')}
        color={color}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
