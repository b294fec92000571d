import type { ReactNode } from 'react';
import { ChipRow } from './chip-row.tsx';
import { Chip } from './chip.tsx';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: string;
}

interface Props<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  scroll?: boolean;
}

/** One choice among a few, as radio chips. */
export function ChipGroup<Value extends string | number>(props: Props<Value>): ReactNode {
  const { label, options, value, onChange, scroll } = props;
  return (
    <ChipRow role="radiogroup" aria-label={label} scroll={scroll}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
