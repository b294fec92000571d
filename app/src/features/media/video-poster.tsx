import { mdiPlayCircle } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon.tsx';
import { Text } from '@/ui/text.tsx';
import { useAppTheme } from '@/ui/theme.ts';

function formatDuration(durationSec: number): string {
  const seconds = Math.round(durationSec);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Fills a tile in place of a video, none of which is downloaded until it is opened. */
export function VideoPoster({ durationSec }: { durationSec: number | null }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.poster, { backgroundColor: colors.hero }]}>
      <Icon path={mdiPlayCircle} size={36} color="onHero" />
      {durationSec !== null && (
        <Text variant="label" color="onHero">
          {formatDuration(durationSec)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { alignItems: 'center', justifyContent: 'center' },
});
