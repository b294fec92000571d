import { LIMITS } from '@kennel/domain/limits';
import type { MediaView } from '@kennel/domain/media/views';
import { mdiCameraOutline, mdiCameraPlusOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { getFieldErrorMessage } from '@/i18n/error-message.ts';
import { Button } from '@/ui/button.tsx';
import { IconButton } from '@/ui/icon-button.tsx';
import { usePendingUploads } from './uploads/use-upload-queue.ts';
import { useAddUploadsMutation } from './use-add-uploads-mutation.ts';
import { useSourceSheet } from './use-source-sheet.tsx';

interface Props {
  outingId: string;
  media: MediaView[];
  /** In the editor the button is compact, and files wait for the outing to be saved. */
  placement: 'editor' | 'detail';
}

export function AddMediaButton({ outingId, media, placement }: Props): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useDevice();
  const uploads = usePendingUploads(outingId);
  const addMutation = useAddUploadsMutation(
    { type: 'outing', id: outingId },
    placement === 'editor' ? 'held' : 'queued',
  );
  const mediaCount = new Set([...media, ...uploads].map(({ id }) => id)).size;
  const limit = LIMITS.mediaPerOuting;
  const label = t('media.add');
  const { sheet, openSheet } = useSourceSheet({
    title: label,
    mediaType: 'mixed',
    maxCount: limit - mediaCount,
    onPick: addMutation.mutate,
  });

  function handlePress(): void {
    if (mediaCount < limit) openSheet();
    else showToast(getFieldErrorMessage({ code: 'too_many_media', limit }), 'error');
  }

  function renderButton(): ReactNode {
    const commonProps = { variant: 'tonal', onPress: handlePress } as const;
    // A phone takes many seconds to convert a video or a batch of photos.
    const { isPending } = addMutation;
    if (placement === 'detail')
      return (
        <Button {...commonProps} icon={mdiCameraPlusOutline} label={label} loading={isPending} />
      );
    if (mediaCount === 0 && !isPending)
      return <IconButton {...commonProps} icon={mdiCameraOutline} label={label} />;
    // The gallery is usually scrolled out of sight, so the count confirms the pick.
    return (
      <Button
        {...commonProps}
        icon={mdiCameraOutline}
        label={String(mediaCount)}
        aria-label={`${label} (${mediaCount})`}
        loading={isPending}
      />
    );
  }

  return (
    <>
      {renderButton()}
      {sheet}
    </>
  );
}
