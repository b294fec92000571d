import { ApiError } from '../../http/api-error.ts';
import type { MediaStore } from '../../ports.ts';
import type { Services } from '../../services.ts';

export function getThumbnailKey(storageKey: string): string {
  return `${storageKey}-thumbnail`;
}

/** Turns a failure of the store into a 503, which tells the app to retry. */
export async function callMediaStore<Result>(
  { mediaStore, logger }: Services,
  operation: (store: MediaStore) => Promise<Result>,
): Promise<Result> {
  try {
    return await operation(mediaStore);
  } catch (err) {
    logger.warn({ err }, 'media store failed');
    throw new ApiError(
      503,
      'service_unavailable',
      'The media store is unavailable. Retry the request.',
    );
  }
}
