import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface VideoPlayerProps {
  url: string;
  label: string;
  onError: () => void;
}

/** Fills its parent and starts playing, with the platform's own controls. */
export function VideoPlayer({ url, label, onError }: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(url, (newPlayer) => newPlayer.play());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  // Without a video decoder, Android plays only the audio and reports no error.
  useEventListener(player, 'sourceLoad', ({ availableVideoTracks }) => {
    if (availableVideoTracks.some((track) => !track.isSupported)) onError();
  });
  return (
    <VideoView
      player={player}
      aria-label={label}
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}
