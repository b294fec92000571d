import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { getErrorMessage } from '@/i18n/error-message.ts';
import { Button } from '@/ui/button.tsx';
import { useSaveMediaMutation, useVideoUrlQuery } from '../queries.ts';
import { PageError, PageSpinner } from './page-status.tsx';

export function VideoPage({ mediaId, label }: { mediaId: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const { VideoPlayer } = useDevice();
  const { data: url, error, isFetching, refetch } = useVideoUrlQuery(mediaId);
  const saveMutation = useSaveMediaMutation();
  const [failedUrl, setFailedUrl] = useState<string>();

  // After a long pause the URL has expired. The renewed one then differs, and playback restarts.
  function handlePlayerError(): void {
    setFailedUrl(url);
    void refetch();
  }

  function retryPlayback(): void {
    setFailedUrl(undefined);
    void refetch();
  }

  if (error && !isFetching)
    return <PageError message={getErrorMessage(error)} onRetry={retryPlayback} />;
  if (!url || isFetching) return <PageSpinner />;
  if (url !== failedUrl) return <VideoPlayer url={url} label={label} onError={handlePlayerError} />;
  return (
    <PageError message={t('media.viewer.cannotPlay')} onRetry={retryPlayback}>
      <Button
        variant="tonal"
        label={t('media.viewer.download')}
        loading={saveMutation.isPending}
        onPress={() =>
          saveMutation.mutate({ mediaId, fileName: 'video.mp4', mimeType: 'video/mp4' })
        }
      />
    </PageError>
  );
}
