import type { ImageSource } from 'expo-image';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

export type VideoFrame = ImageSource | VideoThumbnail;

function waitForSource(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('sourceLoad', () => resolve());
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'error') reject(new Error(error?.message));
    });
  });
}

/** Decodes the first frame of the video at `url`, of which only the start is downloaded. */
export async function loadVideoFrame(url: string, maxWidth: number): Promise<VideoFrame> {
  const player = createVideoPlayer(null);
  try {
    player.bufferOptions = { preferredForwardBufferDuration: 1, minBufferForPlayback: 1 };
    // On iOS, `replaceAsync` resolves before the player holds the video.
    await Promise.all([waitForSource(player), player.replaceAsync(url)]);
    const [frame] = await player.generateThumbnailsAsync([0], { maxWidth });
    if (!frame) throw new Error('generateThumbnailsAsync returned no frame.');
    return frame;
  } finally {
    player.release();
  }
}
