import type { MediaKind } from '@kennel/domain/media/schemas';
import type { ReactNode } from 'react';
import { RowGroup } from '@/ui/row-group.tsx';
import { UploadRow } from './upload-row.tsx';
import { usePendingUploads } from './uploads/use-upload-queue.ts';

/** The unsent files of an outing or a dog, of every kind unless `kind` is given. */
export function UploadList({ parentId, kind }: { parentId: string; kind?: MediaKind }): ReactNode {
  const uploads = usePendingUploads(parentId).filter((upload) => !kind || upload.kind === kind);
  return (
    <RowGroup>
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
    </RowGroup>
  );
}
