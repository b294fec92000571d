import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { radius, useAppTheme } from '@/ui/theme.ts';

const INITIAL_BAR_COUNT = 6;
const ADDED_BAR_COUNT = 20;

interface Bar {
  label: string;
  detail: string;
  value: number;
  valueText: string;
}

interface Props {
  bars: Bar[];
  /** The value of a full bar. Defaults to the largest one. */
  maxValue?: number;
}

/** Horizontal bars, each under its label and its value as text. */
export function BarList({
  bars,
  maxValue = Math.max(...bars.map(({ value }) => value)),
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [shownCount, setShownCount] = useState(INITIAL_BAR_COUNT);
  return (
    <Column gap="md">
      {bars.slice(0, shownCount).map(({ label, detail, value, valueText }, index) => (
        <Column key={index} gap="xs" accessible>
          <Row style={styles.labels}>
            <Column fill>
              <Text>{label}</Text>
              {detail ? <Text variant="caption">{detail}</Text> : null}
            </Column>
            <Text variant="heading">{valueText}</Text>
          </Row>
          <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
            <View
              style={[styles.bar, { flex: value / maxValue, backgroundColor: colors.primary }]}
            />
          </View>
        </Column>
      ))}
      {bars.length > shownCount && (
        <Button
          variant="text"
          label={t('seasons.charts.showMore')}
          onPress={() => setShownCount(shownCount + ADDED_BAR_COUNT)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  labels: { alignItems: 'flex-end' },
  track: { flexDirection: 'row', height: 8, borderRadius: radius.full },
  bar: { borderRadius: radius.full },
});
