import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { radius, useAppTheme, type ColorName } from '@/ui/theme.ts';

interface LegendEntry {
  label: string;
  color: ColorName;
  mark: keyof typeof marks;
}

export function Legend({ entries }: { entries: LegendEntry[] }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Row wrap gap="lg" style={styles.legend}>
      {entries.map(({ label, color, mark }) => (
        <Row key={label}>
          <View style={[marks[mark], { backgroundColor: colors[color] }]} />
          <Text variant="caption">{label}</Text>
        </Row>
      ))}
    </Row>
  );
}

const marks = StyleSheet.create({
  bar: { width: 12, height: 12, borderRadius: 3 },
  dot: { width: 10, height: 10, borderRadius: radius.full },
  line: { width: 16, height: 3, borderRadius: radius.full },
});

const styles = StyleSheet.create({ legend: { justifyContent: 'center' } });
