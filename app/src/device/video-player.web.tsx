import type { ReactNode } from 'react';
import type { VideoPlayerProps } from './video-player.tsx';

const FILL_PARENT = { position: 'absolute', width: '100%', height: '100%' } as const;

/** Fills its parent and starts playing, with the browser's own controls. */
export function VideoPlayer({ url, label, onError }: VideoPlayerProps): ReactNode {
  return (
    <video
      autoPlay
      controls
      playsInline
      src={url}
      aria-label={label}
      onError={onError}
      // Without a video decoder, a browser plays only the audio and reports no error.
      onLoadedMetadata={({ currentTarget }) => {
        if (currentTarget.videoWidth === 0) onError();
      }}
      style={FILL_PARENT}
    />
  );
}
