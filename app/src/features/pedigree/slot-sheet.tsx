import { getSlotSex, type Slot } from '@kennel/domain/pedigree/slots';
import type { OwnSlotView } from '@kennel/domain/pedigree/views';
import { mdiDog, mdiFamilyTree, mdiLinkOff, mdiPencilOutline, mdiSwapHorizontal } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Action, ActionSheet } from '@/ui/action-sheet.tsx';
import { useConfirm } from '@/ui/use-confirm.tsx';
import { AncestorFormSheet } from './ancestor-form-sheet.tsx';
import { ParentPicker } from './parent-picker.tsx';
import type { SlotChange } from './queries.ts';

export interface SlotSheetState {
  slot: Slot;
  /** An empty slot always shows the picker. */
  step: 'actions' | 'picker' | 'form';
}

interface Props extends SlotSheetState {
  rootId: string;
  occupant: OwnSlotView | undefined;
  /** Null closes the sheet. */
  onStateChange: (state: SlotSheetState | null) => void;
  onSlotChange: (change: SlotChange) => void;
}

export function SlotSheet(props: Props): ReactNode {
  const { slot, step, rootId, occupant, onStateChange, onSlotChange } = props;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const relation = t(`pedigree.slots.slot${slot}`);
  const sex = getSlotSex(slot);
  const closeSheet = (): void => onStateChange(null);

  if (!occupant || step === 'picker') {
    return (
      <ParentPicker
        includesGoneDogs
        title={relation}
        sex={sex}
        excludedId={rootId}
        onSelect={(ancestorId) => onSlotChange({ slot, ancestorId })}
        onClose={closeSheet}
      />
    );
  }

  const { ancestorId: id, name, studbookNo } = occupant;
  if (step === 'form') {
    const ancestor = { id, name, sex, studbookNo };
    return (
      <AncestorFormSheet
        title={relation}
        ancestor={ancestor}
        rootId={rootId}
        onClose={closeSheet}
      />
    );
  }

  async function emptySlot(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('pedigree.actions.removeTitle', { name }),
      message: t('pedigree.actions.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) onSlotChange({ slot, ancestorId: null });
  }

  const dogActions: Action[] = [
    {
      icon: mdiDog,
      label: t('pedigree.actions.openDog'),
      onPress: () => router.navigate(`/dogs/${id}`),
    },
  ];
  const ancestorActions: Action[] = [
    {
      icon: mdiPencilOutline,
      label: t('pedigree.actions.edit'),
      onPress: () => onStateChange({ slot, step: 'form' }),
    },
    {
      icon: mdiFamilyTree,
      label: t('pedigree.actions.openPedigree'),
      onPress: () => router.navigate(`/ancestors/${id}`),
    },
  ];
  const actions: Action[] = [
    ...(occupant.dogId ? dogActions : ancestorActions),
    {
      icon: mdiSwapHorizontal,
      label: t('pedigree.actions.replace'),
      onPress: () => onStateChange({ slot, step: 'picker' }),
    },
    {
      icon: mdiLinkOff,
      label: t('pedigree.actions.remove'),
      destructive: true,
      onPress: emptySlot,
    },
  ];
  return <ActionSheet visible title={name} actions={actions} onClose={closeSheet} />;
}
