import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AfterPaint } from './after-paint.tsx';
import { BottomSheet } from './bottom-sheet.tsx';
import { Button } from './button.tsx';
import { Chip } from './chip.tsx';

interface Props {
  title: string;
  /** Shown on the chip in place of `title`. */
  value: string | null;
  icon?: string;
  selected?: boolean;
  /** The content of the sheet, which applies each change as it is made. */
  children: ReactNode;
}

/** A chip that shows a value and opens a sheet to change it. */
export function SheetChip({ title, value, icon, selected, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Chip
        icon={icon}
        label={value ?? title}
        aria-label={value ? t('common.form.fieldValue', { label: title, value }) : title}
        selected={selected}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={title}
        onClose={closeSheet}
        footer={<Button variant="main" label={t('common.done')} onPress={closeSheet} />}
      >
        <AfterPaint>{children}</AfterPaint>
      </BottomSheet>
    </>
  );
}
