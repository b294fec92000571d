import { mdiCloudUploadOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/ui/badge.tsx';
import { usePendingUploads } from './uploads/use-upload-queue.ts';

/** Marks a list row whose record has unsent files. */
export function UploadBadge({ parentId }: { parentId: string }): ReactNode {
  const { t } = useTranslation();
  const uploads = usePendingUploads(parentId);
  if (uploads.length === 0) return null;
  const hasFailure = uploads.some(({ status }) => status === 'failed' || status === 'refused');
  return (
    <Badge
      tone={hasFailure ? 'danger' : 'info'}
      icon={mdiCloudUploadOutline}
      label={t('media.unsentCount', { count: uploads.length })}
    />
  );
}
