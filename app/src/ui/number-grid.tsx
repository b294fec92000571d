import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getColorStyle } from './color-style.ts';
import { memoizeControl } from './memoize-control.tsx';
import { Text } from './text.tsx';
import { radius, useAppTheme } from './theme.ts';
import { Touchable } from './touchable.tsx';

const CELL_PADDING = 2;

interface KeyProps {
  value: string;
  isSelected: boolean;
  onPress: () => void;
  disabled?: boolean;
}

const NumberKey = memoizeControl(function NumberKey(props: KeyProps): ReactNode {
  const { value, isSelected, onPress, disabled } = props;
  const { colors } = useAppTheme();
  const backgroundColor = isSelected ? colors.primary : colors.surfaceVariant;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={styles.cell}
    >
      <Text
        variant="strong"
        color={isSelected ? 'onPrimary' : 'onSurface'}
        style={[styles.key, getColorStyle('backgroundColor', backgroundColor)]}
      >
        {value}
      </Text>
    </Touchable>
  );
});

interface Props {
  /** The accessible name of the group. */
  label: string;
  values: readonly string[];
  selectedValue: string | null;
  onPress: (value: string) => void;
  disabled?: boolean;
}

/** One number among a few, as thumb-sized keys, six to a row. */
export function NumberGrid({ label, values, selectedValue, onPress, disabled }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {values.map((value) => (
        <NumberKey
          key={value}
          value={value}
          isSelected={value === selectedValue}
          disabled={disabled}
          onPress={() => onPress(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  // The gap between keys is padding, so that it counts towards the touch target.
  cell: { flexBasis: '16%', flexGrow: 1, padding: CELL_PADDING },
  key: { paddingVertical: 12, textAlign: 'center', borderRadius: radius.md },
});
