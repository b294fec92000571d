import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/text.tsx';
import { radius, useAppTheme } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';

const CELL_PADDING = 2;

interface Props<Value> {
  /** The accessible name of the group. */
  label: string;
  values: readonly Value[];
  value: Value | null;
  onSelect: (value: Value) => void;
  disabled?: boolean;
}

/** One number among a few, as thumb-sized keys, six to a row. */
export function NumberGrid<Value extends string | number>(props: Props<Value>): ReactNode {
  const { label, values, value, onSelect, disabled } = props;
  const { colors } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {values.map((option) => {
        const isSelected = option === value;
        const backgroundColor = isSelected ? colors.primary : colors.surfaceVariant;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onSelect(option)}
            style={styles.cell}
          >
            <Text
              variant="strong"
              color={isSelected ? 'onPrimary' : 'onSurface'}
              style={[styles.key, { backgroundColor }]}
            >
              {option}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  // The gap between keys is padding, so that it counts towards the touch target.
  cell: { flexBasis: '16%', flexGrow: 1, padding: CELL_PADDING },
  key: { paddingVertical: 12, textAlign: 'center', borderRadius: radius.md, overflow: 'hidden' },
});
