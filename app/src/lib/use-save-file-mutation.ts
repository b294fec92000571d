import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDevice } from '@/device/device-context.ts';
import { useSession } from './session-context.ts';

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|%#]/g;

interface SaveFileInput {
  /** An API address, from a route's `$url()`. */
  url: URL;
  fileName: string;
  mimeType: string;
}

/** Downloads a file from the API and hands it to the user: a share sheet or a browser download. */
export function useSaveFileMutation(): UseMutationResult<void, Error, SaveFileInput> {
  const { saveFile } = useDevice();
  const session = useSession();
  return useMutation({
    mutationFn: async ({ url, fileName, mimeType }) =>
      saveFile({
        url: url.href,
        headers: { Authorization: `Bearer ${await session.refreshAccessToken()}` },
        fileName: fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'),
        mimeType,
      }),
  });
}
