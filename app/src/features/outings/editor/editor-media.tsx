import type { MediaView } from '@kennel/domain/media/views';
import type { ReactNode } from 'react';
import { AddMediaButton } from '@/features/media/add-media-button.tsx';
import { MediaGallery } from '@/features/media/media-gallery.tsx';
import { UploadList } from '@/features/media/upload-list.tsx';
import { useOutingQuery } from '../queries.ts';
import { updateContent, type EditorProps } from './editor-store.ts';

function useSavedMedia(outingId: string): MediaView[] {
  return useOutingQuery(outingId, { enabled: false }).data?.media ?? [];
}

export function EditorMediaButton({ editor }: EditorProps): ReactNode {
  const { outingId } = editor.getInitialState().draft;
  return (
    <AddMediaButton
      placement="editor"
      outingId={outingId}
      media={useSavedMedia(outingId)}
      // Stores the draft even if nothing else was entered, so that its files can be found again.
      onPicked={() => updateContent(editor, {})}
    />
  );
}

export function EditorMedia({ outingId }: { outingId: string }): ReactNode {
  return (
    <>
      <MediaGallery canDelete media={useSavedMedia(outingId)} />
      <UploadList parentId={outingId} />
    </>
  );
}
