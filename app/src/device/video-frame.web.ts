import type { VideoFrame } from './video-frame.ts';

// Safari decodes no frame until the video has been seeked.
const FRAME_TIME_SEC = 0.001;

function seekFirstFrame(video: HTMLVideoElement, url: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener('loadedmetadata', () => (video.currentTime = FRAME_TIME_SEC));
    video.addEventListener('seeked', resolve);
    video.addEventListener('error', () => reject(new Error(video.error?.message)));
    video.crossOrigin = 'anonymous';
    video.preload = 'metadata';
    video.src = url;
  });
}

/** Decodes the first frame of the video at `url`, of which only the start is downloaded. */
export async function loadVideoFrame(url: string, maxWidth: number): Promise<VideoFrame> {
  const video = document.createElement('video');
  try {
    await seekFirstFrame(video, url);
    if (video.videoWidth === 0) throw new Error('The browser has no decoder for the video track.');
    const canvas = document.createElement('canvas');
    canvas.width = Math.min(maxWidth, video.videoWidth);
    canvas.height = (canvas.width * video.videoHeight) / video.videoWidth;
    canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
    return { uri: canvas.toDataURL('image/jpeg') };
  } finally {
    // Closes the connection.
    video.removeAttribute('src');
    video.load();
  }
}
