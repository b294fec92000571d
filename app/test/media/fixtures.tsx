import type { MediaView } from '@kennel/domain/media/views';
import type { PickedFile } from '@/device/picked-file.ts';
import { AddMediaButton } from '@/features/media/add-media-button.tsx';
import { UploadList } from '@/features/media/upload-list.tsx';
import { useUploadQueue } from '@/features/media/uploads/use-upload-queue.ts';
import { Button } from '@/ui/button.tsx';
import { pressButton } from '../support/actions.ts';

export const OUTING_ID = 'outing-1';

export const PICKED_PHOTO: PickedFile = {
  kind: 'photo',
  uri: 'file:///cache/Chambord-mirador.jpg',
  bytes: 1000,
  durationSec: null,
};

export const TICKET = { uploadUrl: '/api/v1/media/new/file?signature=upload', isUploaded: false };

export function createSignedUrl(mediaId: string, signature = 'first') {
  return `/api/v1/media/${mediaId}/file?signature=${signature}`;
}

export function createMediaView(id: string, kind: MediaView['kind'] = 'photo'): MediaView {
  return {
    id,
    kind,
    url: createSignedUrl(id),
    width: 4,
    height: 3,
    durationSec: kind === 'video' ? 7 : null,
  };
}

/** The media parts of the outing editor, with a button for each event of its draft. */
export function DraftMedia({ placement = 'editor' }: { placement?: 'editor' | 'detail' }) {
  const queue = useUploadQueue();
  return (
    <>
      <AddMediaButton placement={placement} outingId={OUTING_ID} media={[]} />
      <UploadList parentId={OUTING_ID} />
      <Button label="Submit draft" onPress={() => queue.submitUploads(OUTING_ID)} />
      <Button label="Accept draft" onPress={() => queue.releaseUploads(OUTING_ID)} />
      <Button label="Discard draft" onPress={() => queue.discardUploads(OUTING_ID)} />
    </>
  );
}

export async function pickFromLibrary() {
  await pressButton(/^Add photos or videos/);
  await pressButton('Choose from the library');
}
