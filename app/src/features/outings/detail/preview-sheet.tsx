import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '@/ui/bottom-sheet.tsx';
import { QueryView } from '@/ui/query-view.tsx';
import { useOutingPreviewQuery } from '../queries.ts';
import { OutingPreview } from './outing-preview.tsx';

interface Props {
  outingId: string;
  onClose: () => void;
}

export function PreviewSheet({ outingId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useOutingPreviewQuery(outingId);
  return (
    <BottomSheet visible title={t('outings.visibility.preview')} onClose={onClose}>
      <QueryView query={query}>{(outing) => <OutingPreview outing={outing} />}</QueryView>
    </BottomSheet>
  );
}
