import type { Cycle } from '@kennel/domain/breeding/cycles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/use-format.ts';
import { useToday } from '@/lib/use-today.ts';
import { Text } from '@/ui/text.tsx';
import { radius, useAppTheme } from '@/ui/theme.ts';
import { BAND_COLORS } from './band-colors.ts';
import { createTimelineScale } from './timeline-scale.ts';

const TRACK_HEIGHT = 24;
const LABEL_HEIGHT = 22;
const DOT_SIZE = 12;
const TODAY_WIDTH = 90;
const MIDDAY = 0.5;
const MAX_FONT_SCALE = 1.2;

/** Hidden from screen readers, since `CycleRows` gives the same dates as text. */
export function CycleTimeline({ cycle }: { cycle: Cycle }): ReactNode {
  const { start, events, periods } = cycle;
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { colors } = useAppTheme();
  const today = useToday();
  const days = [...events.map(({ date }) => date), ...periods.map(({ to }) => to)].sort();
  const scale = createTimelineScale(start, days.at(-1) ?? start);
  const dotColors = { backgroundColor: colors.surface, borderColor: colors.onSurface };

  return (
    <View aria-hidden style={[styles.timeline, scale.includes(today) && styles.withToday]}>
      <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
        {periods.map(({ kind, from, to }, index) => (
          <View
            key={index}
            style={[
              styles.band,
              { left: scale.getOffset(from), width: scale.getWidth(from, to) },
              { backgroundColor: colors[BAND_COLORS[kind]] },
            ]}
          />
        ))}
        {events
          .filter(({ kind }) => kind !== 'heat')
          .map(({ date }, index) => (
            <View
              key={index}
              style={[styles.dot, dotColors, { left: scale.getOffset(date, MIDDAY) }]}
            />
          ))}
      </View>
      {scale.labelledMonths.map((month) => (
        <Text
          key={month}
          variant="small"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.month, { left: scale.getOffset(month) }]}
        >
          {formatDay(month, 'month')}
        </Text>
      ))}
      {scale.includes(today) && (
        <View style={[styles.today, { left: scale.getOffset(today, MIDDAY) }]}>
          <Text variant="small" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('breeding.todayMark')}
          </Text>
          <View style={[styles.todayLine, { backgroundColor: colors.accent }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingBottom: LABEL_HEIGHT },
  withToday: { paddingTop: LABEL_HEIGHT },
  track: { height: TRACK_HEIGHT, borderRadius: radius.sm },
  band: { position: 'absolute', height: TRACK_HEIGHT, minWidth: 6 },
  dot: {
    position: 'absolute',
    top: (TRACK_HEIGHT - DOT_SIZE) / 2,
    marginLeft: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 1.5,
    borderRadius: radius.full,
  },
  month: { position: 'absolute', bottom: 0 },
  today: {
    position: 'absolute',
    top: 0,
    bottom: LABEL_HEIGHT - 4,
    width: TODAY_WIDTH,
    marginLeft: -TODAY_WIDTH / 2,
    alignItems: 'center',
  },
  todayLine: { flex: 1, width: 2 },
});
