import { MAX_SCORE } from '@kennel/domain/outings/score';
import { formatMeanScore } from '@kennel/domain/seasons/format';
import { computeFormHistory } from '@kennel/domain/seasons/scores';
import type { DogOutingView } from '@kennel/domain/seasons/views';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { useFormat } from '@/i18n/use-format.ts';
import { Column, Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { useAppTheme } from '@/ui/theme.ts';
import { ChartCard } from './chart-card.tsx';
import { Legend } from './legend.tsx';

const HEIGHT = 146;
/** Half the height of an axis label, which also leaves room for a dot. */
const INSET = 8;
const AXIS_SCORES = [5, 4, 3, 2, 1, 0];
const MAX_LARGE_DOT_COUNT = 30;

interface PlotProps {
  points: { score: number; isBestDog: boolean }[];
  formHistory: number[];
  width: number;
}

function Plot({ points, formHistory, width }: PlotProps): ReactNode {
  const { colors } = useAppTheme();
  const dotRadius = points.length > MAX_LARGE_DOT_COUNT ? 2 : 3.5;
  const getX = (index: number): number =>
    INSET + ((width - 2 * INSET) * index) / (points.length - 1);
  const getY = (score: number): number => INSET + (HEIGHT - 2 * INSET) * (1 - score / MAX_SCORE);
  return (
    <Svg width={width} height={HEIGHT}>
      {AXIS_SCORES.map((score) => (
        <Line
          key={score}
          x2={width}
          y1={getY(score)}
          y2={getY(score)}
          stroke={colors.outlineVariant}
        />
      ))}
      <Polyline
        points={formHistory.map((form, index) => `${getX(index)},${getY(form)}`).join(' ')}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {points.map(({ score, isBestDog }, index) => (
        <Circle
          key={index}
          cx={getX(index)}
          cy={getY(score)}
          r={isBestDog ? dotRadius + 2 : dotRadius}
          fill={isBestDog ? colors.gold : colors.outline}
        />
      ))}
    </Svg>
  );
}

/** A dot for each score, and the form as a line. Renders nothing under two scores. */
export function ScoreChart({ dogOutings }: { dogOutings: DogOutingView[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const points = dogOutings
    .flatMap(({ date, score, outing }) =>
      score === null ? [] : { date, score, isBestDog: outing?.isBestDog ?? false },
    )
    .reverse();
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || firstPoint === lastPoint) return null;

  const scores = points.map(({ score }) => score);
  const formHistory = computeFormHistory(scores);
  const from = format.formatDay(firstPoint.date, 'short');
  const to = format.formatDay(lastPoint.date, 'short');
  const description = t('seasons.dog.chartDescription', {
    from,
    to,
    lowest: Math.min(...scores),
    highest: Math.max(...scores),
    form: formatMeanScore(format, formHistory.at(-1) ?? null),
  });

  return (
    <ChartCard title={t('seasons.dog.scores')}>
      <Column gap="sm" accessible role="img" aria-label={description}>
        <Row style={styles.plot}>
          <View style={styles.scoreAxis}>
            {AXIS_SCORES.map((score) => (
              <Text key={score} variant="small" maxFontSizeMultiplier={1.2}>
                {score}
              </Text>
            ))}
          </View>
          <Column fill onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
            <View style={styles.canvas}>
              {width > 0 && <Plot points={points} formHistory={formHistory} width={width} />}
            </View>
            <Row style={styles.dayAxis}>
              <Text variant="small">{from}</Text>
              <Text variant="small">{to}</Text>
            </Row>
          </Column>
        </Row>
        <Legend
          entries={[
            { label: t('seasons.dog.score'), color: 'outline', mark: 'dot' },
            { label: t('seasons.columns.bestDog'), color: 'gold', mark: 'dot' },
            { label: t('seasons.columns.form'), color: 'primary', mark: 'line' },
          ]}
        />
      </Column>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  plot: { alignItems: 'flex-start' },
  canvas: { height: HEIGHT },
  scoreAxis: { height: HEIGHT, justifyContent: 'space-between' },
  dayAxis: { justifyContent: 'space-between' },
});
