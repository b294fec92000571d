import { APTITUDES, MAX_RATING, type Ratings } from '@kennel/domain/dogs/aptitudes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Polygon } from 'react-native-svg';
import { Column, Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { useAppTheme } from '@/ui/theme.ts';

const RADIUS = 78;
const HALF_WIDTH = 74;
const HALF_HEIGHT = RADIUS + 4;
// A larger axis label would break inside a word at 360 px. The steppers below repeat each one.
const MAX_FONT_SCALE = 1.15;
const RINGS = [1, 2, 3, 4, 5];

interface Series {
  label: string;
  ratings: Ratings;
}

/** Axes run clockwise from the top, in the order of `APTITUDES`. */
function getPoint(axisIndex: number, rating: number): [x: number, y: number] {
  const angle = (axisIndex * 2 * Math.PI) / APTITUDES.length;
  const distance = (RADIUS * rating) / MAX_RATING;
  return [distance * Math.sin(angle), -distance * Math.cos(angle)];
}

function getOutline(ratings: (number | null)[]): string {
  return ratings
    .flatMap((rating, index) => getPoint(index, rating ?? 0))
    .map((coordinate) => coordinate.toFixed(1))
    .join(' ');
}

/** A radar chart of one season's ratings, over those of another season as a dashed line. */
export function AptitudeChart({
  current,
  compared,
}: {
  current: Series;
  compared?: Series;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const allSeries = [
    { ...current, line: { stroke: colors.primary, fill: colors.primary, fillOpacity: 0.18 } },
    ...(compared
      ? [{ ...compared, line: { stroke: colors.accent, fill: 'none', strokeDasharray: '5 4' } }]
      : []),
  ];

  function describeSeries({ label, ratings }: Series): string {
    const parts = APTITUDES.map(
      (aptitude) =>
        `${t(`dogs.aptitudes.${aptitude}`)} ${ratings[aptitude] ?? t('dogs.ratings.unrated')}`,
    );
    return `${label}: ${parts.join(', ')}.`;
  }

  return (
    <Column gap="sm" accessible role="img" aria-label={allSeries.map(describeSeries).join(' ')}>
      <Row style={styles.plot}>
        <View style={styles.side}>
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.leftLabel}>
            {t('dogs.aptitudes.stamina')}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.leftLabel}>
            {t('dogs.aptitudes.starter')}
          </Text>
        </View>
        <View style={styles.centre}>
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('dogs.aptitudes.speed')}
          </Text>
          <Svg
            width={2 * HALF_WIDTH}
            height={2 * HALF_HEIGHT}
            viewBox={`${-HALF_WIDTH} ${-HALF_HEIGHT} ${2 * HALF_WIDTH} ${2 * HALF_HEIGHT}`}
          >
            {RINGS.map((rating) => (
              <Polygon
                key={rating}
                points={getOutline(APTITUDES.map(() => rating))}
                fill="none"
                stroke={rating === MAX_RATING ? colors.outlineSoft : colors.outlineVariant}
              />
            ))}
            {APTITUDES.map((aptitude, index) => {
              const [x, y] = getPoint(index, MAX_RATING);
              return <Line key={aptitude} x2={x} y2={y} stroke={colors.outlineVariant} />;
            })}
            {allSeries.map(({ label, ratings, line }) => (
              <Polygon
                key={label}
                {...line}
                points={getOutline(APTITUDES.map((aptitude) => ratings[aptitude]))}
                strokeWidth={2.5}
                strokeLinejoin="round"
              />
            ))}
          </Svg>
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('dogs.aptitudes.trailing')}
          </Text>
        </View>
        <View style={styles.side}>
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('dogs.aptitudes.closeWork')}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('dogs.aptitudes.bay')}
          </Text>
        </View>
      </Row>
      <Row wrap gap="lg" style={styles.legend}>
        {allSeries.map(({ label, line }) => (
          <Row key={label}>
            <Svg width={14} height={4}>
              <Line {...line} x2={14} y1={2} y2={2} strokeWidth={3} />
            </Svg>
            <Text variant="caption">{label}</Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { gap: 0, marginHorizontal: -12 },
  centre: { alignItems: 'center' },
  // The side vertices of a hexagon are at a quarter and at three quarters of its height.
  side: { flex: 1, minHeight: 2 * RADIUS + 16, justifyContent: 'space-around' },
  leftLabel: { textAlign: 'right' },
  legend: { justifyContent: 'center' },
});
