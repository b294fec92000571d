import { useMutation, type MutationMeta, type UseMutationResult } from '@tanstack/react-query';
import { useDevice } from '@/device/device-context.ts';
import type { FileDownload } from '@/device/file-download.ts';
import { useSession } from './session-context.ts';

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|%#]/g;

interface SaveFileInput extends Omit<FileDownload, 'url' | 'headers'> {
  /** An API address, from a route's `$url()`. */
  url: URL;
}

/** Downloads a file from the API and hands it to the user: a share sheet or a browser download. */
export function useSaveFileMutation(
  meta?: MutationMeta,
): UseMutationResult<void, Error, SaveFileInput> {
  const { saveFile } = useDevice();
  const session = useSession();
  return useMutation({
    meta,
    mutationFn: async ({ url, fileName, ...download }) =>
      saveFile({
        ...download,
        url: url.href,
        headers: { Authorization: `Bearer ${await session.refreshAccessToken()}` },
        fileName: fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'),
      }),
  });
}
