import type { MediaView } from '@kennel/domain/media/views';
import { useEffect, type ReactNode } from 'react';
import { AddMediaButton } from '@/features/media/add-media-button.tsx';
import { MediaGallery } from '@/features/media/media-gallery.tsx';
import { UploadList } from '@/features/media/upload-list.tsx';
import { usePendingUploads } from '@/features/media/uploads/use-upload-queue.ts';
import { useOutingQuery } from '../queries.ts';
import { updateContent, type EditorProps } from './editor-store.ts';

function useSavedMedia(outingId: string): MediaView[] {
  return useOutingQuery(outingId, { enabled: false }).data?.media ?? [];
}

export function EditorMediaButton({ editor }: EditorProps): ReactNode {
  const { outingId } = editor.getInitialState().draft;
  const hasUnsavedFiles = usePendingUploads(outingId).some(({ status }) => status === 'held');

  // Stores the draft even if nothing else was entered, so that its files can be found again.
  useEffect(() => {
    if (hasUnsavedFiles) updateContent(editor, {});
  }, [editor, hasUnsavedFiles]);

  return <AddMediaButton placement="editor" outingId={outingId} media={useSavedMedia(outingId)} />;
}

export function EditorMedia({ outingId }: { outingId: string }): ReactNode {
  return (
    <>
      <MediaGallery canDelete media={useSavedMedia(outingId)} />
      <UploadList parentId={outingId} />
    </>
  );
}
