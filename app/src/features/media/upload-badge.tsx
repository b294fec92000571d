import { mdiCloudUploadOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/ui/badge.tsx';
import type { PendingUpload } from './uploads/pending-upload.ts';
import { usePendingUploads } from './uploads/use-upload-queue.ts';

function UnsentFilesBadge({ uploads }: { uploads: PendingUpload[] }): ReactNode {
  const { t } = useTranslation();
  const hasFailure = uploads.some(({ status }) => status === 'failed' || status === 'refused');
  return (
    <Badge
      tone={hasFailure ? 'danger' : 'info'}
      icon={mdiCloudUploadOutline}
      label={t('media.unsentCount', { count: uploads.length })}
    />
  );
}

/** Marks a list row whose record has unsent files. */
export function UploadBadge({ parentId }: { parentId: string }): ReactNode {
  const uploads = usePendingUploads(parentId);
  return uploads.length > 0 && <UnsentFilesBadge uploads={uploads} />;
}
