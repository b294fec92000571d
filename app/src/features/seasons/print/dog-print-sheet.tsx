import type { DogView } from '@kennel/domain/dogs/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/lib/session-context.ts';
import { PrintSheet } from './print-sheet.tsx';

export function DogPrintSheet({ dog, onClose }: { dog: DogView; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const route = useApi().dogs[':id'].sheet;
  return (
    <PrintSheet
      kind="sheet"
      title={t('seasons.print.sheet')}
      fileName={`${t('seasons.print.sheetFileName')} ${dog.name}`}
      getUrl={(query) => route.$url({ param: { id: dog.id }, query })}
      onClose={onClose}
    />
  );
}
