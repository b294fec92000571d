import { ARCHIVE_MIME_TYPE } from '@kennel/domain/transfer/mime-types';
import type { ExportOptions } from '@kennel/domain/transfer/schemas';
import type { MutationStatus } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/lib/session-context.ts';
import { useSaveFileMutation } from '@/lib/use-save-file-mutation.ts';
import { useToday } from '@/lib/use-today.ts';

interface AccountExport {
  status: MutationStatus;
  /** Null until the first byte arrives. */
  percent: number | null;
  startExport: (options: ExportOptions) => void;
  cancelExport: () => void;
}

/** Downloads the archive. Unmounting cancels the download. */
export function useAccountExport(): AccountExport {
  const { t } = useTranslation();
  const api = useApi();
  const today = useToday();
  const saveFileMutation = useSaveFileMutation({ showsOwnError: true });
  const [percent, setPercent] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function startExport(query: ExportOptions): void {
    controllerRef.current = new AbortController();
    setPercent(null);
    saveFileMutation.mutate({
      url: api.export.$url({ query }),
      fileName: t('transfer.export.fileName', { day: today }),
      mimeType: ARCHIVE_MIME_TYPE,
      signal: controllerRef.current.signal,
      onProgress: (ratio) => setPercent(Math.floor(ratio * 100)),
    });
  }

  function cancelExport(): void {
    // Reset first, so that the aborted download is not shown as a failure.
    saveFileMutation.reset();
    controllerRef.current?.abort();
  }

  return { status: saveFileMutation.status, percent, startExport, cancelExport };
}
