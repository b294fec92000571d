import type { ImportOptions } from '@kennel/domain/transfer/schemas';
import { mdiFileAlertOutline, mdiFileReplaceOutline } from '@mdi/js';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { getErrorMessage } from '@/i18n/error-message.ts';
import { ApiError, isRetryableError } from '@/lib/api-error.ts';
import { Button } from '@/ui/button.tsx';
import { EmptyState } from '@/ui/empty-state.tsx';
import { Header } from '@/ui/header.tsx';
import { IconButton } from '@/ui/icon-button.tsx';
import { LoadingState } from '@/ui/loading-state.tsx';
import { Screen } from '@/ui/screen.tsx';
import { ScrollBody } from '@/ui/scroll-body.tsx';
import { PreviewList } from './preview-list.tsx';
import { type ImportFile, useImportDogsMutation, useImportPreviewQuery } from './queries.ts';
import { countImportableDogs } from './row-groups.ts';

interface Props {
  file: ImportFile;
  onPickFile: () => void;
}

function PreviewFailure({ error, onRetry }: { error: Error; onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const line = error instanceof ApiError ? error.body.line : undefined;
  return (
    <ScrollBody>
      <EmptyState
        tone="danger"
        icon={mdiFileAlertOutline}
        title={line ? t('transfer.line', { line }) : t('transfer.preview.failedTitle')}
        message={getErrorMessage(error)}
        action={
          isRetryableError(error) ? { label: t('common.retry'), onPress: onRetry } : undefined
        }
      />
    </ScrollBody>
  );
}

export function PreviewScreen({ file, onPickFile }: Props): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useDevice();
  const [options, setOptions] = useState<ImportOptions>({});
  const { data: preview, error, isFetching, refetch } = useImportPreviewQuery(file, options);
  const importDogsMutation = useImportDogsMutation(file);
  const dogCount = preview ? countImportableDogs(preview) : 0;

  function submitImport(): void {
    importDogsMutation.mutate(options, {
      onSuccess: () => {
        // Not the server's count, which is 0 for the retry of an import whose response was lost.
        showToast(t('transfer.import.done', { count: dogCount }));
        router.dismissTo('/pack');
      },
      onError: (importError) => {
        // The pack may have changed since the preview.
        if (!isRetryableError(importError)) void refetch();
      },
    });
  }

  function renderBody(): ReactNode {
    if (preview) return <PreviewList preview={preview} options={options} onChange={setOptions} />;
    if (error && !isFetching) return <PreviewFailure error={error} onRetry={refetch} />;
    return <LoadingState />;
  }

  const pickLabel = t('transfer.import.chooseOtherFile');
  const canImport = dogCount > 0;
  return (
    <Screen
      header={
        <Header
          title={t('transfer.import.title')}
          subtitle={file.name}
          actions={
            canImport && (
              <IconButton icon={mdiFileReplaceOutline} label={pickLabel} onPress={onPickFile} />
            )
          }
        />
      }
      footer={
        <Button
          variant="main"
          label={canImport ? t('transfer.import.submit', { count: dogCount }) : pickLabel}
          loading={importDogsMutation.isPending || (isFetching && preview !== undefined)}
          onPress={canImport ? submitImport : onPickFile}
        />
      }
    >
      {renderBody()}
    </Screen>
  );
}
