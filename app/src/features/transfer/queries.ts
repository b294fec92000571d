import { LIMITS, MEGABYTE } from '@kennel/domain/limits';
import type { ImportOptions } from '@kennel/domain/transfer/schemas';
import type { ExportSummary, ImportPreview, ImportResult } from '@kennel/domain/transfer/views';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useDevice } from '@/device/device-context.ts';
import type { PickedSpreadsheet } from '@/device/pick-spreadsheet.ts';
import { PACK_KEY } from '@/features/dogs/queries.ts';
import { getFieldErrorMessage } from '@/i18n/error-message.ts';
import { readJson } from '@/lib/api.ts';
import { useApi } from '@/lib/session-context.ts';

export interface ImportFile extends PickedSpreadsheet {
  /** New for each pick, since a corrected file keeps its name. */
  id: string;
}

function toQuery(options: ImportOptions): Partial<Record<keyof ImportOptions, string>> {
  return {
    sheetIndex: options.sheetIndex?.toString(),
    columns: options.columns?.join(','),
    excludedLines: options.excludedLines?.join(','),
  };
}

function toRequestOptions({ bytes }: ImportFile): {
  headers: Record<string, string>;
  init: RequestInit;
} {
  return { headers: { 'Content-Type': 'application/octet-stream' }, init: { body: bytes } };
}

export function usePickFileMutation(
  onPicked: (file: ImportFile) => void,
): UseMutationResult<void, Error, void> {
  const { pickSpreadsheet, createUuid, showToast } = useDevice();
  return useMutation({
    mutationFn: async () => {
      const result = await pickSpreadsheet(LIMITS.importBytes);
      if (result === 'too_large') {
        const limit = LIMITS.importBytes / MEGABYTE;
        showToast(getFieldErrorMessage({ code: 'import_too_large', limit }), 'error');
      } else if (result) {
        onPicked({ ...result, id: createUuid() });
      }
    },
  });
}

export function useImportPreviewQuery(
  file: ImportFile,
  options: ImportOptions,
): UseQueryResult<ImportPreview> {
  const api = useApi();
  const query = toQuery(options);
  return useQuery({
    queryKey: ['import-preview', file.id, query],
    queryFn: () => readJson(api.imports.dogs.preview.$post({ query }, toRequestOptions(file))),
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
    gcTime: 0,
    // Each fetch uploads the file.
    refetchOnWindowFocus: false,
    refetchInterval: false,
  });
}

export function useImportDogsMutation(
  file: ImportFile,
): UseMutationResult<ImportResult, Error, ImportOptions> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (options) =>
      readJson(api.imports.dogs.$post({ query: toQuery(options) }, toRequestOptions(file))),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PACK_KEY }),
  });
}

export function useExportSummaryQuery(): UseQueryResult<ExportSummary> {
  const api = useApi();
  return useQuery({
    queryKey: ['export-summary'],
    queryFn: () => readJson(api.export.summary.$get()),
  });
}
