import { getMediaId } from '@kennel/domain/media/urls';
import { useState } from 'react';
import type { PickedFile } from '@/device/picked-file.ts';
import { useDeleteMediaMutation } from './queries.ts';
import { useAddUploadsMutation } from './use-add-uploads-mutation.ts';
import { usePhotoQuery } from './use-photo.ts';

type PhotoChange = PickedFile | 'removed' | 'unchanged';

/** A change to a dog's photo, which takes effect only when the form around it is saved. */
export interface DogPhotoEdit {
  hasPhoto: boolean;
  previewUri: string | undefined;
  isDirty: boolean;
  setChange: (change: PhotoChange) => void;
  /** Call once the dog exists on the server. It does not wait for the upload. */
  applyChange: () => Promise<void>;
}

export function useDogPhotoEdit(dogId: string, savedUrl: string | null = null): DogPhotoEdit {
  const [change, setChange] = useState<PhotoChange>('unchanged');
  const addMutation = useAddUploadsMutation({ type: 'dog', id: dogId }, 'queued');
  const deleteMutation = useDeleteMediaMutation('dog');
  const newFile = typeof change === 'object' ? change : null;
  const keptUrl = change === 'unchanged' ? savedUrl : null;
  const keptUri = usePhotoQuery(keptUrl, 'thumbnail').data;

  return {
    hasPhoto: newFile !== null || keptUrl !== null,
    previewUri: newFile?.uri ?? keptUri,
    isDirty: newFile !== null || keptUrl !== savedUrl,
    setChange,
    async applyChange() {
      if (newFile) await addMutation.mutateAsync(Promise.resolve([newFile]));
      else if (change === 'removed' && savedUrl)
        await deleteMutation.mutateAsync(getMediaId(savedUrl));
    },
  };
}
