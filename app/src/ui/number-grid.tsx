import { memo, useCallback, useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { radius, useAppTheme } from './theme.ts';
import { Touchable } from './touchable.tsx';

const CELL_PADDING = 2;

interface KeyProps {
  value: string;
  isSelected: boolean;
  onPress: (value: string) => void;
  disabled?: boolean;
}

const NumberKey = memo(function NumberKey(props: KeyProps): ReactNode {
  const { value, isSelected, onPress, disabled } = props;
  const { colors } = useAppTheme();
  const backgroundColor = isSelected ? colors.primary : colors.surfaceVariant;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress(value)}
      style={styles.cell}
    >
      <Text
        variant="strong"
        color={isSelected ? 'onPrimary' : 'onSurface'}
        style={[styles.key, { backgroundColor }]}
      >
        {value}
      </Text>
    </Touchable>
  );
});

interface Props extends Pick<KeyProps, 'onPress' | 'disabled'> {
  /** The accessible name of the group. */
  label: string;
  values: readonly string[];
  selectedValue: string | null;
}

/** One number among a few, as thumb-sized keys, six to a row. */
export function NumberGrid({ label, values, selectedValue, onPress, disabled }: Props): ReactNode {
  // The keys get a stable handler, so that a press renders two of them and not the whole grid.
  const onPressRef = useRef(onPress);
  useLayoutEffect(() => {
    onPressRef.current = onPress;
  });
  const pressKey = useCallback((value: string) => onPressRef.current(value), []);

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {values.map((value) => (
        <NumberKey
          key={value}
          value={value}
          isSelected={value === selectedValue}
          disabled={disabled}
          onPress={pressKey}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  // The gap between keys is padding, so that it counts towards the touch target.
  cell: { flexBasis: '16%', flexGrow: 1, padding: CELL_PADDING },
  key: { paddingVertical: 12, textAlign: 'center', borderRadius: radius.md, overflow: 'hidden' },
});
