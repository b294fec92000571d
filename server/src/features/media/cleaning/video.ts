import type { FileHandle } from 'node:fs/promises';
import { LIMITS, MEGABYTE } from '@kennel/domain/limits';
import { ApiError } from '../../../http/api-error.ts';
import { type CleanedFile, createDamagedFileError } from './cleaned-file.ts';
import type { RemuxRequest, RemuxResult } from './video-worker.ts';
import { createCleaningTask } from './cleaning-task.ts';

const remuxVideo = createCleaningTask<RemuxRequest, RemuxResult>('video-worker');

/** The result's content is read from `outputFile`, which must stay open until then. */
export async function cleanVideo(
  original: FileHandle,
  outputFile: FileHandle,
): Promise<CleanedFile> {
  const result = await remuxVideo({ inputFd: original.fd, outputFd: outputFile.fd });
  switch (result.status) {
    case 'unsupported':
      throw new ApiError(
        415,
        'video_unsupported',
        'The file is not an MP4 or MOV video with supported codecs.',
      );
    case 'damaged':
      throw createDamagedFileError();
    case 'too_long': {
      const limit = LIMITS.videoSeconds;
      throw new ApiError(
        422,
        'video_too_long',
        `The video exceeds the limit of ${limit} seconds.`,
        { limit },
      );
    }
    case 'cleaned': {
      const { status, ...properties } = result;
      const { size } = await outputFile.stat();
      return {
        ...properties,
        content: {
          byteCount: size,
          createStream: () => outputFile.createReadStream({ start: 0, highWaterMark: MEGABYTE }),
        },
      };
    }
  }
}
