import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { radius, useAppTheme } from './theme.ts';
import { Touchable } from './touchable.tsx';

const CELL_PADDING = 2;

interface KeyProps {
  value: string;
  isSelected: boolean;
  /** Keep its identity stable, so that a press renders two keys and not the whole grid. */
  onPress: (value: string, wasSelected: boolean) => void;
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
      onPress={() => onPress(value, isSelected)}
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
export function NumberGrid({ label, values, selectedValue, ...keyProps }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {values.map((value) => (
        <NumberKey key={value} {...keyProps} value={value} isSelected={value === selectedValue} />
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
