import type { MediaView } from '@kennel/domain/media/views';
import { mdiPlay } from '@mdi/js';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '@/device/device-context.ts';
import type { VideoFrame } from '@/device/video-frame.ts';
import { useApi } from '@/lib/session-context.ts';
import { Icon } from '@/ui/icon.tsx';
import { Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { radius, spacing, useAppTheme } from '@/ui/theme.ts';
import { fetchFreshUrl } from './queries.ts';

const MAX_FRAME_WIDTH = 720;

function formatDuration(durationSec: number): string {
  const seconds = Math.round(durationSec);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** The device extracts the frame, because the server has no video decoder. */
function useVideoFrameQuery(mediaId: string): UseQueryResult<VideoFrame> {
  const api = useApi();
  const device = useDevice();
  return useQuery({
    queryKey: ['media', mediaId, 'frame'],
    queryFn: async () =>
      device.loadVideoFrame(await fetchFreshUrl(api, device, mediaId), MAX_FRAME_WIDTH),
    meta: { isTransient: true },
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    retry: false,
  });
}

/** Fills a tile in place of a video. The tile is plain until its first frame has loaded. */
export function VideoPoster({ video }: { video: MediaView }): ReactNode {
  const { colors } = useAppTheme();
  const frame = useVideoFrameQuery(video.id).data;
  return (
    <View style={[StyleSheet.absoluteFill, styles.poster, { backgroundColor: colors.hero }]}>
      {frame && <Image source={frame} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
      <Row gap="xs" style={[styles.badge, { backgroundColor: colors.photoScrim }]}>
        <Icon path={mdiPlay} color="onHero" />
        {video.durationSec !== null && (
          <Text variant="label" color="onHero">
            {formatDuration(video.durationSec)}
          </Text>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { alignItems: 'center', justifyContent: 'center' },
  badge: { padding: spacing.sm, paddingRight: spacing.md, borderRadius: radius.full },
});
